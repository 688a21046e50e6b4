import type { TuneOutcome } from '@afterglow/core/decoders/protocol';
import type { Reminder } from '@afterglow/core/reminders/contract';
import { REMINDER_HISTORY_MS } from '@afterglow/core/reminders/rules';
import { and, eq, gt } from 'drizzle-orm';
import { decoders, tunes } from '../decoders/tables';
import type { Database } from '../platform/database';
import { autoSwitches } from './tables';

const FATES: Record<TuneOutcome, Pick<Reminder, 'state' | 'reason'>> = {
  tuned: { state: 'fired', reason: null },
  busy: { state: 'cancelled', reason: 'tuners_busy' },
  expired: { state: 'cancelled', reason: 'missed' },
};

export function toReminder(
  row: typeof autoSwitches.$inferSelect,
  outcome: TuneOutcome | null = null,
): Reminder {
  return {
    id: row.id,
    programId: row.programId,
    type: 'autoSwitch',
    decoderId: row.decoderId,
    fireAt: row.fireAt.toISOString(),
    state: row.stage === 'dropped' ? 'cancelled' : 'pending',
    reason: row.reason,
    title: row.title,
    channelId: row.channelId,
    start: row.start.toISOString(),
    ...(outcome && FATES[outcome]),
  };
}

export async function switchesOf(db: Database, householdId: string, now: number) {
  const rows = await db
    .select({ row: autoSwitches, outcome: tunes.outcome })
    .from(autoSwitches)
    .innerJoin(decoders, eq(decoders.id, autoSwitches.decoderId))
    .leftJoin(tunes, eq(tunes.id, autoSwitches.id))
    .where(
      and(
        eq(decoders.householdId, householdId),
        gt(autoSwitches.fireAt, new Date(now - REMINDER_HISTORY_MS)),
      ),
    )
    .orderBy(autoSwitches.fireAt, autoSwitches.position);
  return rows.map(({ row, outcome }) => toReminder(row, outcome));
}
