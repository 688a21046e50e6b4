import { createPool } from '@afterglow/backend/platform/database';
import { createLogger } from '@afterglow/backend/platform/logger';
import pg from 'pg';

const SERVER_URL = process.env.DATABASE_URL || 'postgres://localhost:5432/postgres';

const ALREADY_EXISTS = '42P04';

async function runOnServer(statement: string) {
  const pool = createPool(SERVER_URL, createLogger('silent'));
  try {
    await pool.query(statement);
  } finally {
    await pool.end();
  }
}

/** Creates the database on the server at DATABASE_URL if it is missing, and gives its address. */
export async function ensureDatabase(name: string): Promise<string> {
  await runOnServer(`create database ${pg.escapeIdentifier(name)}`).catch((error: unknown) => {
    if (error instanceof pg.DatabaseError && error.code === ALREADY_EXISTS) return;
    const cause = error instanceof AggregateError ? (error.errors[0] as unknown) : error;
    throw new Error(
      `Could not create the database "${name}" (${String(cause)}).\n` +
        'Start PostgreSQL and set DATABASE_URL to a role that may create databases, such as\n' +
        '  DATABASE_URL=postgres://user:password@localhost:5432/postgres',
    );
  });
  return Object.assign(new URL(SERVER_URL), { pathname: name }).href;
}

export const dropDatabase = (name: string) =>
  runOnServer(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
