import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dropDatabase, ensureDatabase } from '../../dev/backend/database';

/** An empty database and folder of one's own, and the settings that point a backend at them. */
export async function createScratch() {
  const name = `afterglow_test_${randomBytes(6).toString('hex')}`;
  const dir = await mkdtemp(path.join(tmpdir(), 'afterglow-'));
  const env = {
    DATABASE_URL: await ensureDatabase(name),
    MEDIA_DIR: path.join(dir, 'media'),
    TOKEN_SECRET: randomBytes(32).toString('base64'),
  };
  return {
    dir,
    env,
    async remove() {
      await Promise.all([dropDatabase(name), rm(dir, { recursive: true, force: true })]);
    },
  };
}
