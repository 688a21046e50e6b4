import { pgTable } from 'drizzle-orm/pg-core';
import { id, instant } from './columns';

/** The backends that are running, and so may copy feeds and hold decoders. */
export const nodes = pgTable('nodes', {
  id: id().primaryKey(),
  seenAt: instant().notNull(),
});
