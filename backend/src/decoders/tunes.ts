import { setTimeout as sleep } from 'node:timers/promises';
import type { TuneOutcome } from '@afterglow/core/decoders/protocol';
import { eq, sql } from 'drizzle-orm';
import { announce } from '../platform/announcements';
import { rowsOf } from '../platform/bulk';
import type { Database } from '../platform/database';
import { tunes } from './tables';

export const TUNES_WAITING = 'tunes';

const POLL_MS = 25;

export type TuneCommand = Pick<
  typeof tunes.$inferInsert,
  'id' | 'decoderId' | 'channelId' | 'dueAt' | 'expiresAt'
>;

/**
 * Has each decoder change channel once the surrounding transaction commits, whichever node holds
 * its socket, or when it connects before `expiresAt`. An id is only ever carried out once.
 * The outcome appears in the `tunes` row of that id.
 */
export async function sendTunes(db: Database, commands: TuneCommand[]) {
  if (commands.length === 0) return;
  const { id, decoderId, channelId, dueAt, expiresAt } = tunes;
  const rows = commands.map((command) => ({ dueAt: null, ...command }));
  await db.execute(sql`
    insert into ${tunes} (id, decoder_id, channel_id, due_at, expires_at)
    select * from ${rowsOf('command', { id, decoderId, channelId, dueAt, expiresAt }, rows)}
    on conflict do nothing`);
  await announce(db, TUNES_WAITING);
}

/** Waits for a command's outcome. Null if there is none in time; the command then still stands. */
export async function awaitTune(db: Database, id: string, patienceMs: number) {
  const patience = AbortSignal.timeout(patienceMs);
  let outcome: TuneOutcome | null = null;
  for (let round = 1; !outcome && !patience.aborted; round++) {
    await sleep(round * POLL_MS);
    const [tune] = await db.select({ outcome: tunes.outcome }).from(tunes).where(eq(tunes.id, id));
    outcome = tune?.outcome ?? null;
  }
  return outcome;
}
