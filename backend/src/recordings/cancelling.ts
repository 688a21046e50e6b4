import { randomUUID } from 'node:crypto';
import { cancelled, isActive, isOpen } from '@afterglow/core/recordings/booking';
import type { RecordingReason } from '@afterglow/core/recordings/contract';
import { planRecordings } from '@afterglow/core/recordings/planner';
import { and, eq, inArray } from 'drizzle-orm';
import { decoders } from '../decoders/tables';
import type { Database } from '../platform/database';
import { orNotFound, Refusal } from '../platform/refusal';
import type { Storage } from '../platform/storage';
import { replan, type Amendment } from './plans';
import { recordings, seriesRules, type RecordingRow } from './tables';

/** Locks the decoder that a recording or rule is on, if it is the household's. */
const lockDecoderOf = (
  tx: Database,
  householdId: string,
  table: typeof recordings | typeof seriesRules,
  id: string,
) => {
  const owner = tx.select({ id: table.decoderId }).from(table).where(eq(table.id, id));
  return tx
    .select()
    .from(decoders)
    .where(and(eq(decoders.householdId, householdId), inArray(decoders.id, owner)))
    .for('no key update');
};

const isCancellable = (row: RecordingRow, now: number) =>
  isActive(row) || (isOpen(row) && row.end > now);

const cancellation = (recordingIds: string[], reason?: RecordingReason): Amendment => ({
  recordingIds,
  plan(agenda, now) {
    const bookings = agenda.bookings.map((booking) =>
      recordingIds.includes(booking.id) ? { ...booking, ...cancelled(reason) } : booking,
    );
    return planRecordings({ ...agenda, bookings }, now, randomUUID);
  },
});

export const cancelRecording = ({ db, clock }: Storage, householdId: string, id: string) =>
  db.transaction(async (tx) => {
    const locked = await lockDecoderOf(tx, householdId, recordings, id);
    const [found] = await tx.select().from(recordings).where(eq(recordings.id, id));
    const row = orNotFound(locked[0] && found, 'recording');
    if (isCancellable(row, clock.now())) {
      await replan(tx, locked, clock.now(), cancellation([id]));
    } else if (row.state !== 'cancelled') {
      throw new Refusal('recording_finished', 'This recording has already ended');
    }
  });

export const cancelSeries = ({ db, clock }: Storage, householdId: string, id: string) =>
  db.transaction(async (tx) => {
    const locked = await lockDecoderOf(tx, householdId, seriesRules, id);
    orNotFound(locked[0], 'series rule');
    const episodes = await tx.select().from(recordings).where(eq(recordings.ruleId, id));
    const coming = episodes.filter((row) => isCancellable(row, clock.now())).map((row) => row.id);
    await tx.delete(seriesRules).where(eq(seriesRules.id, id));
    await replan(tx, locked, clock.now(), cancellation(coming, 'series_cancelled'));
  });
