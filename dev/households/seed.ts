import { importHouseholds } from '@afterglow/backend/accounts/import-households';
import { storeSecrets, userNamed } from '@afterglow/backend/accounts/users';
import { orNotFound } from '@afterglow/backend/platform/refusal';
import type { Storage } from '@afterglow/backend/platform/storage';
import logins from '../accounts.json' with { type: 'json' };
import { ADDRESSES } from '../backend/conditions';
import { NEWCOMER } from './newcomer';

const [home = '', other = '', otherEquipment = ''] = logins.map(({ username }) => username);

const HOUSEHOLDS = `household,networks,username,email,equipment
100231,${ADDRESSES.home} 2001:db8:aa:bb00::/56,${home},${home}@example.com,printed-logo
100231,,${NEWCOMER},${NEWCOMER}@example.com,
100874,203.0.113.8,${other},${other}@example.com,printed-logo
100419,203.0.113.9,${otherEquipment},${otherEquipment}@example.com,silver-button`;

const seededUser = async ({ db }: Storage, username: string) =>
  orNotFound(await userNamed(db, username), 'account');

/** The households of the three test logins, once they are seeded. */
export async function devHouseholdIds(storage: Storage) {
  const idOf = async (username: string) => (await seededUser(storage, username)).householdId;
  return {
    home: await idOf(home),
    other: await idOf(other),
    otherEquipment: await idOf(otherEquipment),
  };
}

/** A password or PIN that was changed in the app stays changed. */
export async function seedHouseholds(storage: Storage) {
  await importHouseholds(storage, Buffer.from(HOUSEHOLDS));
  await Promise.all(
    logins.map(async ({ username, ...secrets }) => {
      const user = await seededUser(storage, username);
      if (!user.passwordHash) await storeSecrets(storage.db, user.id, secrets);
    }),
  );
  return devHouseholdIds(storage);
}
