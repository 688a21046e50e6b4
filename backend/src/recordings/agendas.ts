import { groupBy } from '@afterglow/core/collections';
import type { Showing } from '@afterglow/core/recordings/booking';
import type { Agenda } from '@afterglow/core/recordings/planner';
import { and, gt, inArray, or, sql } from 'drizzle-orm';
import type { DecoderRow } from '../decoders/tables';
import { programs } from '../guide/tables';
import { isAnyOf } from '../platform/bulk';
import type { Database } from '../platform/database';
import { recordings, seriesRules, type RecordingRow } from './tables';

export const showingFields = {
  programId: programs.id,
  channelId: programs.channelId,
  seriesId: programs.seriesId,
  episodeKey: programs.episodeKey,
  title: programs.title,
  episodeTitle: programs.episodeTitle,
  season: programs.season,
  episode: programs.episode,
  start: sql`${programs.start}`.mapWith(recordings.start),
  end: sql`${programs.end}`.mapWith(recordings.end),
};

export const isOnSchedule = inArray(recordings.state, ['scheduled', 'recording']);

export interface StoredAgenda extends Agenda {
  bookings: RecordingRow[];
}

/** Of the history, only what concerns a program or an episode that is still to be shown. */
function loadBookings(db: Database, decoderIds: string[], now: number, alsoIds: string[]) {
  const coming = sql`select from ${programs} where ${gt(programs.end, new Date(now))}`;
  const matters = or(
    gt(recordings.end, now),
    isOnSchedule,
    isAnyOf(recordings.id, alsoIds),
    // "offset 0" keeps these as index look-ups; otherwise each may read the whole guide.
    sql`exists (${coming} and ${programs.id} = ${recordings.programId} offset 0)`,
    sql`exists (${coming} and ${programs.seriesId} = ${recordings.seriesId}
      and ${programs.episodeKey} = ${recordings.episodeKey} offset 0)`,
  );
  return db
    .select()
    .from(recordings)
    .where(and(isAnyOf(recordings.decoderId, decoderIds), matters));
}

/** Reads what the planner needs for many decoders in three queries. */
export async function loadAgendas(
  db: Database,
  decoderIds: string[],
  now: number,
  alsoRecordingIds: string[] = [],
) {
  const bookings = await loadBookings(db, decoderIds, now, alsoRecordingIds);
  const rules = await db
    .select()
    .from(seriesRules)
    .where(isAnyOf(seriesRules.decoderId, decoderIds));
  const booked = isAnyOf(programs.id, [...new Set(bookings.map(({ programId }) => programId))]);
  const followed = isAnyOf(programs.seriesId, [...new Set(rules.map(({ seriesId }) => seriesId))]);
  const showings: Showing[] = await db
    .select(showingFields)
    .from(programs)
    .where(or(booked, and(followed, gt(programs.end, new Date(now)))));

  const bookingsOn = groupBy(bookings, (booking) => booking.decoderId);
  const rulesOn = groupBy(rules, (rule) => rule.decoderId);
  const ofProgram = groupBy(showings, (showing) => showing.programId);
  const ofSeries = groupBy(showings, (showing) => showing.seriesId);

  return ({ id, tuners }: Pick<DecoderRow, 'id' | 'tuners'>): StoredAgenda => {
    const own = { bookings: bookingsOn.get(id) ?? [], rules: rulesOn.get(id) ?? [] };
    const concerned = [
      ...own.bookings.flatMap(({ programId }) => ofProgram.get(programId) ?? []),
      ...own.rules.flatMap(({ seriesId }) => ofSeries.get(seriesId) ?? []),
    ];
    return { tuners, showings: concerned, ...own };
  };
}
