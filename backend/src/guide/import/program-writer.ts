import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { StoredAiring } from '@afterglow/core/guide/airing';
import type { Revision } from '@afterglow/core/guide/revision';
import { toIso } from '@afterglow/core/time';
import type pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import { memoize } from '../../imports/memoize';

const DELETES_PER_BATCH = 2000;
const BUFFERED_BYTES = 2 ** 21;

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

/**
 * Writes revisions while the next ones are made ready. One COPY runs until rows must be deleted,
 * so that PostgreSQL never waits for a command. Only `finish` frees the connection.
 */
export function createProgramWriter(transaction: pg.PoolClient) {
  const outdatedIds: string[] = [];
  const waiting: Buffer[] = [];
  let copy: PassThrough | undefined;
  let written = Promise.resolve();

  async function replace(ids: string[], blocks: PassThrough) {
    if (ids.length > 0) await transaction.query('delete from programs where id = any($1)', [ids]);
    await pipeline(blocks, transaction.query(copyFrom(COPY)));
  }

  function endCopy() {
    copy?.end();
    return written;
  }

  async function flush() {
    if (!copy || outdatedIds.length > 0) {
      await endCopy();
      copy = new PassThrough({ writableHighWaterMark: BUFFERED_BYTES });
      written = replace(outdatedIds.splice(0), copy);
      // A failure is thrown by whatever next waits for the COPY.
      written.catch(() => {});
    }
    for (const block of waiting.splice(0)) copy.write(block);
    if (copy.writableNeedDrain) await Promise.race([once(copy, 'drain'), written]);
  }

  return {
    async add(channelId: string, { added, changed, removed }: Revision) {
      for (const { id } of [...changed, ...removed]) outdatedIds.push(id);
      const lines = [...changed, ...added].map((program) => copyLine(channelId, program));
      if (lines.length > 0) waiting.push(Buffer.from([...lines, ''].join('\n')));
      const waitingBytes = waiting.reduce((sum, { length }) => sum + length, 0);
      const mayWait = outdatedIds.length < DELETES_PER_BATCH && waitingBytes < BUFFERED_BYTES / 2;
      if (outdatedIds.length === 0 || !mayWait) await flush();
    },
    async finish() {
      await flush();
      await endCopy();
    },
  };
}
