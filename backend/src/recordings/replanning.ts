import { DAY, MINUTE, SECOND } from '@afterglow/core/time';
import { and, gt, inArray, lte } from 'drizzle-orm';
import { lockedInOrder } from '../decoders/presence';
import { AT_ONCE, decoders } from '../decoders/tables';
import { isAnyOf } from '../platform/bulk';
import { startLoop, type Loop } from '../platform/loop';
import type { Storage } from '../platform/storage';
import { replan } from './plans';
import { recordings, seriesRules } from './tables';

/** Small enough that a viewer's request never waits long for its decoder's lock. */
export const DECODERS_PER_BATCH = 100;

/** Gives how many decoders it took. */
const replanBatch = ({ db, clock }: Storage) =>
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
    return due.length;
  });

/** Replans every decoder whose time has come. Any number of nodes share the work. */
export function startReplanning(storage: Storage): Loop {
  async function work() {
    if ((await replanBatch(storage)) < DECODERS_PER_BATCH) return;
    main.wake();
    relief.wake();
  }
  const main = startLoop(storage.log, 'replanning', SECOND, work);
  // In a backlog, one batch is planned while PostgreSQL works on another.
  const relief = startLoop(storage.log, 'replanning', MINUTE, work);
  return {
    wake: main.wake,
    stop: async () => void (await Promise.all([main.stop(), relief.stop()])),
  };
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
