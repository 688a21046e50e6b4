import { randomUUID } from 'node:crypto';
import { isActive, type Booking } from '@afterglow/core/recordings/booking';
import { planRecordings, type Agenda, type Plan } from '@afterglow/core/recordings/planner';
import { getTableColumns, sql } from 'drizzle-orm';
import { decoders, type DecoderRow } from '../decoders/tables';
import { announce } from '../platform/announcements';
import { rowsOf } from '../platform/bulk';
import type { Database } from '../platform/database';
import { upsertRows } from '../platform/json-rows';
import { loadAgendas } from './agendas';
import { recordings, type RecordingRow } from './tables';

// A decoder's row is the lock on its recordings and rules: whoever calls these functions holds it.

export const SCHEDULES_CHANGED = 'schedules';

const COLUMNS = getTableColumns(recordings);
const FIELDS = Object.keys(COLUMNS) as (keyof RecordingRow)[];
const PLANNED = FIELDS.filter((field) => field !== 'decoderId' && field !== 'sinceVersion');
const SENT_TO_DECODER = [
  'channelId',
  'title',
  'start',
  'end',
  'recordFrom',
  'recordUntil',
] as const;

interface Replanned {
  decoder: DecoderRow;
  stored: RecordingRow[];
  plan: Plan;
}

function changesSchedule(old: Booking | undefined, booking: Booking) {
  if (!old || !isActive(old)) return isActive(booking);
  return !isActive(booking) || SENT_TO_DECODER.some((field) => old[field] !== booking[field]);
}

function findChanges({ decoder, stored, plan }: Replanned) {
  const storedById = new Map(stored.map((row) => [row.id, row]));
  const nextVersion = decoder.scheduleVersion + 1;
  const rows = plan.bookings.flatMap((booking) => {
    const old = storedById.get(booking.id);
    if (old && PLANNED.every((field) => old[field] === booking[field])) return [];
    const sinceVersion = changesSchedule(old, booking) ? nextVersion : (old?.sinceVersion ?? null);
    return { decoderId: decoder.id, ...booking, sinceVersion };
  });

  const resend = rows.some((row) => row.sinceVersion === nextVersion);
  const retimed = plan.replanAt !== (decoder.replanAt?.getTime() ?? null);
  const head = {
    id: decoder.id,
    scheduleVersion: resend ? nextVersion : decoder.scheduleVersion,
    replanAt: plan.replanAt === null ? null : new Date(plan.replanAt),
  };
  return { rows, heads: resend || retimed ? [head] : [], resend };
}

/** Writes only what changed, and has the new schedules sent. */
export async function savePlans(tx: Database, replanned: Replanned[]) {
  const changes = replanned.map(findChanges);
  const rows = changes.flatMap((change) => change.rows);
  const heads = changes.flatMap((change) => change.heads);

  if (rows.length > 0) await upsertRows(tx, recordings, COLUMNS, rows);
  if (heads.length > 0) {
    const { id, scheduleVersion, replanAt } = decoders;
    await tx
      .update(decoders)
      .set({ scheduleVersion: sql`planned.schedule_version`, replanAt: sql`planned.replan_at` })
      .from(rowsOf('planned', { id, scheduleVersion, replanAt }, heads))
      .where(sql`${id} = planned.id`);
  }
  if (changes.some((change) => change.resend)) await announce(tx, SCHEDULES_CHANGED);
}

/** A change to some recordings, which need not be among the coming ones. */
export interface Amendment {
  recordingIds: string[];
  plan(agenda: Agenda, now: number, decoderId: string): Plan;
}

export async function replan(
  tx: Database,
  locked: DecoderRow[],
  now: number,
  amendment?: Amendment,
) {
  if (locked.length === 0) return;
  const decoderIds = locked.map(({ id }) => id);
  const agendaOf = await loadAgendas(tx, decoderIds, now, amendment?.recordingIds);
  const replanned = locked.map((decoder) => {
    const agenda = agendaOf(decoder);
    const plan =
      amendment?.plan(agenda, now, decoder.id) ?? planRecordings(agenda, now, randomUUID);
    return { decoder, stored: agenda.bookings, plan };
  });
  await savePlans(tx, replanned);
}
