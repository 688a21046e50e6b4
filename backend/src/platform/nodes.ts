import { randomUUID } from 'node:crypto';
import { SECOND } from '@afterglow/core/time';
import { and, eq, gte, lt, ne, not, or, sql, type SQL } from 'drizzle-orm';
import { announce } from './announcements';
import type { Database } from './database';
import { startLoop } from './loop';
import type { Storage } from './storage';
import { nodes } from './tables';

export const NODE_LEFT = 'node-left';

const SILENCE_LIMIT_MS = 5 * SECOND;

// Whether a node lives is judged by the database's clock, the only one that all nodes share.
const NOW = sql`now()`;
const PRESUMED_DEAD = sql`now() - ${SILENCE_LIMIT_MS} * interval '1 millisecond'`;
const OVERDUE = sql`now() - interval '1.5 seconds'`;

/** Each connection that a node checks in through keeps this lock until it closes. */
const NODE_LOCK = sql`hashtextextended(${nodes.id}, 0)`;

export const isLiving = gte(nodes.seenAt, PRESUMED_DEAD);

export async function checkIn(db: Database, id: string) {
  await db
    .insert(nodes)
    .values({ id, seenAt: NOW })
    .onConflictDoUpdate({ target: nodes.id, set: { seenAt: NOW } })
    .returning({ locked: sql`pg_try_advisory_lock_shared(${NODE_LOCK})` });
}

/** Frees their channels, and takes their decoders offline. */
async function removeNodes(db: Database, which: SQL | undefined) {
  const { rowCount } = await db.delete(nodes).where(which);
  if (rowCount) await announce(db, NODE_LEFT);
}

/** One whose connections have closed is not waited for, so that players' buffers outlast it. */
function dismissSilentNodes(db: Database, ownId: string) {
  const hasDied = and(lt(nodes.seenAt, OVERDUE), sql`pg_try_advisory_xact_lock(${NODE_LOCK})`);
  return removeNodes(db, and(ne(nodes.id, ownId), or(hasDied, not(isLiving))));
}

/** Lists this node until it leaves, and strikes off those that have stopped checking in. */
export async function joinNodes({ db, log }: Storage) {
  const id = randomUUID();
  await checkIn(db, id);
  let checkedInAt = performance.now();
  let lenientUntil = 0;

  const heartbeat = startLoop(log, 'heartbeat', SECOND, async () => {
    await checkIn(db, id);
    const now = performance.now();
    // After an outage of the database every node looks silent, so they get time to check in.
    if (now - checkedInAt > SILENCE_LIMIT_MS / 2) lenientUntil = now + SILENCE_LIMIT_MS / 2;
    checkedInAt = now;
    if (now > lenientUntil) await dismissSilentNodes(db, id);
  });
  heartbeat.wake();

  return {
    id,
    async leave() {
      await heartbeat.stop();
      // Without the database there is nobody to tell: the others will notice the silence.
      await removeNodes(db, eq(nodes.id, id)).catch((err: unknown) =>
        log.warn({ err }, 'could not hand over to the other nodes'),
      );
    },
  };
}
