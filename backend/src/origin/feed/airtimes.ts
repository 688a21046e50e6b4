import { MINUTE, SECOND } from '@afterglow/core/time';
import type { FeedSegment } from './playlist';

/** A feed whose dates lead our clock by more than this has its own clock wrong. */
export const MAX_LEAD_MS = MINUTE;

/** A segment with its start on our clock. */
export interface AiredSegment extends FeedSegment {
  airtime: number;
  /** Taken from the feed's date, and not judged from when the segment arrived. */
  exact: boolean;
}

/**
 * Gives each segment its airtime. The feed's dates are believed if they put its live edge
 * between `notBefore` and now. Otherwise the newest segment is taken to have ended just now.
 */
export function withAirtimes(segments: FeedSegment[], now: number, notBefore = 0) {
  const newest = segments.at(-1);
  const edge = newest?.date ? newest.date + newest.durationMs : -Infinity;
  const exact = edge > notBefore && edge <= now + MAX_LEAD_MS;
  let next = exact ? edge : now;
  return segments
    .toReversed()
    .map((segment): AiredSegment => {
      const { date, durationMs } = segment;
      next = exact && date !== null && date > 0 && date < next ? date : next - durationMs;
      return Object.assign(segment, { airtime: next, exact });
    })
    .reverse();
}

/** The share by which a segment's stated length may be bent to keep the dates true. */
const MAX_BEND = 0.05;

/**
 * Players add lengths up to get dates, so drift is taken out of the lengths. A time of arrival
 * is rough, and is followed only once it is clearly off.
 */
export function bentLength(
  { airtime, durationMs, exact }: AiredSegment,
  start: number,
  targetMs: number,
) {
  const error = airtime - start;
  const beyondDoubt = Math.max(Math.abs(error) - (exact ? 0 : targetMs / 2), 0);
  const bend = Math.sign(error) * Math.floor(Math.min(beyondDoubt, durationMs * MAX_BEND));
  return Math.min(durationMs + bend, targetMs + SECOND / 2 - 1);
}

/** Whether a segment starts so much later than expected that the broadcast must have paused. */
export const isInterruption = ({ exact }: AiredSegment, lateByMs: number, targetMs: number) =>
  lateByMs > (exact ? 1 : 3) * targetMs;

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
