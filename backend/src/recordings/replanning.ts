import { DAY, SECOND } from '@afterglow/core/time';
import { and, gt, inArray, lte } from 'drizzle-orm';
import { lockedInOrder } from '../decoders/presence';
import { AT_ONCE, decoders } from '../decoders/tables';
import { isAnyOf } from '../platform/bulk';
import { startLoop, type Loop } from '../platform/loop';
import type { Storage } from '../platform/storage';
import { replan } from './plans';
import { recordings, seriesRules } from './tables';

/** Small enough that a viewer's request never waits long for its decoder's lock. */
export const DECODERS_PER_BATCH = 250;

/** Replans every decoder whose time has come. Any number of nodes share the work. */
export function startReplanning({ db, clock, log }: Storage): Loop {
  const loop = startLoop(log, 'replanning', SECOND, () =>
    db.transaction(async (tx) => {
      const now = clock.now();
      const due = await tx
        .select()
        .from(decoders)
        .where(lte(decoders.replanAt, new Date(now)))
        .orderBy(decoders.replanAt)
        .limit(DECODERS_PER_BATCH)
        .for('no key update', { skipLocked: true });
      await replan(tx, due, now);
      if (due.length === DECODERS_PER_BATCH) loop.wake();
    }),
  );
  return loop;
}

/** Makes due every decoder that a change to these channels' programs may concern. */
export async function markForReplanning({ db, clock }: Storage, channelIds: string[]) {
  // A program that seemed to be over may turn out to have been postponed.
  const recent = gt(recordings.end, clock.now() - DAY);
  const concerned = db
    .select({ id: seriesRules.decoderId })
    .from(seriesRules)
    .where(isAnyOf(seriesRules.channelId, channelIds))
    .union(
      db
        .select({ id: recordings.decoderId })
        .from(recordings)
        .where(and(isAnyOf(recordings.channelId, channelIds), recent)),
    );
  await db
    .update(decoders)
    .set({ replanAt: AT_ONCE })
    .where(lockedInOrder(db, inArray(decoders.id, concerned)));
}
