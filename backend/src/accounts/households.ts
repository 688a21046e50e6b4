import { and, eq, ilike, inArray, or } from 'drizzle-orm';
import { networksOf } from '../context/network-claims';
import { households } from '../context/tables';
import type { Database } from '../platform/database';
import { Refusal } from '../platform/refusal';
import type { Storage } from '../platform/storage';
import { explainRecordings } from '../recordings/explanation';
import { isActiveAt } from './sign-ins';
import { signIns, users } from './tables';

export const MAX_FOUND = 50;

/** The spelling that an import gives references and usernames. */
const asStored = (typed: string) => typed.trim().normalize('NFKC');

/** By the operator's own reference, or by the id that the API and the logs use. */
export async function householdCalled(db: Database, name: string) {
  const [household] = await db
    .select()
    .from(households)
    .where(or(eq(households.reference, asStored(name)), eq(households.id, name)));
  if (household) return household;
  throw new Refusal('not_found', `There is no household "${name}". Try: households list TEXT`);
}

/** The first households whose reference, or an account's username or email, contains the text. */
export async function searchHouseholds(db: Database, text: string) {
  const pattern = `%${asStored(text).replace(/[\\%_]/g, '\\$&')}%`;
  const byAccount = db
    .select({ id: users.householdId })
    .from(users)
    .where(or(ilike(users.username, pattern), ilike(users.email, pattern)))
    .limit(100 * MAX_FOUND);
  const found = await db
    .select()
    .from(households)
    .where(or(ilike(households.reference, pattern), inArray(households.id, byAccount)))
    .orderBy(households.reference)
    .limit(MAX_FOUND);
  const ids = found.map(({ id }) => id);
  const accounts = await db.select().from(users).where(inArray(users.householdId, ids));
  return found.map(({ revision, ...household }) => ({
    ...household,
    usernames: accounts.flatMap((user) => (user.householdId === household.id ? user.username : [])),
  }));
}

export async function describeHousehold({ db, clock }: Storage, name: string) {
  const { revision, ...household } = await householdCalled(db, name);
  const members = await db
    .select({
      user: users,
      devices: db.$count(signIns, and(eq(signIns.userId, users.id), isActiveAt(clock.now()))),
    })
    .from(users)
    .where(eq(users.householdId, household.id))
    .orderBy(users.username);
  return {
    ...household,
    networks: await networksOf(db, household.id),
    accounts: members.map(({ user: { username, email, passwordHash, pinHash }, devices }) => ({
      username,
      email,
      activated: passwordHash !== null,
      hasPin: pinHash !== null,
      devices,
    })),
    decoders: await explainRecordings(db, household.id, clock.now()),
  };
}
