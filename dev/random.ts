import { createHash } from 'node:crypto';

/** Gives the next number in a range, which is 0 to 1 unless stated. */
export type Random = (from?: number, to?: number) => number;

/** The same seed gives the same numbers on every machine. */
export function seededRandom(...seed: (string | number)[]): Random {
  let state = createHash('sha256').update(seed.join('/')).digest().readUInt32BE();
  return (from = 0, to = 1) => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return from + (state / 2 ** 32) * (to - from);
  };
}

export const shuffled = <Item>(items: readonly Item[], random: Random) =>
  items
    .map((item) => ({ item, place: random() }))
    .sort((a, b) => a.place - b.place)
    .map(({ item }) => item);

/** The item at any index of a list that repeats for ever. */
export const cycle = <Item>(items: readonly Item[], index: number) =>
  items.at(Math.floor(index) % items.length) as Item;
