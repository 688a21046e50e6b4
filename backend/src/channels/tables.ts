import { MAX_TIMESHIFT_HOURS } from '@afterglow/core/channels/contract';
import { sql } from 'drizzle-orm';
import { boolean, check, integer, jsonb, pgTable, smallint, text } from 'drizzle-orm/pg-core';
import { id } from '../platform/columns';

export const channels = pgTable(
  'channels',
  {
    id: id().primaryKey(),
    name: text().notNull(),
    number: integer().notNull(),
    group: text(),
    /** The stored image's name. */
    logo: text(),
    guideId: text(),
    guideShiftMin: integer().notNull().default(0),
    /** May hold credentials, like the headers: never log it or send it to a viewer. */
    feedUrl: text().notNull(),
    feedHeaders: jsonb().$type<Record<string, string>>().notNull().default({}),
    /** `copy` stores the feed around the clock; `relay` reads a long feed only while watched. */
    feedMode: text({ enum: ['copy', 'relay'] })
      .notNull()
      .default('copy'),
    timeshiftHours: smallint().notNull().default(MAX_TIMESHIFT_HOURS),
    restartAllowed: boolean().notNull().default(true),
    allowedHome: boolean().notNull().default(true),
    allowedAway: boolean().notNull().default(false),
    homeOnly: boolean().notNull().default(true),
    /** What the line-up last called the channel, by which the next line-up finds it again. */
    listedName: text(),
    listedGuideId: text(),
    /** Where the stored logo came from. */
    logoSource: text(),
    /** The fields that the operator has set, which no import may change. */
    pinned: text().array().notNull().default([]),
  },
  (table) => [check('one_away_rule', sql`not (${table.allowedAway} and ${table.homeOnly})`)],
);

export type ChannelRow = typeof channels.$inferSelect;
