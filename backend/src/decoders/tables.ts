import { TUNE_OUTCOMES } from '@afterglow/core/decoders/protocol';
import { sql } from 'drizzle-orm';
import { bigint, index, integer, pgTable, smallint, text } from 'drizzle-orm/pg-core';
import { householdOwner } from '../context/tables';
import { id, instant, randomId } from '../platform/columns';

export const decoders = pgTable(
  'decoders',
  {
    id: randomId(),
    householdId: householdOwner(),
    /** The order in which decoders were added. */
    position: integer().notNull().generatedByDefaultAsIdentity(),
    name: text().notNull(),
    tuners: smallint().notNull(),
    /** Null once revoked. */
    credentialHash: id().unique('decoders_credential_hash_unique'),
    /** Null until the decoder first reports. */
    freeStorageMin: integer(),

    /** The decoder's newest connection, and the node that holds it. */
    connectionId: id(),
    nodeId: id(),
    /** When it last connected or disconnected. */
    lastSeenAt: instant(),

    /** Rises whenever what the decoder should record changes. */
    scheduleVersion: integer().notNull().default(1),
    /** The version that the decoder says it holds. */
    confirmedVersion: integer().notNull().default(0),
    replanAt: instant(),
  },
  (table) => [
    index().on(table.householdId),
    index()
      .on(table.replanAt)
      .where(sql`${table.replanAt} is not null`),
    index('decoders_unconfirmed_index')
      .on(table.nodeId)
      .where(sql`${table.scheduleVersion} <> ${table.confirmedVersion}`),
  ],
);

export type DecoderRow = typeof decoders.$inferSelect;

/** A `replanAt` that is due whatever the clock says. */
export const AT_ONCE = new Date(0);

/** For rows that go when their decoder is removed. */
export const decoderOwner = () =>
  id()
    .notNull()
    .references(() => decoders.id, { onDelete: 'cascade' });

/** The backends that hold decoder connections. One that is killed stops renewing its lease. */
export const linkNodes = pgTable('link_nodes', {
  id: id().primaryKey(),
  leasedUntil: instant().notNull(),
});

/** Commands to change channel. Each gets an outcome, at the latest when it expires. */
export const tunes = pgTable(
  'tunes',
  {
    id: id().primaryKey(),
    decoderId: id().notNull(),
    channelId: id().notNull(),
    /** It is held back until then. Null means at once. */
    dueAt: instant(),
    expiresAt: instant().notNull(),
    outcome: text({ enum: TUNE_OUTCOMES }),
    settledAt: instant(),
    /** The order in which commands were given. */
    position: bigint({ mode: 'number' }).notNull().generatedByDefaultAsIdentity(),
  },
  (table) => [
    index('tunes_pending_index')
      .on(table.expiresAt)
      .where(sql`${table.outcome} is null`),
  ],
);
