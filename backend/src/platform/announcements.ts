import { EventEmitter } from 'node:events';
import { SECOND } from '@afterglow/core/time';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import type { Database } from './database';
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

export async function listenForAnnouncements(
  connectionString: string,
  log: Logger,
): Promise<Announcements> {
  const topics = new EventEmitter();

  async function connect() {
    const client = new pg.Client({
      connectionString,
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
    return client;
  }

  let client = await connect();

  // A connection that only listens would never notice that it had been cut.
  const watchdog = startLoop(log, 'announcements', SECOND, async () => {
    try {
      await client.query('select');
    } catch {
      void client.end();
      client = await connect();
      for (const topic of topics.eventNames()) topics.emit(topic, null);
    }
  });

  return {
    on: (topic, listener) => void topics.on(topic, listener),
    async stop() {
      await watchdog.stop();
      await client.end();
    },
  };
}
