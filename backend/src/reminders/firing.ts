import { SWITCH_GRACE_MS } from '@afterglow/core/reminders/rules';
import { SECOND } from '@afterglow/core/time';
import { and, inArray, lte, type SQL } from 'drizzle-orm';
import { sendTunes } from '../decoders/tunes';
import type { Database } from '../platform/database';
import { startLoop } from '../platform/loop';
import type { Storage } from '../platform/storage';
import { alignWithGuide } from './follow-guide';
import { autoSwitches, isWaiting } from './tables';

const POLL_MS = 250;

/** Commands are written this early, so that at the start itself only the sending is left. */
const HEAD_START_MS = 3 * SECOND;

/** Small enough for several nodes to share a busy minute. */
const BATCH_SIZE = 2500;

/** A switch becomes a tune command in one transaction, so a crash neither loses nor repeats it. */
const sendBatch = (db: Database, which: SQL) =>
  db.transaction(async (tx) => {
    const { id, decoderId, channelId, fireAt } = autoSwitches;
    const due = tx
      .select({ id })
      .from(autoSwitches)
      .where(and(isWaiting, which))
      .orderBy(fireAt)
      .limit(BATCH_SIZE)
      .for('update', { skipLocked: true });
    const claimed = await tx
      .update(autoSwitches)
      .set({ stage: 'sent' })
      .where(inArray(id, due))
      .returning({ id, decoderId, channelId, fireAt });

    // In order, so that a decoder that gets two after an outage ends on the later one.
    const commands = claimed
      .sort((a, b) => a.fireAt.getTime() - b.fireAt.getTime())
      .map((row) => ({
        ...row,
        dueAt: row.fireAt,
        expiresAt: new Date(row.fireAt.getTime() + SWITCH_GRACE_MS),
      }));
    await sendTunes(tx, commands);
    return commands.length;
  });

export function startFiring({ db, clock, log }: Storage) {
  return startLoop(log, 'auto-switches', POLL_MS, async () => {
    const near = lte(autoSwitches.fireAt, new Date(clock.now() + HEAD_START_MS));
    const [any] = await db
      .select({ id: autoSwitches.id })
      .from(autoSwitches)
      .where(and(isWaiting, near))
      .limit(1);
    if (!any) return;
    // The job that follows a new guide may not have run yet, as just after a restart.
    await alignWithGuide(db, near);
    let sent;
    do sent = await sendBatch(db, near);
    while (sent === BATCH_SIZE);
  });
}
