import { sql, type SQLWrapper } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { id, instant } from '../platform/columns';

/** What the index holds of a folded title, which may be too long for an entry. */
export const titleKey = (folded: SQLWrapper) => sql`(left(${folded}, 100) collate "C")`;

/**
 * A program keeps its id when a new guide moves it, and loses its row when it leaves the guide.
 * Whatever must outlive that keeps its own copy of the title and times. An import replaces the
 * rows that it changes, so no foreign key may point here.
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
    /** The title as searches compare it. */
    foldedTitle: text().notNull().default(''),
    /** The guide publisher's own id for the content. */
    contentId: text(),
    /** The operator has turned restart off for this program alone. */
    restartBlocked: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.channelId, table.end, table.start),
    index().on(table.seriesId),
    index('programs_title_index').on(titleKey(table.foldedTitle)),
  ],
);

export type ProgramRow = typeof programs.$inferSelect;

const onlyRowKey = () => boolean().primaryKey().default(true);

/** Changes whenever an answer about the guide would, so that every node can tell a stale one. */
export const guideEdition = pgTable('guide_edition', {
  key: onlyRowKey(),
  edition: text().notNull(),
});

/** Where the guide is refreshed from. */
export const guideSource = pgTable('guide_source', {
  key: onlyRowKey(),
  /** May hold credentials. */
  location: text().notNull(),
  zone: text(),
  language: text(),
  logos: boolean().notNull(),
  everyHours: integer().notNull(),
  dueAt: instant().notNull(),
});

/** A series that a guide has renamed: the id that its new name would give, and the id it keeps. */
export const renamedSeries = pgTable('renamed_series', {
  derivedId: id().primaryKey(),
  seriesId: id().notNull(),
});
