import { groupBy, only } from '../collections';
import { DAY, HOUR } from '../time';
import type { Airing } from './airing';
import { areDifferentEpisodes, isRetitled } from './likeness';

/** How far a showing may move when others look just like it. */
const MAX_MOVE = 6 * HOUR;
/** A move of nearly the whole way to the next look-alike is likelier to be that one. */
const MAX_SHARE_OF_SPACING = 0.75;

const titleOf = (airing: Airing) => airing.foldedTitle || airing.title;

const contentOf = (airing: Airing) =>
  airing.episode === null
    ? `${titleOf(airing)}\n${airing.episodeTitle}\n${airing.synopsis}`
    : `${titleOf(airing)}\n${airing.season}.${airing.episode}`;

function indexFrom(airings: Airing[], moment: number) {
  let [low, high] = [0, airings.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((airings[middle]?.start ?? moment) < moment) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The last airing to start before the moment, and the first to start from it on. */
function around<A extends Airing>(airings: A[], moment: number): A[] {
  const index = indexFrom(airings, moment);
  return airings.slice(Math.max(0, index - 1), index + 1);
}

function mayMove(old: Airing, by: number, lookAlikes: Airing[]) {
  const index = indexFrom(lookAlikes, old.start);
  const step = by < 0 ? -1 : 1;
  const neighbour = lookAlikes[index + step] ?? lookAlikes[index - step];
  const spacing = neighbour ? Math.abs(neighbour.start - old.start) : Infinity;
  return Math.abs(by) <= Math.min(MAX_MOVE, spacing * MAX_SHARE_OF_SPACING);
}

/** How far all the showings moved together, or 0. Evenly spaced ones may just have rolled on. */
function sharedMoveOf(olds: Airing[], nexts: Airing[], lookAlikes: Airing[]) {
  const movesTo = (later: Airing[]) => [
    ...new Set(later.map(({ start }, index) => start - (olds[index]?.start ?? NaN))),
  ];
  const by = olds.length === nexts.length && only(movesTo(nexts));
  if (!by || Math.abs(by) > MAX_MOVE) return 0;
  const isUneven = movesTo(olds.slice(1)).length > 1;
  return isUneven || olds.every((old) => mayMove(old, by, lookAlikes)) ? by : 0;
}

/** What can be taken for nothing else may move any distance. */
function isUnmistakable(
  old: Airing & { seriesId?: string | null },
  next: Airing,
  lookAlikes: Airing[],
) {
  if (old.episode !== null) return true;
  const by = next.start - old.start;
  const isAnotherDaysEdition =
    Math.abs(by) > DAY / 2 && Math.abs(by - Math.round(by / DAY) * DAY) <= HOUR;
  return (
    lookAlikes.length === 1 &&
    (old.episodeTitle !== null || (!old.seriesId && !isAnotherDaysEdition))
  );
}

const shareSlot = (a: Airing, b: Airing) =>
  Math.min(a.end, b.end) - Math.max(a.start, b.start) >
  Math.min(a.end - a.start, b.end - b.start) / 2;

const isUnmoved = (old: Airing, next: Airing) =>
  old.title === next.title &&
  old.season === next.season &&
  old.episode === next.episode &&
  old.episodeTitle === next.episodeTitle &&
  old.synopsis === next.synopsis;

/**
 * Finds which program of the old guide each program of the new one is, if any. Both lists are one
 * channel's, in order of start. The surest evidence is used first, and no old program twice.
 */
export function matchPrograms<Old extends Airing, Next extends Airing>(
  before: Old[],
  after: Next[],
): Map<Next, Old> {
  const matches = new Map<Next, Old>();
  const moves = new Map<Old, number>();

  function pair(old: Old | undefined, next: Next | undefined) {
    if (!old || !next || moves.has(old) || matches.has(next) || areDifferentEpisodes(old, next))
      return;
    matches.set(next, old);
    moves.set(old, next.start - old.start);
  }

  const byStart = new Map(before.map((old) => [old.start, old]));
  for (const next of after) {
    const old = byStart.get(next.start);
    if (old && isUnmoved(old, next)) pair(old, next);
  }

  for (const keyOf of [contentOf, titleOf]) {
    if (matches.size === Math.min(before.length, after.length)) return matches;
    const showingsBefore = groupBy(before, keyOf);
    const unmatched = groupBy(
      after.filter((next) => !matches.has(next)),
      keyOf,
    );
    const groups = [...unmatched].map(([key, nexts]) => {
      const showings = showingsBefore.get(key) ?? [];
      return { showings, olds: showings.filter((old) => !moves.has(old)), nexts };
    });

    for (const { showings, olds, nexts } of keyOf === contentOf ? groups : []) {
      const [old, next] = [only(olds), only(nexts)];
      if (old && next && isUnmistakable(old, next, showings)) pair(old, next);
    }

    // When an overrun pushes the evening back, the news is pushed as far as the programs around it.
    const landmarks = [...showingsBefore.values()]
      .flatMap((showings) => only(showings) ?? [])
      .filter((old) => moves.has(old));
    const driftsAround = ({ start }: Old) =>
      around(landmarks, start)
        .filter((landmark) => Math.abs(landmark.start - start) <= MAX_MOVE)
        .map((landmark) => moves.get(landmark) ?? 0)
        .filter((drift) => Math.abs(drift) <= MAX_MOVE);

    for (const { showings, olds, nexts } of groups) {
      const sharedMove = sharedMoveOf(olds, nexts, showings);
      const candidates = olds.flatMap((old) =>
        [...driftsAround(old), sharedMove, 0].flatMap((drift) =>
          around(nexts, old.start + drift).map((next) => ({
            old,
            next,
            off: next.start - old.start - drift,
          })),
        ),
      );
      candidates.sort((a, b) => Math.abs(a.off) - Math.abs(b.off));
      for (const { old, next, off } of candidates) if (mayMove(old, off, showings)) pair(old, next);
    }
  }

  for (const next of after.filter((airing) => !matches.has(airing))) {
    for (const old of around(before, next.start)) {
      if (!moves.has(old) && shareSlot(old, next) && isRetitled(old, next)) pair(old, next);
    }
  }
  return matches;
}
