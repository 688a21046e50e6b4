import { EventEmitter } from 'node:events';
import { SECOND } from '@afterglow/core/time';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import { onlyRow, openConnectionsOf, type Database } from './database';
import type { Logger } from './logger';
import { startLoop } from './loop';

const CHANNEL = 'afterglow';

/**
 * Tells every node that some rows changed, once the surrounding transaction commits.
 * The rows are the truth and this is only a hint. `detail` must stay under 7 kB.
 */
export async function announce(db: Database, topic: string, detail = '') {
  await db.execute(sql`select pg_notify(${CHANNEL}, ${`${topic} ${detail}`})`);
}

export interface Announcements {
  /** `detail` is null after a lost connection, when anything may have been missed. */
  on(topic: string, listener: (detail: string | null) => void): void;
  stop(): Promise<void>;
}

/** Listens on a connection of its own, which also finds out when the pool's have gone dead. */
export async function listenForAnnouncements(pool: pg.Pool, log: Logger): Promise<Announcements> {
  const topics = new EventEmitter();
  const pooled = openConnectionsOf(pool);

  async function connect() {
    const client = new pg.Client({
      connectionString: pool.options.connectionString,
      connectionTimeoutMillis: 5 * SECOND,
      query_timeout: 5 * SECOND,
    });
    client.on('error', (err) => log.warn({ err }, 'lost the announcements connection'));
    client.on('notification', ({ payload = '' }) => {
      const space = payload.indexOf(' ');
      topics.emit(payload.slice(0, space), payload.slice(space + 1));
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    const { rows } = await client.query<{ pid: number }>('select pg_backend_pid() as pid');
    return { client, pid: onlyRow(rows).pid };
  }

  let session = await connect();
  let pooledAtLoss: pg.PoolClient[] | undefined;

  /**
   * A server that no longer knows our session has lost the pool's too. After a failover nobody
   * says so, and their queries would wait until TCP gives up, a quarter of an hour later.
   */
  async function reconnect() {
    const lost = session;
    pooledAtLoss ??= [...pooled];
    session = await connect();
    for (const topic of topics.eventNames()) topics.emit(topic, null);
    const { rowCount } = await session.client
      .query('select from pg_stat_activity where pid = $1', [lost.pid])
      .finally(() => void lost.client.end());
    if (rowCount === 0) for (const { connection } of pooledAtLoss) connection.stream.destroy();
  }

  // A connection that only listens would never notice that it had been cut.
  const watchdog = startLoop(log, 'announcements', SECOND, async () => {
    try {
      await session.client.query('select');
    } catch {
      await reconnect();
    }
    pooledAtLoss = undefined;
  });

  return {
    on: (topic, listener) => void topics.on(topic, listener),
    async stop() {
      await watchdog.stop();
      await session.client.end();
    },
  };
}
