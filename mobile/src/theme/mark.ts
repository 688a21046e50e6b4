import { colors } from './colors';

/** A setting sun whose reflection breaks into a television's scan lines. */
export const mark = {
  size: 48,
  path: [
    'M4 24a20 20 0 0 1 40 0a1.5 1.5 0 0 1 -1.5 1.5h-37A1.5 1.5 0 0 1 4 24Z',
    'M7.5 28.5h33a2 2 0 0 1 0 4h-33a2 2 0 0 1 0 -4Z',
    'M11.2 35.2h25.6a1.7 1.7 0 0 1 0 3.4h-25.6a1.7 1.7 0 0 1 0 -3.4Z',
    'M17.9 41.2h12.2a1.4 1.4 0 0 1 0 2.8h-12.2a1.4 1.4 0 0 1 0 -2.8Z',
  ].join(''),
  /** Evenly spaced from `top` to `bottom`. */
  shades: ['#FFC46B', colors.ember, '#F0456B'],
  top: 4,
  bottom: 44,
} as const;
