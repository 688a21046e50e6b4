import { TITLE_KINDS } from '@afterglow/core/catalogue/contract';
import type { DownloadQuality } from '@afterglow/core/catalogue/playback-contract';
import { SALE_TYPES } from '@afterglow/core/catalogue/sales-contract';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  smallint,
  text,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { householdOwner } from '../context/tables';
import { id, instant, randomId } from '../platform/columns';

/** An amount in the currency's smallest unit. */
const minorUnits = () => bigint({ mode: 'number' });

export type DownloadFiles = Record<DownloadQuality, { bytesTotal: number; sha256: string }>;

/** A row is written once all the video's files are stored, and they never change after. */
export const videos = pgTable('videos', {
  /** Made from the source's content, so titles with the same source share a video. */
  id: id().primaryKey(),
  durationSec: integer().notNull(),
  downloads: jsonb().$type<DownloadFiles>().notNull(),
  /** When an import last found that no title uses it. */
  unusedSince: instant(),
});

export const titles = pgTable(
  'titles',
  {
    id: id().primaryKey(),
    kind: text({ enum: TITLE_KINDS }).notNull(),
    name: text().notNull(),
    /** The folded name with a space before every word, the first too. */
    searchName: text().notNull(),
    categories: text().array().notNull(),
    /** The folded categories, in the same order. */
    categoryKeys: text().array().notNull(),
    synopsis: text().notNull(),
    year: smallint(),
    ageLimit: smallint(),
    directors: text().array().notNull(),
    cast: text().array().notNull(),
    /** The stored images' names. */
    poster: text(),
    backdrop: text(),
    videoId: id().references(() => videos.id),
    durationMin: integer().notNull(),
    seasonCount: smallint().notNull().default(0),
    rentPrice: minorUnits(),
    buyPrice: minorUnits(),
    currency: text().notNull(),
    seriesId: id().references((): AnyPgColumn => titles.id),
    season: smallint(),
    episode: smallint(),
    featured: boolean().notNull(),
    withdrawn: boolean().notNull().default(false),
    /** Shown in the store: a film, or a series with episodes, that is not withdrawn. */
    listed: boolean()
      .notNull()
      .generatedAlwaysAs(sql`not withdrawn and (kind = 'movie' or season_count > 0)`),
    /** Rises with every new title. */
    arrival: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
  },
  (table) => [
    index('titles_newest')
      .on(table.year.desc(), table.arrival.desc())
      .where(sql`listed`),
    index('titles_by_name')
      .on(table.searchName, table.id)
      .where(sql`listed`),
    index('titles_search')
      .using('gin', table.searchName.op('gin_trgm_ops'))
      .where(sql`listed`),
    index('titles_by_category')
      .using('gin', table.categoryKeys)
      .where(sql`listed`),
    index('titles_episodes').on(table.seriesId, table.season, table.episode),
    index().on(table.videoId),
  ],
);

export const entitlements = pgTable(
  'entitlements',
  {
    id: randomId(),
    householdId: householdOwner(),
    titleId: id()
      .notNull()
      .references(() => titles.id),
    type: text({ enum: SALE_TYPES }).notNull(),
    acquiredAt: instant().notNull(),
    expiresAt: instant(),
  },
  (table) => [index().on(table.householdId, table.titleId)],
);

/** The ledger. Rows are only ever added, each together with its entitlement. */
export const charges = pgTable(
  'charges',
  {
    id: randomId(),
    entitlementId: id()
      .notNull()
      .unique('one_charge_per_entitlement')
      .references(() => entitlements.id),
    /** Who gave the PIN. No reference, since the ledger outlives accounts. */
    userId: id().notNull(),
    /** As it was at the sale. */
    titleName: text().notNull(),
    amount: minorUnits().notNull(),
    currency: text().notNull(),
    chargedAt: instant().notNull(),
  },
  (table) => [index().on(table.chargedAt, table.id)],
);

export type VideoRow = typeof videos.$inferSelect;
export type TitleRow = typeof titles.$inferSelect;
export type EntitlementRow = typeof entitlements.$inferSelect;
