import { randomUUID } from 'node:crypto';
import { groupBy } from '@afterglow/core/collections';
import type { DecoderStatus, RecordingReport } from '@afterglow/core/decoders/protocol';
import { planWithReports } from '@afterglow/core/recordings/reports';
import { toIso } from '@afterglow/core/time';
import { and, eq, getTableColumns, ne, sql } from 'drizzle-orm';
import { lockedInOrder } from '../decoders/presence';
import { decoders } from '../decoders/tables';
import { isAnyOf, rowsOf } from '../platform/bulk';
import type { Database } from '../platform/database';
import type { Storage } from '../platform/storage';
import { isOnSchedule } from './agendas';
import { replan } from './plans';
import { recordings } from './tables';

/** A node's decoders that hold some other schedule than their current one. */
export const findUnconfirmed = (db: Database, nodeId: string) =>
  db
    .select({ id: decoders.id, version: decoders.scheduleVersion })
    .from(decoders)
    .where(
      and(eq(decoders.nodeId, nodeId), ne(decoders.scheduleVersion, decoders.confirmedVersion)),
    );

/** Each decoder's whole schedule. One statement, so that versions and entries agree. */
export async function loadSchedules(db: Database, decoderIds: string[]) {
  const { id, channelId, title, start, end, recordFrom, recordUntil } = recordings;
  const rows = await db
    .select({
      decoderId: decoders.id,
      version: decoders.scheduleVersion,
      entry: { id, channelId, title, start, end, recordFrom, recordUntil },
    })
    .from(decoders)
    .leftJoin(recordings, and(eq(recordings.decoderId, decoders.id), isOnSchedule))
    .where(isAnyOf(decoders.id, decoderIds))
    .orderBy(start);
  const rowsFor = groupBy(rows, (row) => row.decoderId);

  return (decoderId: string) => {
    const own = rowsFor.get(decoderId) ?? [];
    const [first] = own;
    const entries = own.flatMap(({ entry }) => entry ?? []);
    return (
      first && {
        version: first.version,
        recordings: entries.map((entry) => ({
          ...entry,
          start: toIso(entry.start),
          end: toIso(entry.end),
          recordFrom: toIso(entry.recordFrom),
          recordUntil: toIso(entry.recordUntil),
        })),
      }
    );
  };
}

export interface StatusChange extends Pick<DecoderStatus, 'scheduleVersion' | 'freeStorageMin'> {
  id: string;
  /** Null when they are the same as before. */
  reports: RecordingReport[] | null;
}

export async function storeStatuses({ db, clock }: Storage, statuses: StatusChange[]) {
  const { id, scheduleVersion, freeStorageMin } = decoders;
  const reports = new Map(
    statuses.flatMap((status) => (status.reports ? [[status.id, status.reports]] : [])),
  );
  const reporting = isAnyOf(
    id,
    statuses.map((status) => status.id),
  );

  await db.transaction(async (tx) => {
    const locked = await tx
      .update(decoders)
      .set({
        freeStorageMin: sql`status.free_storage_min`,
        // After a restore from backup, a decoder may hold a version that no longer exists.
        confirmedVersion: sql`case when status.schedule_version <= ${scheduleVersion}
          then status.schedule_version else 0 end`,
      })
      .from(rowsOf('status', { id, scheduleVersion, freeStorageMin }, statuses))
      .where(and(sql`${id} = status.id`, lockedInOrder(tx, reporting)))
      .returning(getTableColumns(decoders));
    const withNews = locked.filter((decoder) => reports.has(decoder.id));
    await replan(tx, withNews, clock.now(), {
      recordingIds: [...reports.values()].flat().map((report) => report.id),
      plan: (agenda, now, decoderId) =>
        planWithReports(agenda, reports.get(decoderId) ?? [], now, randomUUID),
    });
  });
}
