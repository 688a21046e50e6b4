import { integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../platform/columns';

/** How each recent import went: it has either a report or a failure. */
export const imports = pgTable('imports', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  kind: text({ enum: ['lineup', 'guide'] }).notNull(),
  source: text().notNull(),
  finishedAt: instant().notNull(),
  report: jsonb().$type<object>(),
  failure: text(),
});

export type ImportRow = typeof imports.$inferSelect;
