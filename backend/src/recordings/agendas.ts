import { groupBy } from '@afterglow/core/collections';
import type { Booking, Rule, Showing } from '@afterglow/core/recordings/booking';
import type { Agenda } from '@afterglow/core/recordings/planner';
import { DAY } from '@afterglow/core/time';
import { and, eq, getTableColumns, gt, inArray, or, sql, type SQL } from 'drizzle-orm';
import type { DecoderRow } from '../decoders/tables';
import { programs } from '../guide/tables';
import { isAnyOf } from '../platform/bulk';
import type { Database } from '../platform/database';
import { selectRows } from '../platform/json-rows';
import { preferIndexes } from '../platform/look-ups';
import { recordings, seriesRules, type RecordingRow } from './tables';

const showingFields = {
  programId: programs.id,
  channelId: programs.channelId,
  seriesId: programs.seriesId,
  episodeKey: programs.episodeKey,
  title: programs.title,
  episodeTitle: programs.episodeTitle,
  season: programs.season,
  episode: programs.episode,
  start: programs.start,
  end: programs.end,
};

export const showingsWhere = (db: Database, condition: SQL | undefined) =>
  selectRows<Showing>(db, programs, showingFields, condition);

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
    // Its rival may still be on air, and prove needless.
    and(eq(recordings.reason, 'conflict'), gt(recordings.end, now - DAY)),
    isAnyOf(recordings.id, alsoIds),
    // "offset 0" keeps these as index look-ups; otherwise each may read the whole guide.
    sql`exists (${coming} and ${programs.id} = ${recordings.programId} offset 0)`,
    sql`exists (${coming} and ${programs.seriesId} = ${recordings.seriesId}
      and ${programs.episodeKey} = ${recordings.episodeKey} offset 0)`,
  );
  const theirs = and(isAnyOf(recordings.decoderId, decoderIds), matters);
  return selectRows<RecordingRow>(db, recordings, getTableColumns(recordings), theirs);
}

const loadRules = (db: Database, decoderIds: string[]) =>
  selectRows<typeof seriesRules.$inferSelect>(
    db,
    seriesRules,
    getTableColumns(seriesRules),
    isAnyOf(seriesRules.decoderId, decoderIds),
  );

async function loadShowings(db: Database, bookings: Booking[], rules: Rule[], now: number) {
  const inSeries = isAnyOf(programs.seriesId, [...new Set(rules.map(({ seriesId }) => seriesId))]);
  const followed = await showingsWhere(db, and(inSeries, gt(programs.end, new Date(now))));
  const otherIds = new Set(bookings.map(({ programId }) => programId));
  for (const { programId } of followed) otherIds.delete(programId);
  if (otherIds.size === 0) return followed;
  return [...followed, ...(await showingsWhere(db, isAnyOf(programs.id, [...otherIds])))];
}

/** Among these, the planner may find a vanished program again. */
async function loadNamesakes(db: Database, vanished: Booking[], now: number) {
  if (vanished.length === 0) return [];
  const onChannel = isAnyOf(programs.channelId, [...new Set(vanished.map((one) => one.channelId))]);
  const titled = isAnyOf(programs.title, [...new Set(vanished.map((one) => one.title))]);
  return showingsWhere(db, and(onChannel, titled, gt(programs.end, new Date(now))));
}

/** Reads what the planner needs for many decoders in a few queries. */
export async function loadAgendas(
  tx: Database,
  decoderIds: string[],
  now: number,
  alsoRecordingIds: string[] = [],
) {
  await preferIndexes(tx);
  const bookings = await loadBookings(tx, decoderIds, now, alsoRecordingIds);
  const rules = await loadRules(tx, decoderIds);
  const showings = await loadShowings(tx, bookings, rules, now);

  const bookingsOn = groupBy(bookings, (booking) => booking.decoderId);
  const rulesOn = groupBy(rules, (rule) => rule.decoderId);
  const ofProgram = new Map(showings.map((showing) => [showing.programId, showing]));
  const ofSeries = groupBy(showings, (showing) => showing.seriesId);
  const hasVanished = ({ programId, end }: Booking) => end > now && !ofProgram.has(programId);
  const namesakes = await loadNamesakes(tx, bookings.filter(hasVanished), now);
  const ofTitle = groupBy(namesakes, (showing) => showing.title);

  return ({ id, tuners }: Pick<DecoderRow, 'id' | 'tuners'>): StoredAgenda => {
    const own = { bookings: bookingsOn.get(id) ?? [], rules: rulesOn.get(id) ?? [] };
    const concerned = [
      ...own.bookings.flatMap(({ programId }) => ofProgram.get(programId) ?? []),
      ...own.bookings.filter(hasVanished).flatMap(({ title }) => ofTitle.get(title) ?? []),
      ...own.rules.flatMap(({ seriesId }) => ofSeries.get(seriesId) ?? []),
    ];
    return { tuners, showings: concerned, ...own };
  };
}
