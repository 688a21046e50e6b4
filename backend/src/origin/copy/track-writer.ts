import { randomUUID } from 'node:crypto';
import { SECOND } from '@afterglow/core/time';
import type { LimitFunction } from 'p-limit';
import type { Storage } from '../../platform/storage';
import { digestOf } from '../digest';
import type { StoredRun } from '../tables';
import { continues, extend, sequenceAfter } from '../timeline/runs';
import { keyOf, newestRun } from './archive';
import type { IndexWriter } from './index-writer';
import type { Lease } from './leases';
import type { Cursor, Placement, Tip } from './placement';

/** A run is pruned whole, so this sets how closely disk use follows the window. */
const MAX_RUN_SEGMENTS = 30;

/** Android's player gives up on a playlist that has not changed in 3.5 target durations. */
const KEEP_ALIVE_TARGETS = 2.5;

/** What copying one channel works with. */
export interface CopyContext extends Storage {
  index: IndexWriter;
  lease: Lease;
  /** Runs a query in turn with other channels', so that hundreds starting at once starve nobody. */
  inTurn: LimitFunction;
}

export interface CopiedSegment {
  bytes: Buffer;
  init: Buffer | null;
  extension: string;
  targetSec: number;
  cursor: Cursor;
}

/**
 * Appends to one track, a file before its index entry. It adds only to runs that it began
 * itself, so a node that has lost the channel can never overwrite its successor's files.
 */
export async function openTrackWriter(context: CopyContext, track: string) {
  const { db, media, index, lease, inTurn } = context;
  const { channelId } = lease;
  const inherited = await inTurn(newestRun, db, channelId, track);
  let tip = inherited;
  let changedAt = performance.now();

  const newRun = (part: Tip): StoredRun => ({
    ...part,
    id: randomUUID(),
    channelId,
    track,
    end: part.start,
    durationsMs: [],
  });

  function runFor(part: Tip) {
    const hasRoom = tip && tip !== inherited && tip.durationsMs.length < MAX_RUN_SEGMENTS;
    return tip && hasRoom && continues(tip, part) ? tip : newRun(part);
  }

  function publish(run: StoredRun, part: Tip) {
    extend(run, part);
    run.cursor = part.cursor;
    index.note((tip = run), lease);
    changedAt = performance.now();
  }

  function appendGap(durationsMs: number[], init: string | null) {
    if (!tip || durationsMs.length === 0) return;
    const end = durationsMs.reduce((sum, ms) => sum + ms, tip.end);
    const firstSequence = sequenceAfter(tip);
    const gap = { ...tip, firstSequence, start: tip.end, end, durationsMs, init, gap: true };
    publish(runFor(gap), gap);
  }

  return {
    tip: () => tip,

    async append(placement: Placement, { bytes, init, ...facts }: CopiedSegment) {
      const { gapsMs, sequence, discontinuity, start, durationMs } = placement;
      const part: Tip = {
        ...facts,
        firstSequence: sequence,
        discontinuity,
        start,
        end: start + durationMs,
        durationsMs: [durationMs],
        init: init && digestOf(init),
        gap: false,
      };
      const run = runFor(part);
      if (run !== tip) {
        // Noted while still empty, so that its folder is pruned whatever happens next.
        index.note(run, lease);
        if (init) await media.put(keyOf(run, 'init'), init);
      }
      await media.put(keyOf(run, sequence), bytes);
      // The gap names the new init segment, which will outlast it.
      appendGap(gapsMs, part.init);
      publish(run, part);
    },

    /**
     * While the feed is silent, a gap of one millisecond keeps the playlist changing, so that
     * players go on rewinding. It leaves the time free for segments that are only late.
     */
    keepAlive() {
      const silentMs = performance.now() - changedAt;
      if (tip && silentMs > KEEP_ALIVE_TARGETS * tip.targetSec * SECOND) appendGap([1], tip.init);
    },
  };
}
