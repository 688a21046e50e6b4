import { boolean, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { id, instant } from '../platform/columns';

/**
 * A program keeps its row and id when a new guide moves it, and loses the row when it leaves
 * the guide. Whatever must outlive that keeps its own copy of the title and times.
 */
export const programs = pgTable(
  'programs',
  {
    id: id().primaryKey(),
    channelId: id().notNull(),
    title: text().notNull(),
    start: instant().notNull(),
    end: instant().notNull(),
    synopsis: text().notNull().default(''),
    episodeTitle: text(),
    season: integer(),
    episode: integer(),
    category: text(),
    seriesId: id(),
    /** Equal for showings of one episode within a series; null when that cannot be told. */
    episodeKey: text(),
    /** The operator has turned restart off for this program alone. */
    restartBlocked: boolean().notNull().default(false),
  },
  (table) => [index().on(table.channelId, table.end), index().on(table.seriesId, table.start)],
);

export type ProgramRow = typeof programs.$inferSelect;
