import { EQUIPMENT_GENERATIONS } from '@afterglow/core/context/contract';
import { bigserial, boolean, cidr, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { id, instant, randomId } from '../platform/columns';

export const households = pgTable('households', {
  id: randomId(),
  /** The operator's own name or customer number for the household. */
  reference: id().notNull().unique(),
  equipment: text({ enum: EQUIPMENT_GENERATIONS }).notNull().default('printed-logo'),
  suspended: boolean().notNull().default(false),
  /** Drawn anew whenever the household or its networks change, so nodes read only the changes. */
  revision: bigserial({ mode: 'number' }).unique(),
});

export const householdOwner = () =>
  id()
    .notNull()
    .references(() => households.id);

export const householdNetworks = pgTable(
  'household_networks',
  {
    householdId: householdOwner(),
    network: cidr().notNull(),
    /** A network that was taken away stays for a while, so that every node learns of it. */
    releasedAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.householdId, table.network] })],
);
