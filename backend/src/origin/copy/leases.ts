import { SECOND } from '@afterglow/core/time';
import { and, eq, gte, inArray, isNull, lt, ne, or, sql } from 'drizzle-orm';
import { channels } from '../../channels/tables';
import type { Database } from '../../platform/database';
import { feeds, originNodes } from '../tables';

/** The right to write a channel's index, until another node starts a later term. */
export interface Lease {
  channelId: string;
  term: number;
}

export const SILENCE_LIMIT_MS = 5 * SECOND;

// Whether a node lives is judged by the database's clock, the only one that all nodes share.
const NOW = sql`now()`;
const PRESUMED_DEAD = sql`now() - ${SILENCE_LIMIT_MS} * interval '1 millisecond'`;
const OVERDUE = sql`now() - interval '1.5 seconds'`;

/** Each connection that a node checks in through keeps this lock until it closes. */
const NODE_LOCK = sql`hashtextextended(${originNodes.id}, 0)`;

export async function checkIn(db: Database, nodeId: string) {
  await db
    .insert(originNodes)
    .values({ id: nodeId, seenAt: NOW })
    .onConflictDoUpdate({ target: originNodes.id, set: { seenAt: NOW } })
    .returning({ locked: sql`pg_try_advisory_lock_shared(${NODE_LOCK})` });
}

/**
 * Frees the channels of nodes that have stopped checking in. One whose connections have closed
 * is not waited for, so its channels move before the players' buffers run out.
 */
export async function dismissSilentNodes(db: Database, ownId: string) {
  const { id, seenAt } = originNodes;
  const hasDied = and(lt(seenAt, OVERDUE), sql`pg_try_advisory_xact_lock(${NODE_LOCK})`);
  await db.delete(originNodes).where(and(ne(id, ownId), or(hasDied, lt(seenAt, PRESUMED_DEAD))));
}

export const countNodes = (db: Database) => db.$count(originNodes);

export const countLivingNodes = (db: Database) =>
  db.$count(originNodes, gte(originNodes.seenAt, PRESUMED_DEAD));

/** Frees all of the node's channels at once. */
export async function checkOut(db: Database, nodeId: string) {
  await db.delete(originNodes).where(eq(originNodes.id, nodeId));
}

const LEASE = { channelId: feeds.channelId, term: feeds.term };

export const leasesOf = (db: Database, nodeId: string): Promise<Lease[]> =>
  db.select(LEASE).from(feeds).where(eq(feeds.nodeId, nodeId));

/** Takes up to `count` copied channels that no node has. */
export async function claimLeases(db: Database, nodeId: string, count: number): Promise<Lease[]> {
  const copied = db.select({ id: channels.id }).from(channels).where(eq(channels.feedMode, 'copy'));
  await db.execute(sql`
    insert into ${feeds} (channel_id) ${copied} except select channel_id from ${feeds}
    order by 1 on conflict do nothing`);
  const free = db.$with('free').as(
    db
      .select({ channelId: feeds.channelId })
      .from(feeds)
      .where(and(isNull(feeds.nodeId), inArray(feeds.channelId, copied)))
      .limit(count)
      .for('update', { skipLocked: true }),
  );
  return db
    .with(free)
    .update(feeds)
    .set({ nodeId, term: sql`${feeds.term} + 1` })
    .where(inArray(feeds.channelId, db.select().from(free)))
    .returning(LEASE);
}

export async function releaseLease(db: Database, { channelId, term }: Lease) {
  await db
    .update(feeds)
    .set({ nodeId: null })
    .where(and(eq(feeds.channelId, channelId), eq(feeds.term, term)));
}
