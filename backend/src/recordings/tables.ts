import {
  RECORDING_KINDS,
  RECORDING_REASONS,
  RECORDING_STATES,
  REQUEST_SOURCES,
} from '@afterglow/core/recordings/contract';
import { toIso } from '@afterglow/core/time';
import { customType, index, integer, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { decoderOwner } from '../decoders/tables';
import { id, randomId } from '../platform/columns';

/** An instant that is read as epoch milliseconds, which is how the planner counts. */
const moment = customType<{ data: number; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  toDriver: toIso,
  fromDriver: Date.parse,
});

const request = () => ({
  id: randomId(),
  decoderId: decoderOwner(),
  programId: id().notNull(),
  channelId: id().notNull(),
  title: text().notNull(),
  createdFrom: text({ enum: REQUEST_SOURCES }).notNull(),
  requestedAt: moment().notNull(),
});

export const seriesRules = pgTable(
  'series_rules',
  { ...request(), seriesId: id().notNull() },
  (table) => [uniqueIndex().on(table.decoderId, table.seriesId, table.channelId)],
);

export const recordings = pgTable(
  'recordings',
  {
    ...request(),
    ruleId: id().references(() => seriesRules.id, { onDelete: 'set null' }),
    kind: text({ enum: RECORDING_KINDS }).notNull(),
    state: text({ enum: RECORDING_STATES }).notNull(),
    reason: text({ enum: RECORDING_REASONS }),
    seriesId: id(),
    episodeKey: text(),
    episodeTitle: text(),
    season: integer(),
    episode: integer(),
    start: moment().notNull(),
    end: moment().notNull(),
    recordFrom: moment().notNull(),
    recordUntil: moment().notNull(),
    /** The first version of the decoder's schedule that has it as it is now; null if none has. */
    sinceVersion: integer(),
  },
  // The times are in no index, so that following a moved program rewrites none.
  (table) => [uniqueIndex().on(table.decoderId, table.programId), index().on(table.ruleId)],
);

export type RecordingRow = typeof recordings.$inferSelect;
