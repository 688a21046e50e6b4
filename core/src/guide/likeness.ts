import { foldText } from '../text';
import type { Airing } from './airing';

const NUMERAL = /^(\d+|[ivx]{2,})$/;

const wordsOf = (folded: string) => new Set(folded.split(' '));

const without = (words: Set<string>, others: Set<string>) =>
  [...words].filter((word) => !others.has(word));

function sharesMostWords(a: string, b: string) {
  if (a === b) return true;
  const [ours, theirs] = [wordsOf(foldText(a)), wordsOf(foldText(b))];
  return ours.size - without(ours, theirs).length > Math.min(ours.size, theirs.size) / 2;
}

/** One letter added, dropped or changed, or two swapped. */
function isMisspelling(a: string, b: string) {
  if (Math.max(a.length, b.length) < 4) return a === b;
  let head = 0;
  while (head < a.length && a[head] === b[head]) head++;
  const [ours, theirs] = [a.slice(head), b.slice(head)];
  return (
    ours.slice(1) === theirs ||
    ours === theirs.slice(1) ||
    ours.slice(1) === theirs.slice(1) ||
    ours === theirs.charAt(1) + theirs.charAt(0) + theirs.slice(2)
  );
}

const differ = (a: number | null, b: number | null) => a !== null && b !== null && a !== b;

/** Only what both airings state can tell them apart. */
export function areDifferentEpisodes(a: Airing, b: Airing): boolean {
  if (differ(a.season, b.season) || differ(a.episode, b.episode)) {
    const isRenumbered =
      a.episodeTitle !== null && a.episodeTitle === b.episodeTitle && a.synopsis === b.synopsis;
    return !isRenumbered;
  }
  if (a.episode !== null && b.episode !== null) return false;
  return !!a.episodeTitle && !!b.episodeTitle && !sharesMostWords(a.episodeTitle, b.episodeTitle);
}

/** Whether two titles in one slot are a correction, rather than a change of program. */
export function isRetitled(a: Airing, b: Airing): boolean {
  const bothDescribed = a.synopsis !== '' && b.synopsis !== '';
  if (bothDescribed && !sharesMostWords(a.synopsis, b.synopsis)) return false;
  if (a.episodeTitle !== null && a.episodeTitle === b.episodeTitle && bothDescribed) return true;

  const [ours, theirs] = [wordsOf(a.foldedTitle), wordsOf(b.foldedTitle)];
  const [dropped, added] = [without(ours, theirs), without(theirs, ours)];
  const sameSynopsis = bothDescribed && a.synopsis === b.synopsis;
  const mayBeSequel = [...dropped, ...added].some((word) => NUMERAL.test(word));
  if (mayBeSequel && !sameSynopsis) return false;
  if (isMisspelling(a.foldedTitle.replaceAll(' ', ''), b.foldedTitle.replaceAll(' ', '')))
    return true;

  const shared = ours.size - dropped.length;
  if (shared === 0) return false;
  if (dropped.length === 0 || added.length === 0)
    return sameSynopsis || dropped.length + added.length <= 1;
  return dropped.length === 1 && added.length === 1 && (sameSynopsis || shared >= 3);
}
