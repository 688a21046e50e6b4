import { fileURLToPath } from 'node:url';
import { GlobalFonts } from '@napi-rs/canvas';

const ofTheApp = (name: string) => `${import.meta.dirname}/../../mobile/assets/fonts/${name}.ttf`;

const packaged = (name: string, weight = 400, style = 'normal') =>
  fileURLToPath(
    import.meta.resolve(`@fontsource/${name}/files/${name}-latin-${weight}-${style}.woff2`),
  );

const FILES = {
  medium: ofTheApp('Inter-Medium'),
  bold: ofTheApp('Inter-Bold'),
  heavy: ofTheApp('Inter-ExtraBold'),
  display: ofTheApp('SpaceGrotesk-Bold'),
  narrow: packaged('bebas-neue'),
  wide: packaged('michroma'),
  round: packaged('lilita-one'),
  script: packaged('kaushan-script'),
  serif: packaged('abril-fatface'),
  slab: packaged('alfa-slab-one'),
  roman: packaged('cinzel', 900),
  deco: packaged('josefin-sans', 700),
  airy: packaged('josefin-sans'),
  book: packaged('cormorant-garamond', 700),
  italic: packaged('cormorant-garamond', 700, 'italic'),
  antique: packaged('im-fell-english'),
  typed: packaged('courier-prime', 700),
};
export type Font = keyof typeof FILES;

for (const [font, file] of Object.entries(FILES))
  GlobalFonts.registerFromPath(file, `Studio_${font}`);

export const fontOf = (font: Font, size: number) => `${size}px "Studio_${font}"`;
