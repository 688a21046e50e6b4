import { groupBy } from '../collections';
import { foldText } from '../text';
import { HOUR } from '../time';
import type { ListedAiring } from './airing';

const MAX_SHARERS = 4;
const GUESSED_LENGTH = HOUR;
/** A program with no stop time runs until the next one, unless that is further off than this. */
const MAX_IMPLIED_LENGTH = 12 * HOUR;

/** A guide's entry as written: it may repeat or overlap another, or lack an end. */
export interface GuideEntry extends Omit<ListedAiring, 'foldedTitle' | 'end' | 'endIsGuessed'> {
  stop: number | null;
  /** It shares its slot with another entry on purpose, as the news may with the weather. */
  sharesSlot: boolean;
}

export type Flaw =
  'zero-length' | 'negative-length' | 'duplicate' | 'same-start' | 'overlap' | 'no-end';

type OnFlaw = (flaw: Flaw, entry: GuideEntry) => void;

/** Of entries that start together, keeps the best described, and then the best fitting. */
function settleSlot(rivals: GuideEntry[], nextStart: number, onFlaw: OnFlaw): GuideEntry {
  const meritsOf = ({ synopsis, stop }: GuideEntry) =>
    [
      synopsis !== '',
      stop !== null,
      (stop ?? nextStart) >= nextStart,
      -Math.abs((stop ?? nextStart) - nextStart),
    ].map(Number);
  return rivals.reduce((kept, rival) => {
    const sharers = kept.title.split(' / ');
    if (
      kept.sharesSlot &&
      rival.sharesSlot &&
      sharers.length < MAX_SHARERS &&
      !sharers.includes(rival.title)
    ) {
      return { ...kept, title: `${kept.title} / ${rival.title}` };
    }
    const toBeat = meritsOf(kept);
    const lead =
      meritsOf(rival)
        .map((merit, index) => merit - (toBeat[index] ?? 0))
        .find(Boolean) ?? 0;
    const isRepeat = foldText(kept.title) === foldText(rival.title);
    onFlaw(isRepeat ? 'duplicate' : 'same-start', lead > 0 ? kept : rival);
    return lead > 0 ? rival : kept;
  });
}

/**
 * Puts one channel's entries in order, so that at most one program is on at any moment.
 * The entries themselves become the airings, which saves copying a large guide.
 */
export function layOut(entries: GuideEntry[], onFlaw: OnFlaw): ListedAiring[] {
  const possible = entries.filter((entry) => {
    if (entry.stop === null || entry.stop > entry.start) return true;
    onFlaw(entry.stop === entry.start ? 'zero-length' : 'negative-length', entry);
    return false;
  });
  possible.sort((a, b) => a.start - b.start);
  const slots = [...groupBy(possible, ({ start }) => start)];
  const foldedTitles = new Map<string, string>();

  return slots.map(([start, rivals], index) => {
    const nextStart = slots[index + 1]?.[0] ?? Number.MAX_SAFE_INTEGER;
    const entry = settleSlot(rivals, nextStart, onFlaw);
    const endIsGuessed = entry.stop === null && nextStart - start > MAX_IMPLIED_LENGTH;
    const stop = endIsGuessed ? start + GUESSED_LENGTH : (entry.stop ?? nextStart);
    if (endIsGuessed) onFlaw('no-end', entry);
    if (stop > nextStart) onFlaw('overlap', entry);
    const foldedTitle = foldedTitles.get(entry.title) ?? foldText(entry.title);
    foldedTitles.set(entry.title, foldedTitle);
    const airing = entry as GuideEntry & ListedAiring;
    airing.foldedTitle = foldedTitle;
    airing.end = Math.min(stop, nextStart);
    airing.endIsGuessed = endIsGuessed;
    return airing;
  });
}
