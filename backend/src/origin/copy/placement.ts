import { MAX_TIMESHIFT_HOURS } from '@afterglow/core/channels/contract';
import { HOUR, MINUTE, SECOND } from '@afterglow/core/time';
import {
  bentLength,
  hasRestarted,
  isInterruption,
  MAX_LEAD_MS,
  withAirtimes,
  type AiredSegment,
} from '../feed/airtimes';
import type { FeedPlaylist } from '../feed/playlist';
import { sequenceAfter, type Run } from '../timeline/runs';

/** Copying starts no further behind a feed's live edge than this, so that live is soon reached. */
const CATCH_UP_MS = 10 * MINUTE;

/** A feed that gains this much on the clock loses segments until the clock has caught up. */
const MAX_AHEAD_MS = 30 * SECOND;

/** No feed can put a copy this far in the future; only setting our clock back can. */
export const CLOCK_SET_BACK_MS = MAX_LEAD_MS + MAX_AHEAD_MS + 30 * SECOND;

/** A live feed whose dates trail our clock by more than this has its own clock wrong. */
const MAX_LAG_MS = 5 * MINUTE;

/**
 * A new track starts on the last digits of the feed's discontinuity number. Its siblings follow it
 * there with a tag for each step, so the whole number could make their playlists enormous.
 */
const FIRST_DISCONTINUITIES = 100;

/** The feed's segment that was copied last. */
export interface Cursor {
  /** A digest of the feed's address. */
  feed: string;
  sequence: number;
  discontinuity: number;
  date: number | null;
  /** Where it ends in our timeline. */
  end: number;
  heardAt: number;
}

/** The newest run of a copied track. */
export type Tip = Run & { cursor: Cursor };

export interface Pending {
  segments: AiredSegment[];
  restarted: boolean;
}

/** The oldest date that we would believe of a feed's newest segment. */
function earliestEdge(tip: Tip | undefined, now: number) {
  const recently = now - MAX_LAG_MS;
  if (!tip || isVoid(tip, now)) return recently;
  // A feed may have stopped at any time while we were not listening.
  const wasAway = tip.cursor.heardAt < recently;
  return Math.max(tip.end - MAX_AHEAD_MS, wasAway ? 0 : recently);
}

/** The segments of a playlist that are yet to be copied. */
export function pendingOf(
  { segments: listed }: FeedPlaylist,
  feed: string,
  tip: Tip | undefined,
  now: number,
): Pending {
  const restarted = !!tip && (tip.cursor.feed !== feed || hasRestarted(tip.cursor, listed));
  const copied = tip && !restarted ? tip.cursor.sequence : -1;
  const unseen = listed.filter(({ sequence }) => sequence > copied);
  const aired = withAirtimes(unseen, now, earliestEdge(tip, now));
  const earliest = (aired.at(-1)?.airtime ?? now) - CATCH_UP_MS;
  return { restarted, segments: aired.filter(({ airtime }) => airtime >= earliest) };
}

/** Whether the clock has moved so far from what is held that the track must begin afresh. */
const isVoid = (tip: Tip, now: number) =>
  tip.end > now + CLOCK_SET_BACK_MS || tip.end < now - MAX_TIMESHIFT_HOURS * HOUR - CATCH_UP_MS;

export interface Placement {
  /** The lengths of the gap segments that come first. */
  gapsMs: number[];
  sequence: number;
  discontinuity: number;
  start: number;
  durationMs: number;
}

function evenParts(totalMs: number, longestMs: number) {
  const count = Math.ceil(totalMs / longestMs);
  return Array.from({ length: count }, (_, index) => Math.floor((totalMs + index) / count));
}

/** Where a segment goes in our timeline, or null if that stretch of time is taken. */
export function place(
  segment: AiredSegment,
  { restarted, targetSec }: { restarted: boolean; targetSec: number },
  tip: Tip | undefined,
  now: number,
): Placement | null {
  const { airtime, durationMs, exact } = segment;
  if (!tip || isVoid(tip, now)) {
    // A number left out tells readers that nothing before it belongs to the playlist.
    const sequence = tip ? sequenceAfter(tip) + 1 : 0;
    const discontinuity = tip
      ? tip.discontinuity + 1
      : segment.discontinuity % FIRST_DISCONTINUITIES;
    return { gapsMs: [], sequence, discontinuity, start: airtime, durationMs };
  }
  if (airtime < tip.end - (restarted ? durationMs / 2 : MAX_AHEAD_MS)) return null;

  const targetMs = targetSec * SECOND;
  const missed = segment.sequence - tip.cursor.sequence - 1;
  const expected = tip.cursor.end + missed * durationMs;
  // Segments that we merely missed leave a gap, but their timestamps run on.
  const unexplained = missed > 0 ? Math.abs(airtime - expected) : airtime - expected;
  const interrupted = restarted || isInterruption(segment, unexplained, targetMs);
  const missedBreak = missed > 0 && segment.discontinuity !== tip.cursor.discontinuity;

  const start = Math.max(tip.end, interrupted || (exact && missed > 0) ? airtime : expected);
  const gapsMs = evenParts(start - tip.end, targetMs + SECOND / 10);
  return {
    gapsMs,
    sequence: sequenceAfter(tip) + gapsMs.length,
    discontinuity: tip.discontinuity + Number(interrupted || missedBreak || segment.afterBreak),
    start,
    durationMs: bentLength(segment, start, targetMs),
  };
}
