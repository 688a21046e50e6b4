import { createCanvas, Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import { fontOf, type Font } from './fonts';

export const WIDTH = 960;
export const HEIGHT = 540;

/** Everything in the studio is painted on this one canvas. */
export const canvas = createCanvas(WIDTH, HEIGHT);
export const pen = canvas.getContext('2d');

export type Paint = SKRSContext2D['fillStyle'];
export type Point = readonly [x: number, y: number];
/** SVG path data, or points to join with straight lines. */
type Outline = string | Point[];

const toPath = (outline: Outline) =>
  new Path2D(typeof outline === 'string' ? outline : `M${outline.join(' ')}`);

function spread(gradient: ReturnType<typeof pen.createLinearGradient>, colors: string[]) {
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  return gradient;
}

export const between = (from: Point, to: Point, ...colors: string[]) =>
  spread(pen.createLinearGradient(...from, ...to), colors);
export const down = (top: number, bottom: number, ...colors: string[]) =>
  between([0, top], [0, bottom], ...colors);
export const across = (left: number, right: number, ...colors: string[]) =>
  between([left, 0], [right, 0], ...colors);
export const outward = (x: number, y: number, radius: number, ...colors: string[]) =>
  spread(pen.createRadialGradient(x, y, 0, x, y, radius), colors);

export function shape(outline: Outline, paint: Paint) {
  pen.fillStyle = paint;
  pen.fill(toPath(outline));
}

export function line(outline: Outline, paint: Paint, width: number) {
  Object.assign(pen, { strokeStyle: paint, lineWidth: width, lineCap: 'round', lineJoin: 'round' });
  pen.stroke(toPath(outline));
}

export function rect(x: number, y: number, width: number, height: number, paint: Paint, round = 0) {
  pen.fillStyle = paint;
  pen.beginPath();
  pen.roundRect(x, y, width, height, round);
  pen.fill();
}

export const ellipse = (x: number, y: number, rx: number, ry = rx) =>
  `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0Z`;

export const oval = (x: number, y: number, rx: number, ry: number, paint: Paint) =>
  shape(ellipse(x, y, rx, ry), paint);
export const disc = (x: number, y: number, radius: number, paint: Paint) =>
  oval(x, y, radius, radius, paint);
export const wash = (paint: Paint) => rect(0, 0, WIDTH, HEIGHT, paint);

/** A six-digit colour at an opacity. */
export const faded = (color: string, opacity: number) =>
  color + Buffer.from(Uint8ClampedArray.of(opacity * 255)).toString('hex');

export function glow(x: number, y: number, radius: number, color: string, strength = 1) {
  const falloff = [1, 0.5, 0.2, 0.06, 0].map((share) => faded(color, share * strength));
  disc(x, y, radius, outward(x, y, radius, ...falloff));
}

export interface Lettering {
  font?: Font;
  align?: 'left' | 'center' | 'right';
  spacing?: number;
}

/** Writes on the baseline `y`, and gives the width that the words took. */
export function text(words: string, [x, y]: Point, size: number, paint: Paint, style?: Lettering) {
  pen.font = fontOf(style?.font ?? 'bold', size);
  pen.textAlign = style?.align ?? 'left';
  pen.letterSpacing = `${style?.spacing ?? 0}px`;
  pen.fillStyle = paint;
  pen.fillText(words, x, y);
  return pen.measureText(words).width;
}

interface Layer {
  x?: number;
  y?: number;
  scale?: number | Point;
  turn?: number;
  slant?: number;
  opacity?: number;
  /** Adds to what lies below, as light does. */
  light?: boolean;
  within?: Outline;
}

export function layer({ x = 0, y = 0, scale = 1, ...style }: Layer, draw: () => void) {
  const [scaleX, scaleY] = typeof scale === 'number' ? [scale, scale] : scale;
  pen.save();
  pen.translate(x, y);
  pen.rotate(style.turn ?? 0);
  pen.transform(scaleX, 0, -(style.slant ?? 0), scaleY, 0, 0);
  pen.globalAlpha *= Math.max(0, Math.min(1, style.opacity ?? 1));
  if (style.light) pen.globalCompositeOperation = 'lighter';
  if (style.within) pen.clip(toPath(style.within));
  draw();
  pen.restore();
}
