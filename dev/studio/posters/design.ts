import { fontOf, type Font } from '../fonts';
import { down, layer, pen, rect, text, type Lettering, type Paint } from '../paint';

/**
 * One title's art. The scene is 600 high with x = 0 in the middle: a poster shows 200 to either
 * side, and a backdrop all the way to `EDGE`.
 */
interface Design {
  scene(): void;
  /** The title treatment, which only the poster has. */
  lettering(): void;
  /** How far the backdrop raises the scene, to keep a low subject clear of the app's text. */
  lift?: number;
}

export type Designs = Record<string, Design>;

export const EDGE = 560;
export const FLOOR = 900;
const WIDEST_LINE = 348;

/** Fills everything below `top`, reaching the last colour at `bottom`. */
export const ground = (top: number, bottom: number, color: string, ...more: string[]) =>
  rect(-EDGE, top, 2 * EDGE, FLOOR, more.length > 0 ? down(top, bottom, color, ...more) : color);

export const paper = (color: string) => ground(0, 0, color);

interface Treatment extends Omit<Lettering, 'font'> {
  x?: number;
  turn?: number;
  slant?: number;
  /** The colour of a thick edge with a drop below it. */
  edge?: string;
  halo?: string;
}

/** A line of a title on the baseline `y`, shrunk if it would not fit the poster. */
export function words(
  line: string,
  font: Font,
  size: number,
  y: number,
  paint: Paint,
  treatment: Treatment = {},
) {
  const { x = 0, turn, slant, edge, halo, spacing = 0, align = 'center' } = treatment;
  Object.assign(pen, { font: fontOf(font, size), letterSpacing: '0px' });
  const room = WIDEST_LINE - spacing * line.length;
  const fitted = size * Math.min(1, room / pen.measureText(line).width);
  const write = () => text(line, [0, 0], fitted, paint, { font, spacing, align });
  layer({ x, y, turn, slant }, () => {
    if (halo) Object.assign(pen, { shadowColor: halo, shadowBlur: 18 });
    write();
    if (!edge) return;
    Object.assign(pen, { strokeStyle: edge, lineWidth: fitted / 6, lineJoin: 'round' });
    for (const drop of [0, fitted / 14]) pen.strokeText(line, 0, drop);
    write();
  });
}

export const tagline = (line: string, y: number, paint: Paint, treatment?: Treatment) =>
  words(line.toUpperCase(), 'bold', 11, y, paint, { spacing: 2.4, ...treatment });

export const LEFT = { x: -172, align: 'left' } as const;
export const RIGHT = { x: 172, align: 'right' } as const;
