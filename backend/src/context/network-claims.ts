import { DAY } from '@afterglow/core/time';
import { eq, lt, sql } from 'drizzle-orm';
import type { Database } from '../platform/database';
import { Refusal } from '../platform/refusal';
import { parseAddress } from './networks';
import { householdNetworks, households } from './tables';

const KEEP_RELEASED_MS = 30 * DAY;

/** Which household an address is the home of, and the claims that decide it. */
export async function locateAddress(db: Database, typed: string) {
  const address = parseAddress(typed.trim())?.toString();
  if (!address) throw new Refusal('invalid_request', `"${typed}" is not an IP address`);

  const claims = await db
    .select({
      household: households.reference,
      suspended: households.suspended,
      network: householdNetworks.network,
      releasedAt: householdNetworks.releasedAt,
    })
    .from(householdNetworks)
    .innerJoin(households, eq(households.id, householdNetworks.householdId))
    .where(sql`${householdNetworks.network} >>= ${address}::inet`)
    .orderBy(households.reference);

  const [first, ...others] = claims.filter(({ releasedAt }) => releasedAt === null);
  const located = (verdict: 'home' | 'unknown' | 'shared' | 'suspended', household?: string) => ({
    address,
    verdict,
    household: household ?? null,
    claims,
  });
  if (!first) return located('unknown');
  if (others.some(({ household }) => household !== first.household)) return located('shared');
  return located(first.suspended ? 'suspended' : 'home', first.household);
}

/** A household's networks, each with the number of other households that overlap it. */
export async function networksOf(db: Database, householdId: string) {
  const { rows } = await db.execute<{ network: string; sharedWith: number }>(sql`
    select own.network, count(distinct other.household_id)::int as "sharedWith"
    from household_networks own
    left join household_networks other on other.network && own.network
      and other.household_id <> own.household_id and other.released_at is null
    where own.household_id = ${householdId} and own.released_at is null
    group by own.network order by own.network`);
  return rows;
}

/** Every network in which more than one household has addresses. */
export async function sharedNetworks(db: Database) {
  // Networks sort before those inside them, so the highest address so far names the outermost.
  const { rows } = await db.execute<{ network: string; households: number }>(sql`
    select min(network)::cidr as network, count(distinct household_id)::int as households
    from (
      select network, household_id,
        max(set_masklen(broadcast(network), -1)) over (order by network) as last_address
      from household_networks where released_at is null
    ) held
    group by last_address having min(household_id) <> max(household_id) order by last_address`);
  return rows;
}

export async function pruneReleasedNetworks(db: Database, now: number) {
  await db
    .delete(householdNetworks)
    .where(lt(householdNetworks.releasedAt, new Date(now - KEEP_RELEASED_MS)));
}
