import { hash } from '@node-rs/argon2';
import { eq, getTableColumns, type SQL } from 'drizzle-orm';
import { households } from '../context/tables';
import type { Database } from '../platform/database';
import { users } from './tables';

export type User = typeof users.$inferSelect & { householdReference: string; suspended: boolean };

async function findUser(db: Database, which: SQL): Promise<User | undefined> {
  const [user] = await db
    .select({
      ...getTableColumns(users),
      householdReference: households.reference,
      suspended: households.suspended,
    })
    .from(users)
    .innerJoin(households, eq(households.id, users.householdId))
    .where(which);
  return user;
}

export const userWithId = (db: Database, id: string) => findUser(db, eq(users.id, id));

export const userNamed = (db: Database, username: string) =>
  findUser(db, eq(users.username, username));

/** Hashes with the library's default: Argon2id, 19 MiB, two passes. */
export async function storeSecrets(
  db: Database,
  userId: string,
  { password, pin }: { password?: string; pin?: string },
) {
  const [passwordHash, pinHash] = await Promise.all([password && hash(password), pin && hash(pin)]);
  await db.update(users).set({ passwordHash, pinHash }).where(eq(users.id, userId));
}
