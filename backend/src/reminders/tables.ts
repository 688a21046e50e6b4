import { DROP_REASONS } from '@afterglow/core/reminders/contract';
import { sql } from 'drizzle-orm';
import { bigint, index, pgTable, text } from 'drizzle-orm/pg-core';
import { decoderOwner } from '../decoders/tables';
import { id, instant, randomId } from '../platform/columns';

export const autoSwitches = pgTable(
  'auto_switches',
  {
    id: randomId(),
    decoderId: decoderOwner(),
    programId: id().notNull(),
    channelId: id().notNull(),
    title: text().notNull(),
    start: instant().notNull(),
    /** The program's start, or the time of the request if it was already on. */
    fireAt: instant().notNull(),
    /** Once it is `sent`, the tune command with the same id tells how it went. */
    stage: text({ enum: ['waiting', 'sent', 'dropped'] })
      .notNull()
      .default('waiting'),
    reason: text({ enum: DROP_REASONS }),
    /** The order in which switches were asked for. */
    position: bigint({ mode: 'number' }).notNull().generatedByDefaultAsIdentity(),
  },
  (table) => [
    index().on(table.decoderId),
    index('auto_switches_waiting_index')
      .on(table.fireAt)
      .where(sql`${table.stage} = 'waiting'`),
  ],
);

export const isWaiting = sql`${autoSwitches.stage} = 'waiting'`;
