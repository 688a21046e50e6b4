import { readFileSync } from 'node:fs';
import { inNewEdition } from '@afterglow/backend/guide/edition';
import { programs } from '@afterglow/backend/guide/tables';
import { expect, test } from 'vitest';
import { useStorage } from './support';

const storage = useStorage();

const MIGRATION = new URL('../../migrations/0002_title_index.sql', import.meta.url);

const AS_RELEASED = `drop index programs_series_id_index, programs_title_index;
  create index programs_series_id_start_index on programs (series_id, start)`;

const WAITING = `select from pg_stat_activity
  where datname = current_database() and wait_event_type = 'Lock'`;

test('an upgrade waits for a running import without stopping it from reading the guide', async () => {
  const { db, pool } = storage;
  await pool.query(AS_RELEASED);
  let upgrading;
  await inNewEdition(db, async (tx) => {
    await tx.delete(programs);
    upgrading = pool.query(readFileSync(MIGRATION, 'utf8'));
    await expect.poll(async () => (await pool.query(WAITING)).rowCount).toBe(1);
    await pool.query("set local lock_timeout = '1s'; select from programs");
  });
  await upgrading;
});
