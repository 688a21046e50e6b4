import { toIso } from '@afterglow/core/time';
import { sql } from 'drizzle-orm';
import { changeHouseholds } from '../context/household-directory';
import { sharedNetworks } from '../context/network-claims';
import type { Source } from '../imports/source';
import { collectWarnings } from '../imports/warnings';
import { refuseProblems } from '../platform/csv';
import { onlyRow, type Database } from '../platform/database';
import type { Storage } from '../platform/storage';
import { readHouseholdFile, type AccountEntry, type HouseholdEntry } from './household-file';

const BATCH_SIZE = 20_000;

type Tally = { added: number; changed: number };

/** Gives each household exactly the networks of its entry. Unchanged rows are not written. */
export async function storeHouseholds(tx: Database, entries: HouseholdEntry[], now: number) {
  const { rows } = await tx.execute<Tally>(sql`
    with given as materialized (
      select entry.*, known.id is null as is_new, coalesce(known.id, gen_random_uuid()::text) as id,
        entry.equipment <> known.equipment as has_new_equipment
      from json_to_recordset(${JSON.stringify(entries)})
        as entry(reference text, networks cidr[], equipment text)
      left join households known using (reference)
    ), added as (
      insert into households (id, reference, equipment)
      select id, reference, coalesce(equipment, 'printed-logo') from given where is_new
      returning id
    ), claimed as (
      insert into household_networks as held (household_id, network)
      select distinct id, unnest(networks) from given
      on conflict (household_id, network) do update set released_at = null
        where held.released_at is not null
      returning household_id as id
    ), released as (
      update household_networks set released_at = ${toIso(now)} from given
      where household_id = given.id and not is_new and released_at is null
        and network <> all(given.networks)
      returning household_id as id
    ), changed as (
      update households
      set revision = default, equipment = coalesce(given.equipment, households.equipment)
      from given
      where households.id = given.id and not is_new
        and (has_new_equipment or given.id in (table claimed union all table released))
      returning given.id
    )
    select (select count(*) from added)::int as added,
      (select count(*) from changed)::int as changed`);
  return onlyRow(rows);
}

/** Adds accounts and corrects their emails. An account never moves to another household. */
export async function storeAccounts(tx: Database, entries: AccountEntry[]): Promise<Tally> {
  const { rows } = await tx.execute<Tally & { taken: string[] }>(sql`
    with given as materialized (
      select entry.*, households.id as household_id, known.household_id as known_household_id
      from json_to_recordset(${JSON.stringify(entries)})
        as entry(reference text, username text, email text)
      join households using (reference)
      left join users known using (username)
    ), added as (
      insert into users (id, household_id, username, email)
      select gen_random_uuid(), household_id, username, email from given
      where known_household_id is null
      returning id
    ), changed as (
      update users set email = given.email from given
      where users.username = given.username and users.email <> given.email
      returning id
    )
    select (select count(*) from added)::int as added,
      (select count(*) from changed)::int as changed,
      array(select username from given where known_household_id <> household_id) as taken`);
  const { taken, ...tally } = onlyRow(rows);
  refuseProblems(
    taken.map((name) => `The username ${JSON.stringify(name)} belongs to another household.`),
  );
  return tally;
}

async function inBatches<Entry>(entries: Entry[], store: (batch: Entry[]) => Promise<Tally>) {
  const total = { listed: entries.length, added: 0, changed: 0 };
  for (let start = 0; start < entries.length; start += BATCH_SIZE) {
    const { added, changed } = await store(entries.slice(start, start + BATCH_SIZE));
    total.added += added;
    total.changed += changed;
  }
  return total;
}

/** Stores the whole CSV file or nothing. Households and accounts that it leaves out are kept. */
export async function importHouseholds({ db, clock }: Storage, source: Source) {
  const { households, accounts } = await readHouseholdFile(source);
  const tallies = await changeHouseholds(db, async (tx) => {
    const stored = {
      households: await inBatches(households, (batch) => storeHouseholds(tx, batch, clock.now())),
      accounts: await inBatches(accounts, (batch) => storeAccounts(tx, batch)),
    };
    // Every node reads the new rows at once, before PostgreSQL would have counted them by itself.
    if (stored.households.added >= BATCH_SIZE)
      await tx.execute(sql`analyze households, household_networks, users`);
    return stored;
  });

  const [warned, warn] = collectWarnings();
  for (const shared of await sharedNetworks(db)) {
    warn(
      'Shared networks',
      `${shared.households} households overlap in ${shared.network}, and count as away there`,
    );
  }
  return { ...tallies, ...warned };
}
