import { groupBy } from '../collections';
import { HOUR } from '../time';
import type { Airing, ListedAiring, StoredAiring } from './airing';
import { matchPrograms } from './matcher';
import { findEpisodeKeys, findSeries, type SeriesRegister } from './series';

/** A shorter hole in a guide means that nothing is on; a longer one, that the guide doesn't say. */
const MAX_COVERED_GAP = 4 * HOUR;
const MAX_MOVE_FROM_OUTSIDE = HOUR;

type Stretch = Pick<Airing, 'start' | 'end'>;

export interface Identities extends SeriesRegister {
  newProgramId(): string;
}

/** What a new guide does to one channel's stored programs. */
export interface Revision {
  added: StoredAiring[];
  changed: StoredAiring[];
  removed: StoredAiring[];
  unchanged: number;
}

function hoursCoveredBy(airings: ListedAiring[]) {
  const stretches: (Stretch & { lastStart: number })[] = [];
  for (const { start, end } of airings) {
    const last = stretches.at(-1);
    if (last && start - last.end <= MAX_COVERED_GAP) Object.assign(last, { end, lastStart: start });
    else stretches.push({ start, end, lastStart: start });
  }
  return stretches;
}

/** A guess must not overrule what an earlier guide knew. */
function withKnownEnd(
  airing: ListedAiring,
  stored: StoredAiring[],
  nextStart = Infinity,
): ListedAiring {
  const known = stored.find(({ end }) => end > airing.start);
  if (!known) return airing;
  const end = known.start <= airing.start ? known.end : Math.min(airing.end, known.start);
  return { ...airing, end: Math.min(end, nextStart) };
}

/** The guide's first or last program may have moved clear of where it was. */
function findMovedFromOutside(stored: StoredAiring[], airings: ListedAiring[]) {
  const byTitle = groupBy(stored, ({ title }) => title);
  return [airings[0], airings.at(-1)].flatMap((edge) => {
    const [old, ...namesakes] = byTitle.get(edge?.title ?? '') ?? [];
    if (!edge || !old || namesakes.length > 0) return [];
    const isDoubleBill = old.end === edge.start || edge.end === old.start;
    const isNear = Math.abs(edge.start - old.start) < MAX_MOVE_FROM_OUTSIDE;
    return isNear && !isDoubleBill && old.synopsis === edge.synopsis ? old : [];
  });
}

const isSame = (a: StoredAiring, b: StoredAiring) =>
  (Object.keys(a) as (keyof StoredAiring)[]).every((field) => a[field] === b[field]);

/**
 * Both lists are in order of start. Programs outside the hours that the guide covers stay, and one
 * that its first or last program runs into is only shortened.
 */
export function reviseChannel(
  stored: StoredAiring[],
  listed: ListedAiring[],
  identities: Identities,
): Revision {
  const airings = listed.map((airing, index) =>
    airing.endIsGuessed ? withKnownEnd(airing, stored, listed[index + 1]?.start) : airing,
  );
  const covered = hoursCoveredBy(airings);
  const coverOf = (old: Stretch) =>
    covered.find(({ start, end }) => old.start < end && old.end > start);
  const fromOutside = findMovedFromOutside(stored, airings);
  const matches = matchPrograms(
    stored.filter((old) => coverOf(old) || fromOutside.includes(old)),
    airings,
  );

  const revision: Revision = { added: [], changed: [], removed: [], unchanged: 0 };
  const matched = new Set(matches.values());
  const atOtherHours: StoredAiring[] = [];
  for (const old of stored.filter((program) => !matched.has(program))) {
    const cover = coverOf(old);
    if (!cover) atOtherHours.push(old);
    else if (old.start < cover.start) revision.changed.push({ ...old, end: cover.start });
    else if (old.start > cover.lastStart && old.end > cover.end)
      revision.changed.push({ ...old, start: cover.end });
    else revision.removed.push(old);
  }

  const kept = [...atOtherHours, ...revision.changed];
  const places = new Map<ListedAiring, { seriesId: string; episodeKey?: string }>();
  for (const [seriesId, members] of findSeries(airings, matches, kept, identities)) {
    const keys = findEpisodeKeys(members);
    for (const member of members) places.set(member, { seriesId, episodeKey: keys.get(member) });
  }

  for (const airing of airings) {
    const old = matches.get(airing);
    const place = places.get(airing);
    const program: StoredAiring = {
      id: old?.id ?? identities.newProgramId(),
      title: airing.title,
      foldedTitle: airing.foldedTitle,
      start: airing.start,
      end: airing.end,
      synopsis: airing.synopsis,
      episodeTitle: airing.episodeTitle,
      season: airing.season,
      episode: airing.episode,
      category: airing.category,
      contentId: airing.contentId,
      seriesId: place?.seriesId ?? null,
      episodeKey: place?.episodeKey ?? null,
      restartBlocked: old?.restartBlocked ?? false,
    };
    if (!old) revision.added.push(program);
    else if (isSame(program, old)) revision.unchanged++;
    else revision.changed.push(program);
  }
  return revision;
}
