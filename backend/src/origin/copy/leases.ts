import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { channels } from '../../channels/tables';
import type { Database } from '../../platform/database';
import { feeds } from '../tables';

/** The right to write a channel's index, until another node starts a later term. */
export interface Lease {
  channelId: string;
  term: number;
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
