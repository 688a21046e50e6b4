import type { Clock } from '@afterglow/core/time';
import type pg from 'pg';
import { createPool, migrateDatabase, queriesOn, type Database } from './database';
import { migrateJobs } from './jobs';
import type { Logger } from './logger';
import { createFolderStore } from './media-store/folder-store';
import type { MediaStore } from './media-store/media-store';
import type { StorageSettings } from './settings';

/** What the server and the operator's commands both work on. */
export interface Storage {
  db: Database;
  pool: pg.Pool;
  media: MediaStore;
  clock: Clock;
  log: Logger;
}

/** Connects and brings the database up to date. End `pool` when done. */
export async function openStorage(
  settings: StorageSettings,
  clock: Clock,
  log: Logger,
): Promise<Storage> {
  const pool = createPool(settings.DATABASE_URL, log);
  try {
    await migrateDatabase(pool, () => migrateJobs(pool, log));
  } catch (error) {
    await pool.end();
    throw error;
  }
  return { db: queriesOn(pool), pool, media: createFolderStore(settings.MEDIA_DIR), clock, log };
}
