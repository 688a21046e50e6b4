import type { ChannelSignal } from '@afterglow/core/channels/contract';
import { HOUR, MINUTE, SECOND, toIso } from '@afterglow/core/time';
import { runsFrom, sequenceAfter, sequenceAt, sequenceDuring, type Timeline } from './runs';

export const MIN_LISTED_SEGMENTS = 6;

/** How long a segment is still served after it has left the playlist. */
export const GRACE_MS = MINUTE;

/** A feed counts as dead after this many target durations without a segment. */
const SILENT_TARGETS = 4;

/** The numbers that a playlist lists, from `first` up to but not including `next`. */
export function listedRange({ runs, listedFrom = 0 }: Timeline, hours: number, now: number) {
  const [oldest, newest] = [runs[0], runs.at(-1)];
  if (!oldest || !newest) return null;
  const next = sequenceAfter(newest);
  const wanted = Math.min(
    hours > 0 ? sequenceAt(runs, now - hours * HOUR) : next,
    next - MIN_LISTED_SEGMENTS,
  );
  return { first: Math.max(wanted, oldest.firstSequence, listedFrom), next };
}

/** The oldest segment that is listed now, or was within the grace period. */
export function firstServed({ runs, heardAt }: Timeline, hours: number, now: number) {
  const then = now - GRACE_MS;
  const arrivalLag = heardAt - (runs.at(-1)?.end ?? heardAt);
  const nextThen = sequenceDuring(runs, then - arrivalLag);
  const byCount = nextThen - MIN_LISTED_SEGMENTS;
  return hours > 0 ? Math.min(sequenceAt(runs, then - hours * HOUR), byCount) : byCount;
}

export function signalOf(
  timeline: Timeline,
  hours: number,
  now: number,
): Omit<ChannelSignal, 'channelId'> {
  const first = listedRange(timeline, hours, now)?.first ?? 0;
  const media = runsFrom(timeline.runs, first).filter(({ gap }) => !gap);
  const [oldest, newest] = [media[0], media.at(-1)];
  if (!oldest || !newest) return { live: false, held: null, gaps: [] };
  return {
    live: now - timeline.heardAt < SILENT_TARGETS * newest.targetSec * SECOND,
    held: { from: toIso(oldest.start), to: toIso(newest.end) },
    gaps: media.flatMap(({ end }, index) => {
      const resumes = media[index + 1]?.start ?? end;
      return resumes - end >= SECOND ? { from: toIso(end), to: toIso(resumes) } : [];
    }),
  };
}
