import { setTimeout as sleep } from 'node:timers/promises';
import { SWITCH_GRACE_MS } from '@afterglow/core/reminders/rules';
import { and, inArray, lte, min } from 'drizzle-orm';
import { sendTunes } from '../decoders/tunes';
import { onlyRow, type Database } from '../platform/database';
import { startLoop } from '../platform/loop';
import type { Storage } from '../platform/storage';
import { followGuide } from './follow-guide';
import { autoSwitches, isWaiting } from './tables';

const POLL_MS = 250;
const LOOK_AHEAD_MS = 2 * POLL_MS;

/** Small enough that delivery starts, and other nodes help, while the rest is being claimed. */
const BATCH_SIZE = 2500;

const dueBy = (moment: number) => lte(autoSwitches.fireAt, new Date(moment));

/** A switch becomes a tune command in one transaction, so a crash neither loses nor repeats it. */
const fireBatch = (db: Database, now: number) =>
  db.transaction(async (tx) => {
    const { id, decoderId, channelId, fireAt } = autoSwitches;
    const due = tx
      .select({ id })
      .from(autoSwitches)
      .where(and(isWaiting, dueBy(now)))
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
      .map((row) => ({ ...row, expiresAt: new Date(row.fireAt.getTime() + SWITCH_GRACE_MS) }));
    await sendTunes(tx, commands);
    return commands.length;
  });

export function startFiring({ db, clock, log }: Storage) {
  return startLoop(log, 'auto-switches', POLL_MS, async () => {
    const horizon = clock.now() + LOOK_AHEAD_MS;
    const { next } = onlyRow(
      await db
        .select({ next: min(autoSwitches.fireAt) })
        .from(autoSwitches)
        .where(isWaiting),
    );
    if (!next || next.getTime() > horizon) return;

    // The job that follows a new guide may not have run yet, as just after a restart.
    await followGuide(db, dueBy(horizon));
    await sleep(Math.min(Math.max(0, next.getTime() - clock.now() + 1), LOOK_AHEAD_MS));
    while ((await fireBatch(db, Math.min(clock.now(), horizon))) === BATCH_SIZE);
  });
}
