import type { AiredSegment } from '../feed/airtimes';
import type { Placement } from './placement';

/** Enough for every track of a channel to catch up on a long playlist at its own pace. */
const REMEMBERED_BREAKS = 100;

/**
 * A channel's tracks are copied apart, so that one bad track holds up no other. Players switch
 * between them by date and discontinuity number, and this is how the tracks agree on both.
 */
export function createSiblings() {
  let latest: { track: string; sequence: number; start: number; durationMs: number } | undefined;
  let breaks: { discontinuity: number; start: number }[] = [];

  return {
    /** An undated segment takes its time from a sibling that has come as far, if cut alike. */
    timed(track: string, segment: AiredSegment): AiredSegment {
      if (segment.exact || !latest || latest.track === track) return segment;
      const { durationMs, sequence } = segment;
      const airtime = latest.start - (latest.sequence - sequence) * durationMs;
      const fits =
        latest.sequence >= sequence &&
        Math.abs(latest.durationMs - durationMs) < durationMs / 10 &&
        Math.abs(airtime - segment.airtime) < 2 * durationMs;
      return fits ? { ...segment, airtime, exact: true } : segment;
    },

    /** Gives a placement the breaks that only its siblings saw, and tells them of its own. */
    agree(track: string, { sequence }: AiredSegment, placement: Placement): Placement {
      const { start, durationMs } = placement;
      const theirs = breaks.findLast((known) => known.start <= start + durationMs / 2);
      const discontinuity = Math.max(placement.discontinuity, theirs?.discontinuity ?? 0);
      const isNewBreak = discontinuity > (breaks.at(-1)?.discontinuity ?? -1);
      if (isNewBreak) breaks = [...breaks.slice(-REMEMBERED_BREAKS), { discontinuity, start }];
      if (isNewBreak || !latest || sequence > latest.sequence) {
        latest = { track, sequence, start, durationMs };
      }
      return { ...placement, discontinuity };
    },
  };
}

export type Siblings = ReturnType<typeof createSiblings>;
