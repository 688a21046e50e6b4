import { randomUUID } from 'node:crypto';
import type { Decoder } from '@afterglow/core/decoders/contract';
import { fireTimeOf, isPending } from '@afterglow/core/reminders/rules';
import { SECOND } from '@afterglow/core/time';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { decoders, tunes } from '../decoders/tables';
import { awaitTune, sendTunes } from '../decoders/tunes';
import { programs } from '../guide/tables';
import { onlyRow, type Database } from '../platform/database';
import { orNotFound, Refusal } from '../platform/refusal';
import type { Storage } from '../platform/storage';
import { alignWithGuide } from './follow-guide';
import { switchesOf, toReminder } from './listing';
import { autoSwitches } from './tables';

// Well inside the app's own timeout, so that the viewer always hears how it went.
const TUNE_NOW_PATIENCE_MS = 6 * SECOND;

/** Asking twice gives the same switch. */
export async function scheduleSwitch(
  { db, clock }: Storage,
  { id: decoderId, householdId }: Decoder,
  { programId, replace }: { programId: string; replace?: boolean },
) {
  const [program] = await db.select().from(programs).where(eq(programs.id, programId));
  const { channelId, title, start, end } = orNotFound(program, 'program');
  const now = clock.now();
  if (end.getTime() <= now) throw new Refusal('program_ended', 'This program has ended');
  const fireAt = Math.max(start.getTime(), now);

  const scheduled = await db.transaction(async (tx) => {
    // Requests for one decoder take turns.
    await tx
      .select({ id: decoders.id })
      .from(decoders)
      .where(eq(decoders.id, decoderId))
      .for('no key update');
    const pending = (await switchesOf(tx, householdId, now)).filter(
      (other) => other.decoderId === decoderId && isPending(other),
    );
    const same = pending.find((other) => other.programId === programId);
    if (same) return same;

    const conflict = pending.find((other) => fireTimeOf(other) === fireAt);
    if (conflict && !replace) {
      const message = `This decoder already switches to ${conflict.title} at that time`;
      throw new Refusal('switch_conflict', message, { conflict });
    }
    if (conflict) await cancelSwitch(tx, householdId, conflict.id);

    const added = await tx
      .insert(autoSwitches)
      .values({ decoderId, programId, channelId, title, start, fireAt: new Date(fireAt) })
      .returning();
    return toReminder(onlyRow(added));
  });
  // A guide that was imported meanwhile could not see the new row.
  await alignWithGuide(db, eq(autoSwitches.id, scheduled.id));
  return scheduled;
}

/** Also withdraws a command that is still waiting for its decoder. */
export const cancelSwitch = (db: Database, householdId: string, id: string) =>
  db.transaction(async (tx) => {
    const owned = tx
      .select({ id: decoders.id })
      .from(decoders)
      .where(eq(decoders.householdId, householdId));
    const [removed] = await tx
      .delete(autoSwitches)
      .where(and(eq(autoSwitches.id, id), inArray(autoSwitches.decoderId, owned)))
      .returning();
    orNotFound(removed, 'reminder');
    await tx.delete(tunes).where(and(eq(tunes.id, id), isNull(tunes.outcome)));
  });

/** Resolves when the decoder has switched. After a refusal, it will not switch later. */
export async function switchNow({ db, clock }: Storage, decoder: Decoder, channelId: string) {
  if (!decoder.online) throw new Refusal('decoder_unreachable', 'The decoder is offline');
  const id = randomUUID();
  const expiresAt = new Date(clock.now() + TUNE_NOW_PATIENCE_MS);
  await sendTunes(db, [{ id, decoderId: decoder.id, channelId, expiresAt }]);

  const outcome = await awaitTune(db, id, TUNE_NOW_PATIENCE_MS + SECOND);
  if (outcome === 'busy') throw new Refusal('tuners_busy', 'Every tuner is recording');
  if (outcome !== 'tuned') throw new Refusal('decoder_unreachable', 'The decoder did not answer');
}
