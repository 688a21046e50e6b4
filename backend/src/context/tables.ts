import { EQUIPMENT_GENERATIONS } from '@afterglow/core/context/contract';
import { boolean, cidr, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { id, randomId } from '../platform/columns';

export const households = pgTable('households', {
  id: randomId(),
  /** The operator's own name or customer number for the household. */
  reference: text().notNull().unique(),
  equipment: text({ enum: EQUIPMENT_GENERATIONS }).notNull().default('printed-logo'),
  suspended: boolean().notNull().default(false),
});

export const householdOwner = () =>
  id()
    .notNull()
    .references(() => households.id);

export const householdNetworks = pgTable(
  'household_networks',
  { householdId: householdOwner(), network: cidr().notNull() },
  (table) => [primaryKey({ columns: [table.householdId, table.network] })],
);
