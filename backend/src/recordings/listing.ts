import { isActive } from '@afterglow/core/recordings/booking';
import type { Recording, SeriesRule } from '@afterglow/core/recordings/contract';
import { DAY, toIso } from '@afterglow/core/time';
import { and, eq, gt } from 'drizzle-orm';
import { decoders } from '../decoders/tables';
import type { Database } from '../platform/database';
import { recordings, seriesRules, type RecordingRow } from './tables';

const LISTED_HISTORY_MS = 30 * DAY;

function toRecording(row: RecordingRow, confirmedVersion: number): Recording {
  const { episodeKey, requestedAt, recordFrom, recordUntil, sinceVersion, ...shown } = row;
  const onDecoder = isActive(row) && sinceVersion !== null && sinceVersion <= confirmedVersion;
  return {
    ...shown,
    start: toIso(row.start),
    end: toIso(row.end),
    confirmed: onDecoder || row.state === 'done',
  };
}

export async function recordingsOf(db: Database, householdId: string, now: number) {
  const rows = await db
    .select({ row: recordings, confirmedVersion: decoders.confirmedVersion })
    .from(recordings)
    .innerJoin(decoders, eq(decoders.id, recordings.decoderId))
    .where(and(eq(decoders.householdId, householdId), gt(recordings.end, now - LISTED_HISTORY_MS)))
    .orderBy(recordings.start, recordings.id);
  return rows.map(({ row, confirmedVersion }) => toRecording(row, confirmedVersion));
}

export function seriesRulesOf(db: Database, householdId: string): Promise<SeriesRule[]> {
  const { id, decoderId, seriesId, channelId, title, createdFrom } = seriesRules;
  return db
    .select({ id, decoderId, seriesId, channelId, title, createdFrom })
    .from(seriesRules)
    .innerJoin(decoders, eq(decoders.id, decoderId))
    .where(eq(decoders.householdId, householdId))
    .orderBy(seriesRules.requestedAt, id);
}
