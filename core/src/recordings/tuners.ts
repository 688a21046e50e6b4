import type { Span } from './booking';

type Times = Pick<Span, 'start' | 'end'>;

export const overlap = (a: Times, b: Times) => a.start < b.end && b.start < a.end;

/** The parts of `wanted` during which other channels hold every tuner, in order. */
export function fullStretches<Held extends Span>(held: Held[], wanted: Span, tuners: number) {
  const rivals = held.filter(
    (span) => overlap(span, wanted) && span.channelId !== wanted.channelId,
  );
  if (rivals.length < tuners) return [];

  const edges = rivals
    .flatMap(({ start, end }) => [start, end])
    .filter((edge) => edge > wanted.start && edge < wanted.end);
  const starts = [wanted.start, ...new Set(edges)].sort((a, b) => a - b);
  return starts
    .map((start, index) => {
      const stretch = { start, end: starts[index + 1] ?? wanted.end };
      return { ...stretch, holders: rivals.filter((span) => overlap(span, stretch)) };
    })
    .filter(({ holders }) => new Set(holders.map((span) => span.channelId)).size >= tuners);
}

export const fits = (held: Span[], wanted: Span, tuners: number) =>
  fullStretches(held, wanted, tuners).length === 0;

/** Only what holds a tuner while none is free, and not everything that overlaps. */
export const inTheWay = <Held extends Span>(held: Held[], wanted: Span, tuners: number) => [
  ...new Set(fullStretches(held, wanted, tuners).flatMap(({ holders }) => holders)),
];

/** Each span that alone would make room or, if none would, one set with nothing to spare. */
export function waysToMakeRoom<Held extends Span>(held: Held[], wanted: Span, tuners: number) {
  const blockers = inTheWay(held, wanted, tuners);
  const without = (given: Held) => blockers.filter((span) => span !== given);
  const enoughAlone = blockers.filter((span) => fits(without(span), wanted, tuners));
  if (enoughAlone.length > 0) return enoughAlone.map((span) => [span]);

  const kept: Held[] = [];
  for (const span of blockers) if (fits([...kept, span], wanted, tuners)) kept.push(span);
  return [blockers.filter((span) => !kept.includes(span))];
}
