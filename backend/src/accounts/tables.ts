import { index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { householdOwner } from '../context/tables';
import { id, instant, randomId } from '../platform/columns';

export const users = pgTable(
  'users',
  {
    id: randomId(),
    householdId: householdOwner(),
    username: id().notNull().unique(),
    email: text().notNull(),
    /** Null until the account is activated. */
    passwordHash: text(),
    pinHash: text(),
  },
  (table) => [index('users_by_household').on(table.householdId)],
);

/** One device's sign-in. Its refresh tokens are numbered, and none is stored. */
export const signIns = pgTable(
  'sign_ins',
  {
    id: randomId(),
    /** Null once the account is removed: the row stays to tell every node that it has ended. */
    userId: id().references(() => users.id, { onDelete: 'set null' }),
    issuedSerial: integer().notNull().default(1),
    /** The token that the newest one was traded for. */
    tradedSerial: integer(),
    refreshedAt: instant().notNull(),
    endedAt: instant(),
  },
  (table) => [
    index('sign_ins_by_user').on(table.userId),
    index('sign_ins_by_end').on(table.endedAt),
  ],
);

export const CODE_PURPOSES = ['password', 'pin'] as const;
export type CodePurpose = (typeof CODE_PURPOSES)[number];

export const mailedCodes = pgTable(
  'mailed_codes',
  {
    userId: id()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    purpose: text({ enum: CODE_PURPOSES }).notNull(),
    digest: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.purpose] })],
);

export const attempts = pgTable('attempts', {
  /** A digest of what is tried and by whom, since people type passwords as usernames. */
  key: id().primaryKey(),
  count: integer().notNull(),
  since: instant().notNull(),
});
