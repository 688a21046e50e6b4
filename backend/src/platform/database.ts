import { createRequire } from 'node:module';
import { userInfo } from 'node:os';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from './logger';

/** The pool or a transaction: queries read the same on both. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

// As psql does. The driver looks only at $USER, which services often lack.
pg.defaults.user ??= userInfo().username;

const packageRoot = path.dirname(
  createRequire(import.meta.url).resolve('@afterglow/backend/package.json'),
);

export function createPool(connectionString: string, log: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    max: 10,
    connectionTimeoutMillis: 8000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  // Without listeners, a lost connection would end the process.
  const report = (err: Error) => log.warn({ err }, 'lost a database connection');
  pool.on('error', report).on('connect', (client) => client.on('error', report));
  return pool;
}

/** The pool's open connections, of those that are used from now on. */
export function openConnectionsOf(pool: pg.Pool): ReadonlySet<pg.PoolClient> {
  const open = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => open.add(client)).on('remove', (client) => open.delete(client));
  return open;
}

export function queriesOn(client: pg.Pool | pg.PoolClient): Database {
  const db: Database = drizzle(client, { casing: 'snake_case' });
  if (client instanceof pg.Pool) {
    // Drizzle never returns a connection that was lost during BEGIN, so outages would drain the pool.
    db.transaction = async (work, config) => {
      const connection = await client.connect();
      return queriesOn(connection)
        .transaction(work, config)
        .finally(() => connection.release());
    };
  }
  return db;
}

function whyUnopened({ message, code }: NodeJS.ErrnoException) {
  // The driver's own words for this name only the step of the protocol that failed.
  if (!message.includes('client password must be')) return message || code;
  return 'it asks for a password. Give one, as in postgres://user:password@host/name, or use its socket, as in postgres:///name?host=/run/postgresql';
}

/** Nodes that start together take turns; closing the connection releases the lock. */
export async function migrateDatabase(pool: pg.Pool, migrateJobs: () => Promise<void>) {
  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(`Could not open the database at DATABASE_URL: ${whyUnopened(error)}`);
  });
  try {
    await client.query("select pg_advisory_lock(hashtext('afterglow migrations'))");
    await migrate(drizzle(client), { migrationsFolder: path.join(packageRoot, 'migrations') });
    await migrateJobs();
  } finally {
    client.release(true);
  }
}

/** Waits for other transactions that gave the same name, on any node, and keeps later ones out. */
export async function takeTurn(tx: Database, name: string) {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}

/** The row of a statement that always returns one, such as a plain insert. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The statement returned no row');
  return row;
}
