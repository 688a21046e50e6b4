import { and, desc, eq, sql } from 'drizzle-orm';
import type { Database } from '../../platform/database';
import { feeds, segmentRuns, type StoredRun } from '../tables';
import type { Lease } from './leases';

export const folderOf = ({ channelId, id }: Pick<StoredRun, 'channelId' | 'id'>) =>
  `live/${channelId}/${id}`;

export const keyOf = (run: StoredRun, sequence: number | 'init') =>
  `${folderOf(run)}/${sequence}.${sequence === 'init' ? 'mp4' : run.extension}`;

export const HAS_SEGMENTS = sql`durations_ms <> '{}'`;

export type WantedRuns = Pick<StoredRun, 'channelId' | 'track' | 'firstSequence'>;

/** For each track asked for, its runs from `firstSequence` on, in order. */
export async function storedRuns(db: Database, wanted: WantedRuns[]) {
  const { rows } = await db.execute<{ runs: StoredRun[] }>(sql`
    select (
      select coalesce(json_agg(run order by "firstSequence"), '[]') from (
        select id, channel_id as "channelId", track, first_sequence as "firstSequence",
          discontinuity, start, "end", durations_ms as "durationsMs", target_sec as "targetSec",
          init, extension, gap, cursor
        from ${segmentRuns}
        where channel_id = wanted->>'channelId' and track = wanted->>'track'
          and first_sequence >= (wanted->>'firstSequence')::bigint and ${HAS_SEGMENTS}
      ) run
    ) as runs
    from jsonb_array_elements(${JSON.stringify(wanted)}) with ordinality as list(wanted, place)
    order by place`);
  return rows.map(({ runs }) => runs);
}

export async function newestRun(db: Database, channelId: string, track: string) {
  const [run] = await db
    .select()
    .from(segmentRuns)
    .where(and(eq(segmentRuns.channelId, channelId), eq(segmentRuns.track, track), HAS_SEGMENTS))
    .orderBy(desc(segmentRuns.firstSequence))
    .limit(1);
  return run;
}

/**
 * Stores runs that are new or have grown. The lock keeps a channel from changing hands meanwhile.
 * Under a lost lease a run gains no segment, but is still noted so that its files get pruned.
 */
export async function saveRuns(db: Database, runs: (StoredRun & Lease)[]) {
  await db.execute(sql`
    with given as (
      select * from json_to_recordset(${JSON.stringify(runs)}::json) as run(
        id text, "channelId" text, term int, track text, "firstSequence" bigint,
        discontinuity bigint, start bigint, "end" bigint, "durationsMs" int[], "targetSec" int,
        init text, extension text, gap boolean, cursor jsonb)
    ), held as materialized (
      select channel_id, term from ${feeds}
      where channel_id in (select "channelId" from given)
      order by channel_id for share
    )
    insert into ${segmentRuns} (id, channel_id, track, first_sequence, discontinuity, start, "end",
      target_sec, init, extension, gap, cursor, durations_ms)
    select id, "channelId", track, "firstSequence", discontinuity, start, "end",
      "targetSec", init, extension, gap, cursor,
      case when held.term = given.term then "durationsMs" else '{}' end
    from given left join held on held.channel_id = given."channelId"
    on conflict (id) do update
      set "end" = excluded."end", durations_ms = excluded.durations_ms, cursor = excluded.cursor
      where cardinality(excluded.durations_ms) > cardinality(${segmentRuns.durationsMs})`);
}

export type FeedFacts = Pick<typeof feeds.$inferSelect, 'master' | 'tracks' | 'fault'>;

export async function describeFeed(
  db: Database,
  { channelId, term }: Lease,
  facts: Partial<FeedFacts>,
) {
  await db
    .update(feeds)
    .set(facts)
    .where(and(eq(feeds.channelId, channelId), eq(feeds.term, term)));
}

export async function factsOfFeed(db: Database, channelId: string) {
  const [facts] = await db
    .select({ master: feeds.master, tracks: feeds.tracks, fault: feeds.fault })
    .from(feeds)
    .where(eq(feeds.channelId, channelId));
  return facts;
}
