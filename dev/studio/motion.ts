import { seededRandom, type Random } from '../random';

/** Paints the frame at `t`, which runs from 0 to 1. Both ends must look the same. */
export type Scene = (t: number) => void;

export const TURN = 2 * Math.PI;

/** Swings between -1 and 1. A whole number of swings loops without a seam. */
export const sway = (t: number, swings = 1, phase = 0) => Math.sin(TURN * (t * swings + phase));

/** Rises from 0 to 1 and starts again. */
export const wrap = (value: number) => value - Math.floor(value);

export const mix = (from: number, to: number, share: number) => from + (to - from) * share;

export const times = <Item>(count: number, make: (index: number) => Item) =>
  Array.from({ length: count }, (_, index) => make(index));

/** Draws many of something, each with the same random numbers in every frame. */
export function scatter(
  seed: string,
  count: number,
  draw: (random: Random, index: number) => void,
) {
  const random = seededRandom(seed);
  times(count, (index) => draw(random, index));
}
