import { MINUTE, SECOND } from '@afterglow/core/time';
import { digestOf } from '../digest';
import { bentLength, isInterruption, withAirtimes, type AiredSegment } from '../feed/airtimes';
import { extensionOf } from '../feed/media';
import type { FeedPlaylist, FeedSegment, MediaResource } from '../feed/playlist';
import {
  continues,
  extend,
  NOTHING_HELD,
  sequenceAfter,
  type Run,
  type Timeline,
} from '../timeline/runs';
import { GRACE_MS } from '../timeline/window';

const MAX_RUN_SEGMENTS = 100;

/** What is added to the feed's numbers. */
export interface Shift {
  sequenceShift: number;
  discontinuityShift: number;
}

export interface MirroredRun extends Run {
  sources: (MediaResource | null)[];
  initSource: MediaResource | null;
}

/** A relayed track. It follows from the feed's playlist alone, so every node has the same one. */
export interface Mirror extends Timeline<MirroredRun> {
  shift: Shift;
  newest?: FeedSegment;
}

/** A dated segment ends where its date says, whenever a node began to follow the feed. */
function spanOf(segment: AiredSegment, lastEnd: number, targetMs: number): [number, number] {
  const { airtime, durationMs, exact } = segment;
  const lateByMs = airtime - lastEnd;
  if (exact)
    return [Math.abs(lateByMs) < durationMs / 20 ? lastEnd : airtime, airtime + durationMs];
  const start = isInterruption(segment, lateByMs, targetMs) ? airtime : lastEnd;
  return [start, start + bentLength(segment, start, targetMs)];
}

function toRun(
  track: string,
  segment: AiredSegment,
  targetSec: number,
  shift: Shift,
  before?: MirroredRun,
): MirroredRun {
  const { init } = segment;
  const discontinuity = before
    ? before.discontinuity + Number(segment.afterBreak)
    : segment.discontinuity + shift.discontinuityShift;
  const [start, end] = spanOf(segment, before?.end ?? segment.airtime, targetSec * SECOND);
  const hasSameInit =
    before &&
    init?.uri === before.initSource?.uri &&
    init?.range?.start === before.initSource?.range?.start;
  return {
    firstSequence: segment.sequence + shift.sequenceShift,
    discontinuity,
    start,
    end,
    durationsMs: [end - start],
    targetSec,
    init: hasSameInit ? before.init : init && nameOf(init, shift),
    extension: extensionOf(track, segment),
    gap: !segment.media,
    sources: [segment.media],
    initSource: init,
  };
}

/** Leaves out the playlist's login and query, which may be secret or differ between nodes. */
export const nameOf = ({ uri, range, base }: MediaResource, { sequenceShift }: Shift) =>
  digestOf(JSON.stringify([base?.replace(/\/\/[^/]*@|\?.*/g, ''), uri, range, sequenceShift]));

/** Whether the playlist takes up where the mirror ends. */
export const adjoins = ({ newest }: Mirror, { segments: [first] }: FeedPlaylist) =>
  !!newest && (!first || first.sequence <= newest.sequence + 1);

/** Adds what is new in the playlist, which must adjoin the mirror if there is one. */
export function reflect(
  track: string,
  playlist: FeedPlaylist,
  shift: Shift,
  now: number,
  mirror?: Mirror,
): Mirror {
  const known = mirror?.newest?.sequence ?? -1;
  const added = playlist.segments.filter(({ sequence }) => sequence > known);
  if (added.length === 0) return mirror ?? { ...NOTHING_HELD, shift };

  const listedFrom = playlist.firstSequence + shift.sequenceShift;
  const keptFrom = listedFrom - GRACE_MS / (playlist.targetSec * SECOND);
  const runs = mirror?.runs.filter((run) => sequenceAfter(run) > keptFrom) ?? [];
  // An address cut out of a playlist would keep the whole text of that reload in memory.
  for (const segment of withAirtimes(mirror ? structuredClone(added) : added, now)) {
    const last = runs.at(-1);
    const run = toRun(track, segment, playlist.targetSec, shift, last);
    if (last && continues(last, run) && last.sources.length < MAX_RUN_SEGMENTS) {
      extend(last, run);
      last.sources.push(segment.media);
    } else runs.push(run);
  }

  // At first sight, only its dates can tell that a feed has stopped.
  const edge = runs.findLast(({ gap }) => !gap)?.end ?? 0;
  const isAlive = mirror ? added.some(({ media }) => media) : edge > now - MINUTE / 2;
  const heardAt = isAlive ? now : edge;
  return { runs, heardAt, listedFrom, shift, newest: added.at(-1) };
}
