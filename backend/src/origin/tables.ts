import { bigint, boolean, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { channels } from '../channels/tables';
import { id, instant } from '../platform/columns';
import type { Cursor } from './copy/placement';

const wholeNumber = () => bigint({ mode: 'number' }).notNull();

/**
 * The backends whose ingest is making its rounds. The decoder link keeps a list of its own, so
 * that a node whose ingest hangs loses its channels but not its decoders.
 */
export const originNodes = pgTable('origin_nodes', {
  id: id().primaryKey(),
  seenAt: instant().notNull(),
});

/** What the nodes must agree on about a channel's feed. */
export const feeds = pgTable('feeds', {
  channelId: id()
    .primaryKey()
    .references(() => channels.id, { onDelete: 'cascade' }),
  /** The one node that copies it. */
  nodeId: id().references(() => originNodes.id, { onDelete: 'set null' }),
  /** Rises with each change of node. A write under an older term is void. */
  term: integer().notNull().default(0),
  /** Our master playlist for the copy, and the tracks that it names. */
  master: text(),
  tracks: text().array().notNull().default([]),
  /** Why the copy is failing, or the relay last did, in words for the operator. */
  fault: text(),
  /** Added to a relayed feed's own numbers, so that ours keep rising when it begins again. */
  sequenceShift: wholeNumber().default(0),
  discontinuityShift: wholeNumber().default(0),
});

/** The index of copied media. Each run's files are in a media store folder of its own. */
export const segmentRuns = pgTable(
  'segment_runs',
  {
    id: id().primaryKey(),
    /** No foreign key: a removed channel's rows must last until their files are pruned. */
    channelId: id().notNull(),
    track: id().notNull(),
    firstSequence: wholeNumber(),
    discontinuity: wholeNumber(),
    /** Epoch milliseconds. */
    start: wholeNumber(),
    end: wholeNumber(),
    /** Empty while the first file is being written, and for good if that never counted. */
    durationsMs: integer().array().notNull(),
    targetSec: integer().notNull(),
    init: text(),
    extension: text().notNull(),
    gap: boolean().notNull(),
    /** Where copying carries on after this run. */
    cursor: jsonb().$type<Cursor>().notNull(),
  },
  (table) => [index('segment_runs_in_order').on(table.channelId, table.track, table.firstSequence)],
);

export type StoredRun = typeof segmentRuns.$inferSelect;
