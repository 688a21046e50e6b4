import type { Equipment } from '@afterglow/core/context/contract';
import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { announce } from '../platform/announcements';
import { takeTurn, type Database } from '../platform/database';
import { createNetworkIndex } from './network-index';

export const HOUSEHOLDS_CHANGED = 'households';

// Small enough that streams are served between the batches of a large import.
const BATCH_SIZE = 2000;

type Change = {
  id: string;
  revision: string;
  equipment: Equipment;
  suspended: boolean;
  networks: Record<string, boolean> | null;
};

/**
 * Every write to households or their networks goes through here, and sets `revision` to its
 * default. Writers take turns, so revisions commit in order and a reader never skips one.
 */
export function changeHouseholds<Result>(db: Database, write: (tx: Database) => Promise<Result>) {
  return db.transaction(async (tx) => {
    await takeTurn(tx, 'households');
    await announce(tx, HOUSEHOLDS_CHANGED);
    return write(tx);
  });
}

async function changesAfter(db: Database, revision: string) {
  const { rows } = await db.execute<Change>(sql`
    select id, revision, equipment, suspended,
      (select json_object_agg(network, released_at is null)
       from household_networks where household_id = households.id) as networks
    from households where revision > ${revision} order by revision limit ${BATCH_SIZE}`);
  return rows;
}

/** What a node remembers of every household: its networks, and whatever is unusual about it. */
export function createHouseholdDirectory(db: Database) {
  const index = createNetworkIndex();
  const suspended = new Set<string>();
  const onOtherEquipment = new Set<string>();
  // A viewer calls from the same address every second, so it is looked up only once.
  const located = new LRUCache<string, { householdId: string | null }>({ max: 20_000 });
  let revision = '0';

  function householdAt(address: string) {
    let place = located.get(address);
    if (!place) located.set(address, (place = { householdId: index.householdAt(address) }));
    return place.householdId;
  }

  function apply(change: Change) {
    suspended[change.suspended ? 'add' : 'delete'](change.id);
    onOtherEquipment[change.equipment === 'silver-button' ? 'add' : 'delete'](change.id);
    for (const [network, held] of Object.entries(change.networks ?? {})) {
      index[held ? 'claim' : 'release'](network, change.id);
    }
    revision = change.revision;
  }

  return {
    householdAt,
    isSuspended: (id: string) => suspended.has(id),
    equipmentOf: (id: string): Equipment =>
      onOtherEquipment.has(id) ? 'silver-button' : 'printed-logo',

    /** Calls must not overlap. */
    async catchUp() {
      let changes;
      do {
        changes = await changesAfter(db, revision);
        changes.forEach(apply);
        if (changes.length > 0) located.clear();
      } while (changes.length === BATCH_SIZE);
    },
  };
}
