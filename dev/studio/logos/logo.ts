import type { Font } from '../fonts';
import { times, TURN } from '../motion';
import { between, layer, rect, text, type Paint } from '../paint';

/** By channel id. Each paints a square of 100 by 100. */
export type Logos = Record<string, () => void>;

export const WHITE = '#ffffff';

export const tile = (from: string, to = from) =>
  rect(0, 0, 100, 100, between([10, 0], [90, 100], from, to));

export const word = (words: string, font: Font, size: number, y: number, paint: Paint = WHITE) =>
  text(words, [50, y], size, paint, { font, align: 'center' });

/** Repeats a drawing in a ring about a point. */
export const around = (x: number, y: number, count: number, draw: (index: number) => void) =>
  times(count, (index) => layer({ x, y, turn: (index / count) * TURN }, () => draw(index)));

export const italic = (draw: () => void) => layer({ x: 11, slant: 0.2 }, draw);
