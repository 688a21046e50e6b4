import { HOUR, SECOND } from '@afterglow/core/time';
import { inArray, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { z } from 'zod';
import { channels } from '../../channels/tables';
import type { Database } from '../../platform/database';
import { defineJob } from '../../platform/jobs';
import type { Storage } from '../../platform/storage';
import { feeds, segmentRuns } from '../tables';
import { GRACE_MS, MIN_LISTED_SEGMENTS } from '../timeline/window';
import { folderOf } from './archive';
import { CLOCK_SET_BACK_MS } from './placement';

const BATCH = 5000;

export const pruning = defineJob({
  name: 'prune_archive',
  payload: z.unknown(),
  schedule: '* * * * *',
});

/** Runs outside their channel's hours, except the few that keep a copied track's playlist alive. */
async function expiredRuns(db: Database, now: number) {
  const { rows } = await db.execute<{ id: string; channelId: string }>(sql`
    select run.id, run.channel_id as "channelId"
    from ${segmentRuns} run
    left join ${channels} channel on channel.id = run.channel_id
    left join ${feeds} feed on feed.channel_id = run.channel_id
    where (
      run."end" < ${now - GRACE_MS}::bigint - coalesce(channel.timeshift_hours, 0) * ${HOUR}::bigint
      or run.start > ${now + CLOCK_SET_BACK_MS}
    ) and (
      (channel.feed_mode = 'copy' and run.track = any(feed.tracks)) is not true
      or exists (
        select from ${segmentRuns} later
        where later.channel_id = run.channel_id and later.track = run.track
          and later.start <= ${now + CLOCK_SET_BACK_MS}
          and later.first_sequence > run.first_sequence + cardinality(run.durations_ms)
            + ${MIN_LISTED_SEGMENTS} + ${GRACE_MS / SECOND} / run.target_sec)
    )
    order by run."end" limit ${BATCH}`);
  return rows;
}

/** Removes media before its rows, so that an interruption leaves no file that nothing points to. */
export async function pruneArchive({ db, media, clock }: Storage) {
  for (;;) {
    const expired = await expiredRuns(db, clock.now());
    if (expired.length === 0) return;
    await pLimit(4).map(expired, (run) => media.removeFolder(folderOf(run)));
    const ids = expired.map(({ id }) => id);
    await db.delete(segmentRuns).where(inArray(segmentRuns.id, ids));
    if (expired.length < BATCH) return;
  }
}
