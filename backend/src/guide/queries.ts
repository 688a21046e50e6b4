import { MAX_TIMESHIFT_HOURS } from '@afterglow/core/channels/contract';
import type { Program } from '@afterglow/core/guide/contract';
import { foldText } from '@afterglow/core/text';
import { HOUR, toIso } from '@afterglow/core/time';
import { and, desc, eq, gt, inArray, like, lt, lte, ne, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { channels } from '../channels/tables';
import type { Database } from '../platform/database';
import { programs, titleKey } from './tables';

const MAX_FOUND = 100;
const MAX_SHOWINGS = 20;

const asIso = (column: PgColumn) => sql`round(date_part('epoch', ${column}) * 1000)`.mapWith(toIso);

/** Narrows a query to the programs that may have one of these titles. */
const mayBeTitled = (foldedTitles: string[]) =>
  sql`${titleKey(programs.foldedTitle)} = any(array(
    select ${titleKey(sql`wanted`)} from unnest(${sql.param(foldedTitles)}::text[]) wanted))`;

const selectPrograms = (db: Database, ...conditions: (SQL | undefined)[]) =>
  db
    .select({
      id: programs.id,
      channelId: programs.channelId,
      title: programs.title,
      start: asIso(programs.start),
      end: asIso(programs.end),
      synopsis: programs.synopsis,
      seriesId: programs.seriesId,
      restartAllowed: sql<boolean>`${channels.restartAllowed} and not ${programs.restartBlocked}`,
      episodeTitle: programs.episodeTitle,
      season: programs.season,
      episode: programs.episode,
      category: programs.category,
    })
    .from(programs)
    .innerJoin(channels, eq(channels.id, programs.channelId))
    .where(and(...conditions));

export async function findProgram(db: Database, id: string): Promise<Program | undefined> {
  const [program] = await selectPrograms(db, eq(programs.id, id));
  return program;
}

export const programsOverlapping = (
  db: Database,
  from: number,
  to: number,
  channelIds?: string[],
): Promise<Program[]> =>
  selectPrograms(
    db,
    channelIds && inArray(channels.id, channelIds),
    gt(programs.end, new Date(from)),
    lt(programs.start, new Date(to)),
  ).orderBy(channels.number, channels.id, programs.start);

/** Airing and coming programs, soonest first, and then those that rewind may still reach. */
export function programsTitled(
  db: Database,
  foldedWords: string[],
  now: number,
  amongTitles?: string[],
): Promise<Program[]> {
  const ended = lte(programs.end, new Date(now));
  return selectPrograms(
    db,
    gt(programs.end, new Date(now - MAX_TIMESHIFT_HOURS * HOUR)),
    amongTitles && mayBeTitled(amongTitles),
    ...foldedWords.map((word) => like(programs.foldedTitle, `%${word}%`)),
  )
    .orderBy(
      desc(sql`case when ${ended} then ${programs.end} end`),
      programs.start,
      channels.number,
    )
    .limit(MAX_FOUND);
}

/** On any channel. A series whose episodes cannot be told apart, such as the news, has none. */
export function otherShowings(db: Database, program: Program, now: number): Promise<Program[]> {
  const itsKey = db
    .select({ key: programs.episodeKey })
    .from(programs)
    .where(eq(programs.id, program.id));
  return selectPrograms(
    db,
    gt(programs.end, new Date(now)),
    ne(programs.id, program.id),
    mayBeTitled([foldText(program.title)]),
    eq(programs.title, program.title),
    ne(programs.title, ''),
    program.seriesId ? eq(programs.episodeKey, itsKey) : eq(programs.synopsis, program.synopsis),
  )
    .orderBy(programs.start, channels.number)
    .limit(MAX_SHOWINGS);
}
