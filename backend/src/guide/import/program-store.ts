import { pipeline } from 'node:stream/promises';
import type { StoredAiring } from '@afterglow/core/guide/airing';
import type { Revision } from '@afterglow/core/guide/revision';
import { toIso } from '@afterglow/core/time';
import type pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import { memoize } from '../../imports/memoize';

const BATCH_ROWS = 2000;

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

/** In order of start. Plain SQL, since mapping every row through the ORM would double the time. */
export async function storedOn(pool: pg.Pool, channelId: string): Promise<StoredAiring[]> {
  const { rows } = await pool.query<StoredAiring>(
    `select id, title, folded_title as "foldedTitle", synopsis, episode_title as "episodeTitle",
       round(date_part('epoch', start) * 1000) as start,
       round(date_part('epoch', "end") * 1000) as "end",
       season, episode, category, content_id as "contentId", series_id as "seriesId",
       episode_key as "episodeKey", restart_blocked as "restartBlocked"
     from programs where channel_id = $1 order by programs."end"`,
    [channelId],
  );
  return rows;
}

/** Writes revisions in batches, one of which PostgreSQL works on while the next is made ready. */
export function createProgramWriter(transaction: pg.PoolClient) {
  const outdatedIds: string[] = [];
  const lines: string[] = [];
  let writing = Promise.resolve();

  async function write(ids: string[], rows: string) {
    await Promise.all([
      ids.length > 0 && transaction.query('delete from programs where id = any($1)', [ids]),
      rows && pipeline([rows], transaction.query(copyFrom(COPY))),
    ]);
  }

  async function startBatch() {
    await writing;
    writing = write(outdatedIds.splice(0), lines.splice(0).join('\n'));
    // A failure is thrown when the next batch, or `finish`, waits for this one.
    writing.catch(() => {});
  }

  return {
    async add(channelId: string, { added, changed, removed }: Revision) {
      for (const { id } of [...changed, ...removed]) outdatedIds.push(id);
      for (const program of [...changed, ...added]) lines.push(copyLine(channelId, program));
      if (lines.length + outdatedIds.length >= BATCH_ROWS) await startBatch();
    },
    async finish() {
      await startBatch();
      await writing;
    },
  };
}
