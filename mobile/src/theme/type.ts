import type { TextStyle } from 'react-native';

/** One family per weight: each is both the file's name (Android) and its PostScript name (iOS). */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  heavy: 'Inter-ExtraBold',
  display: 'SpaceGrotesk-Bold',
} as const;

const face = (fontFamily: string, fontSize: number, lineHeight: number, rest?: TextStyle) => ({
  fontFamily,
  fontSize,
  lineHeight,
  ...rest,
});

export const typeScale = {
  display: face(fonts.display, 29, 34, { letterSpacing: -0.6 }),
  title: face(fonts.heavy, 20, 25, { letterSpacing: -0.3 }),
  heading: face(fonts.heavy, 17, 22, { letterSpacing: -0.2 }),
  strong: face(fonts.bold, 15, 20),
  body: face(fonts.regular, 14, 21),
  label: face(fonts.bold, 13, 17),
  detail: face(fonts.medium, 13, 18),
  caption: face(fonts.medium, 11, 15),
  overline: face(fonts.bold, 12, 16, { textTransform: 'uppercase', letterSpacing: 0.8 }),
  badge: face(fonts.bold, 10, 14, { textTransform: 'uppercase', letterSpacing: 0.5 }),
} satisfies Record<string, TextStyle>;

/** Text that stays put while the rest scrolls grows less, so that the rest has room. */
export const PINNED_TEXT_SCALE = 1.3;

export type TypeVariant = keyof typeof typeScale;
