import { MINUTE } from '@afterglow/core/time';
import type { FeedSegment } from './playlist';

/** A feed whose newest segment is dated further than this from our clock has its clock wrong. */
export const MAX_LAG_MS = 5 * MINUTE;
export const MAX_LEAD_MS = MINUTE;

/** A segment with its start on our clock. */
export interface AiredSegment extends FeedSegment {
  airtime: number;
  /** Taken from the feed's date, and not judged from when the segment arrived. */
  exact: boolean;
}

/**
 * Believes the feed's dates if they put its live edge near `now` and after `notBefore`.
 * Otherwise the newest segment is taken to have ended just now.
 */
export function withAirtimes(segments: FeedSegment[], now: number, notBefore = -Infinity) {
  const newest = segments.at(-1);
  const edge = newest?.date ? newest.date + newest.durationMs : -Infinity;
  const exact = edge > Math.max(now - MAX_LAG_MS, notBefore) && edge <= now + MAX_LEAD_MS;
  let next = exact ? edge : now;
  return segments
    .toReversed()
    .map((segment): AiredSegment => {
      const { date, durationMs } = segment;
      next = exact && date !== null && date > 0 && date < next ? date : next - durationMs;
      return { ...segment, airtime: next, exact };
    })
    .reverse();
}

/** Caches between us and a feed may answer with a playlist this many segments old. */
const STALE_SEGMENTS = 5;

/** Whether a feed has begun again since it listed `known`, perhaps reusing numbers and names. */
export function hasRestarted(
  known: Pick<FeedSegment, 'sequence' | 'date'>,
  segments: FeedSegment[],
) {
  const newest = segments.at(-1);
  if (!newest) return false;
  const behind = known.sequence - newest.sequence;
  if (behind > STALE_SEGMENTS) return true;
  if (known.date === null || newest.date === null) {
    return behind > 0 && newest.sequence <= STALE_SEGMENTS;
  }
  if (behind > 0) return newest.date > known.date;
  const namesake = segments.findLast(({ sequence }) => sequence === known.sequence);
  return !!namesake?.date && Math.abs(namesake.date - known.date) > namesake.durationMs;
}
