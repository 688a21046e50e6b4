import { createRequire } from 'node:module';
import { GlobalFonts } from '@napi-rs/canvas';

const ofTheApp = (name: string) => `${import.meta.dirname}/../../mobile/assets/fonts/${name}.ttf`;

const require = createRequire(import.meta.url);

const FILES = {
  medium: ofTheApp('Inter-Medium'),
  bold: ofTheApp('Inter-Bold'),
  heavy: ofTheApp('Inter-ExtraBold'),
  display: ofTheApp('SpaceGrotesk-Bold'),
  narrow: require.resolve('@fontsource/bebas-neue/files/bebas-neue-latin-400-normal.woff2'),
  wide: require.resolve('@fontsource/michroma/files/michroma-latin-400-normal.woff2'),
  round: require.resolve('@fontsource/lilita-one/files/lilita-one-latin-400-normal.woff2'),
  script: require.resolve('@fontsource/kaushan-script/files/kaushan-script-latin-400-normal.woff2'),
  serif: require.resolve('@fontsource/abril-fatface/files/abril-fatface-latin-400-normal.woff2'),
  slab: require.resolve('@fontsource/alfa-slab-one/files/alfa-slab-one-latin-400-normal.woff2'),
  roman: require.resolve('@fontsource/cinzel/files/cinzel-latin-900-normal.woff2'),
  deco: require.resolve('@fontsource/josefin-sans/files/josefin-sans-latin-700-normal.woff2'),
  airy: require.resolve('@fontsource/josefin-sans/files/josefin-sans-latin-400-normal.woff2'),
  book: require.resolve('@fontsource/cormorant-garamond/files/cormorant-garamond-latin-700-normal.woff2'),
  italic:
    require.resolve('@fontsource/cormorant-garamond/files/cormorant-garamond-latin-700-italic.woff2'),
  antique:
    require.resolve('@fontsource/im-fell-english/files/im-fell-english-latin-400-normal.woff2'),
  typed: require.resolve('@fontsource/courier-prime/files/courier-prime-latin-700-normal.woff2'),
};
export type Font = keyof typeof FILES;

for (const [font, file] of Object.entries(FILES))
  GlobalFonts.registerFromPath(file, `Studio_${font}`);

export const fontOf = (font: Font, size: number) => `${size}px "Studio_${font}"`;
