import { groupBy } from '../collections';
import { foldText } from '../text';
import { DAY, MINUTE } from '../time';
import type { Airing, ListedAiring, StoredAiring } from './airing';

const FILM_LENGTH = { min: 70 * MINUTE, max: 240 * MINUTE };
/** An "episode" listed on more days than this is a label that the guide puts on every showing. */
const MAX_DAYS_OF_ONE_EPISODE = 4;
const KEYED_SYNOPSIS_LENGTH = 60;
/** The one form of content id that is known to name an episode. */
const EPISODE_ID = /^EP\d{8}\.?(?!0000)\d{4}$/;

/** Gives the series of one channel their ids, by the name that a guide knows each by. */
export interface SeriesRegister {
  idOf(name: string): string;
  /** From now on, the name stands for a series that already has an id. */
  rename(name: string, id: string): void;
}

const countDistinct = <Item>(items: Item[], valueOf: (item: Item) => unknown) =>
  new Set(items.map(valueOf)).size;

/** A film's slots vary a little with the advertising. */
function isFilmLength(showings: Airing[]) {
  const lengths = showings.map(({ start, end }) => end - start).sort((a, b) => a - b);
  const [shortest = 0] = lengths;
  return (
    shortest >= FILM_LENGTH.min &&
    lengths.every((length) => length <= Math.min(FILM_LENGTH.max, shortest * 1.3))
  );
}

/** What could be one film's repeats must also change its synopsis or keep a regular time. */
function recurs(showings: Airing[]) {
  if (!isFilmLength(showings)) return showings.length >= 2;
  const atOneTime = [...groupBy(showings, ({ start }) => start % DAY).values()];
  return (
    atOneTime.some(({ length }) => length >= 3) ||
    countDistinct(showings, ({ synopsis }) => synopsis) >= 3
  );
}

const hasEpisodeTitle = ({ episodeTitle }: Airing) => episodeTitle !== null;

const hasEpisodeData = (airing: ListedAiring) =>
  // Some publishers give every film a series id of its own.
  (airing.publishedSeriesId !== null && !isFilmLength([airing])) ||
  airing.episode !== null ||
  airing.season !== null ||
  hasEpisodeTitle(airing) ||
  EPISODE_ID.test(airing.contentId ?? '');

function groupBySeriesName(airings: ListedAiring[]) {
  // Publishers put their series id on some showings and forget it on others.
  const publishedIds = new Map<string, string>();
  for (const { foldedTitle, publishedSeriesId } of airings) {
    if (publishedSeriesId) publishedIds.set(foldedTitle, publishedSeriesId);
  }
  return groupBy(airings, ({ foldedTitle, publishedSeriesId }) => {
    const id = publishedSeriesId ?? publishedIds.get(foldedTitle);
    return id ? `id ${id}` : `title ${foldedTitle}`;
  });
}

/**
 * The airings of each series, by series id. A series keeps its id when a guide retitles it, or
 * adds or drops the publisher's id, so that a viewer's series rule goes on working.
 */
export function findSeries(
  airings: ListedAiring[],
  matches: Map<ListedAiring, StoredAiring>,
  storedAtOtherHours: StoredAiring[],
  register: SeriesRegister,
): Map<string, ListedAiring[]> {
  const candidates = airings.filter(
    ({ foldedTitle, isFilm, episode }) => foldedTitle && !(isFilm && episode === null),
  );
  const named = [...groupBySeriesName(candidates)].map(([name, members]) => ({
    name,
    members,
    ownId: register.idOf(name),
  }));
  const idsInUse = new Set(named.map(({ ownId }) => ownId));
  const storedByTitle = groupBy(storedAtOtherHours, ({ foldedTitle }) => foldedTitle);
  const series = new Map<string, ListedAiring[]>();

  for (const { name, members, ownId } of named) {
    const namesakes = storedByTitle.get(members[0]?.foldedTitle ?? '') ?? [];
    const formerIds = [...members.map((member) => matches.get(member)), ...namesakes].flatMap(
      (old) => old?.seriesId ?? [],
    );
    if (
      formerIds.length === 0 &&
      !members.some(hasEpisodeData) &&
      !recurs([...namesakes, ...members])
    )
      continue;

    const id = formerIds.includes(ownId)
      ? ownId
      : (formerIds.find((former) => !idsInUse.has(former)) ?? ownId);
    if (id !== ownId) register.rename(name, id);
    idsInUse.add(id);
    series.set(id, [...(series.get(id) ?? []), ...members]);
  }
  return series;
}

function claimedEpisode(airing: ListedAiring): string | null {
  const { season, episode, episodeTitle, contentId, synopsis, part } = airing;
  const ofPart = part > 1 ? ` part ${part}` : '';
  if (season !== null && episode !== null) return `s${season}e${episode}${ofPart}`;
  if (contentId && EPISODE_ID.test(contentId)) return contentId.replace('.', '') + ofPart;
  if (episode === null && episodeTitle === null) return null;
  // Every season has an episode 3, and may have a "Final", so the story must agree too.
  return `"${foldText(`${episode ?? episodeTitle}${ofPart} ${synopsis.slice(0, KEYED_SYNOPSIS_LENGTH)}`)}"`;
}

const isInWords = (key: string) => key.startsWith('"');

function areOneEpisode(showings: ListedAiring[], key: string) {
  if (showings.length === 1) return true;
  const days = countDistinct(showings, ({ start }) => Math.floor(start / DAY));
  const titles = countDistinct(showings.filter(hasEpisodeTitle), ({ episodeTitle }) =>
    foldText(episodeTitle ?? ''),
  );
  const storiesDiffer = isInWords(key) && countDistinct(showings, ({ synopsis }) => synopsis) > 1;
  return days <= MAX_DAYS_OF_ONE_EPISODE && titles <= 1 && !storiesDiffer;
}

/**
 * Keys that are equal for showings of one episode of a series. A doubtful showing gets none,
 * since recording a repeat does less harm than missing an episode.
 */
export function findEpisodeKeys(members: ListedAiring[]): Map<ListedAiring, string> {
  const keys = new Map<ListedAiring, string>();
  const claims = groupBy(members, claimedEpisode);
  for (const [key, showings] of claims) {
    if (key === null || !areOneEpisode(showings, key)) continue;
    // "Highlights" under every showing is a subtitle of the series.
    if (isInWords(key) && claims.size === 1 && showings[0]?.episode === null) continue;
    for (const showing of showings) keys.set(showing, key);
  }
  return keys;
}
