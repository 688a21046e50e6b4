import { Username } from '@afterglow/core/accounts/contract';
import { and, eq, inArray, isNull, ne, sql } from 'drizzle-orm';
import { z } from 'zod';
import { changeHouseholds } from '../context/household-directory';
import { networksOf } from '../context/network-claims';
import { Network, NetworkList } from '../context/networks';
import { householdNetworks, households } from '../context/tables';
import type { Database } from '../platform/database';
import { orNotFound, parseOrRefuse } from '../platform/refusal';
import type { Storage } from '../platform/storage';
import { endSignIns } from './ended-sign-ins';
import { Email, EquipmentName } from './household-file';
import { householdCalled } from './households';
import { storeAccounts, storeHouseholds } from './import-households';
import { signIns, users } from './tables';
import { userNamed } from './users';

const NEW_REVISION = { revision: sql`default` };

const HouseholdEdit = z
  .object({ networks: NetworkList.optional(), equipment: EquipmentName.optional() })
  .refine((edit) => edit.networks ?? edit.equipment, 'Give --networks or --equipment');

const heldNetworks = async (db: Database, householdId: string) =>
  (await networksOf(db, householdId)).map(({ network }) => network);

export function editHousehold({ db, clock }: Storage, name: string, typed: unknown) {
  return changeHouseholds(db, async (tx) => {
    const edit = parseOrRefuse(HouseholdEdit, typed);
    const { id, reference } = await householdCalled(tx, name);
    const networks = edit.networks ?? (await heldNetworks(tx, id));
    await storeHouseholds(tx, [{ ...edit, reference, networks }], clock.now());
  });
}

/** Gives a network to one household, and ends every other's claim on it or on a part of it. */
export function assignNetwork({ db, clock }: Storage, name: string, typed: string) {
  return changeHouseholds(db, async (tx) => {
    const network = parseOrRefuse(Network, typed);
    const { id, reference } = await householdCalled(tx, name);
    const released = await tx
      .update(householdNetworks)
      .set({ releasedAt: new Date(clock.now()) })
      .where(
        and(
          sql`${householdNetworks.network} <<= ${network}`,
          ne(householdNetworks.householdId, id),
          isNull(householdNetworks.releasedAt),
        ),
      )
      .returning();
    const formerHolders = released.map(({ householdId }) => householdId);
    await tx.update(households).set(NEW_REVISION).where(inArray(households.id, formerHolders));
    const networks = [...(await heldNetworks(tx, id)), network];
    await storeHouseholds(tx, [{ reference, networks }], clock.now());
  });
}

/** Sign-ins are kept, so that everything works again as soon as the household is resumed. */
export function setSuspended({ db }: Storage, name: string, suspended: boolean) {
  return changeHouseholds(db, async (tx) => {
    const { id } = await householdCalled(tx, name);
    await tx
      .update(households)
      .set({ suspended, ...NEW_REVISION })
      .where(eq(households.id, id));
  });
}

export function setAccount({ db }: Storage, name: string, typed: unknown) {
  return changeHouseholds(db, async (tx) => {
    const account = parseOrRefuse(z.object({ username: Username, email: Email }), typed);
    const { reference } = await householdCalled(tx, name);
    await storeAccounts(tx, [{ reference, ...account }]);
  });
}

export function removeAccount({ db, clock }: Storage, name: string, username: string) {
  return db.transaction(async (tx) => {
    const household = await householdCalled(tx, name);
    const named = await userNamed(tx, parseOrRefuse(Username, username));
    const { id } = orNotFound(named?.householdId === household.id ? named : null, 'account there');
    // The lock keeps a sign-in from starting between the next two statements.
    await tx.select().from(users).where(eq(users.id, id)).for('update');
    await endSignIns(tx, eq(signIns.userId, id), clock.now());
    await tx.delete(users).where(eq(users.id, id));
  });
}

export async function signOutHousehold({ db, clock }: Storage, name: string) {
  const { id } = await householdCalled(db, name);
  const members = db.select({ id: users.id }).from(users).where(eq(users.householdId, id));
  await endSignIns(db, inArray(signIns.userId, members), clock.now());
}
