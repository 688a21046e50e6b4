import type { Clock } from '@afterglow/core/time';
import type pg from 'pg';
import { createPool, migrateDatabase, queriesOn, type Database } from './database';
import { migrateJobs } from './jobs';
import type { Logger } from './logger';
import { createFolderStore } from './media-store/folder-store';
import type { MediaStore } from './media-store/media-store';
import { readS3Settings, type StorageSettings } from './settings';

/** What the server and the operator's commands both work on. */
export interface Storage {
  db: Database;
  pool: pg.Pool;
  media: MediaStore;
  clock: Clock;
  log: Logger;
}

export async function openMediaStore(settings: StorageSettings): Promise<MediaStore> {
  const s3 = readS3Settings(settings);
  if (!s3) return createFolderStore(settings.MEDIA_DIR);
  // The client takes long to load, so only those who use it wait.
  return (await import('./media-store/s3-store')).createS3Store(s3);
}

/** Connects and brings the database up to date. End `pool` when done. */
export async function openStorage(
  settings: StorageSettings,
  clock: Clock,
  log: Logger,
): Promise<Storage> {
  const media = await openMediaStore(settings);
  const pool = createPool(settings.DATABASE_URL, log);
  try {
    await migrateDatabase(pool, () => migrateJobs(pool, log));
  } catch (error) {
    await pool.end();
    throw error;
  }
  return { db: queriesOn(pool), pool, media, clock, log };
}
