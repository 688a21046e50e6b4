import { randomUUID } from 'node:crypto';
import { SECOND } from '@afterglow/core/time';
import { and, eq, inArray, lt, or, sql, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../platform/bulk';
import type { Database } from '../platform/database';
import { startLoop } from '../platform/loop';
import type { Storage } from '../platform/storage';
import { hashCredential } from './credentials';
import { decoders, linkNodes } from './tables';

/** One connection of one decoder. */
export interface Presence {
  id: string;
  decoderId: string;
}

// A lease is about processes and not about broadcasts, so it runs on the database's own time.
export const isOnline = sql<boolean>`coalesce(
  ${decoders.nodeId} in (select id from ${linkNodes} where leased_until > now()), false)`;

/** Keeps this node's decoders online for as long as the node lives. */
export async function leaseNode({ db, log }: Storage) {
  const id = randomUUID();
  const leasedUntil = sql`now() + interval '8 seconds'`;
  async function renew() {
    await db
      .insert(linkNodes)
      .values({ id, leasedUntil })
      .onConflictDoUpdate({ target: linkNodes.id, set: { leasedUntil } });
  }

  await renew();
  const renewals = startLoop(log, 'decoder link lease', 2 * SECOND, renew);
  return {
    id,
    async release() {
      await renewals.stop();
      await db
        .delete(linkNodes)
        .where(or(eq(linkNodes.id, id), lt(linkNodes.leasedUntil, sql`now()`)))
        .catch((err: unknown) => log.warn({ err }, 'the decoder link lease is left to run out'));
    },
  };
}

/** Whoever waits for several decoders takes them in id order, so that no two can deadlock. */
export const lockedInOrder = (db: Database, which: SQL | undefined) =>
  inArray(
    decoders.id,
    db
      .select({ id: decoders.id })
      .from(decoders)
      .where(which)
      .orderBy(decoders.id)
      .for('no key update'),
  );

/** Gives each known credential a new connection, which becomes its decoder's only one. */
export async function markConnected({ db, clock }: Storage, nodeId: string, credentials: string[]) {
  const { credentialHash } = decoders;
  const byHash = new Map(credentials.map((credential) => [hashCredential(credential), credential]));
  const rows = await db
    .update(decoders)
    .set({ connectionId: sql`gen_random_uuid()`, nodeId, lastSeenAt: new Date(clock.now()) })
    .where(lockedInOrder(db, isAnyOf(credentialHash, [...byHash.keys()])))
    .returning({
      hash: sql<string>`${credentialHash}`,
      id: sql<string>`${decoders.connectionId}`,
      decoderId: decoders.id,
    });
  return new Map<string, Presence>(
    rows.map(({ hash, ...presence }) => [byHash.get(hash) ?? '', presence]),
  );
}

const heldBy = (connections: Presence[]) =>
  and(
    isAnyOf(
      decoders.id,
      connections.map(({ decoderId }) => decoderId),
    ),
    isAnyOf(
      decoders.connectionId,
      connections.map(({ id }) => id),
    ),
  );

export async function markDisconnected({ db, clock }: Storage, connections: Presence[]) {
  await db
    .update(decoders)
    .set({ connectionId: null, nodeId: null, lastSeenAt: new Date(clock.now()) })
    .where(lockedInOrder(db, heldBy(connections)));
}

/** Those whose decoder has since been revoked, removed or connected anew. */
export async function findDismissed<Held extends Presence>(db: Database, connections: Held[]) {
  const rows = await db
    .select({ id: decoders.connectionId })
    .from(decoders)
    .where(heldBy(connections));
  const current = new Set(rows.map(({ id }) => id));
  return connections.filter(({ id }) => !current.has(id));
}
