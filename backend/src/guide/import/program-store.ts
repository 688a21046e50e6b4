import { pipeline } from 'node:stream/promises';
import type { StoredAiring } from '@afterglow/core/guide/airing';
import type { Revision } from '@afterglow/core/guide/revision';
import { toIso } from '@afterglow/core/time';
import type pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import { memoize } from '../../imports/memoize';

/** PostgreSQL idles between batches, until we next look at the connection. */
const BATCH_ROWS = 5000;

/** A guide's texts have no control characters, which leaves only the backslash to escape. */
const cell = (value: string | number | null) =>
  typeof value === 'string' && value.includes('\\')
    ? value.replaceAll('\\', '\\\\')
    : (value ?? '\\N');

const timeCell = memoize(toIso);

const COPY = `copy programs (id, channel_id, start, "end", title, folded_title, synopsis, episode_title,
  season, episode, category, content_id, series_id, episode_key, restart_blocked) from stdin`;

const copyLine = (channelId: string, program: StoredAiring) =>
  [
    program.id,
    channelId,
    timeCell(program.start),
    timeCell(program.end),
    cell(program.title),
    program.foldedTitle,
    cell(program.synopsis),
    cell(program.episodeTitle),
    cell(program.season),
    cell(program.episode),
    cell(program.category),
    cell(program.contentId),
    cell(program.seriesId),
    cell(program.episodeKey),
    program.restartBlocked,
  ].join('\t');

/** In order of start. One JSON value is read much faster than as many rows and columns. */
export async function storedOn(pool: pg.Pool, channelId: string): Promise<StoredAiring[]> {
  const { rows } = await pool.query<{ airings: StoredAiring[] | null }>(
    `select json_agg(airing) as airings from (
       select id, title, folded_title as "foldedTitle",
         (date_part('epoch', start) * 1000)::bigint as start,
         (date_part('epoch', "end") * 1000)::bigint as "end",
         synopsis, episode_title as "episodeTitle", season, episode, category,
         content_id as "contentId", series_id as "seriesId", episode_key as "episodeKey",
         restart_blocked as "restartBlocked"
       from programs where channel_id = $1 order by programs."end") airing`,
    [channelId],
  );
  return rows[0]?.airings ?? [];
}

/** Writes revisions in batches, one of which PostgreSQL works on while the next is made ready. */
export function createProgramWriter(transaction: pg.PoolClient) {
  const outdatedIds: string[] = [];
  const blocks: Buffer[] = [];
  let waitingRows = 0;
  let writing = Promise.resolve();

  async function write(ids: string[], rows: Buffer[]) {
    if (ids.length > 0) await transaction.query('delete from programs where id = any($1)', [ids]);
    if (rows.length > 0) await pipeline([Buffer.concat(rows)], transaction.query(copyFrom(COPY)));
  }

  async function startBatch() {
    await writing;
    waitingRows = 0;
    writing = write(outdatedIds.splice(0), blocks.splice(0));
    // A failure is thrown when the next batch, or `finish`, waits for this one.
    writing.catch(() => {});
  }

  return {
    async add(channelId: string, { added, changed, removed }: Revision) {
      for (const { id } of [...changed, ...removed]) outdatedIds.push(id);
      const lines = [...changed, ...added].map((program) => copyLine(channelId, program));
      if (lines.length > 0) blocks.push(Buffer.from([...lines, ''].join('\n')));
      waitingRows += lines.length + removed.length;
      if (waitingRows >= BATCH_ROWS) await startBatch();
    },
    async finish() {
      await startBatch();
      await writing;
    },
  };
}
