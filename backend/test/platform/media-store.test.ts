import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import { readStorageSettings } from '@afterglow/backend/platform/settings';
import { openMediaStore } from '@afterglow/backend/platform/storage';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { S3_ENV } from '../../../test/support/s3';

const dir = await mkdtemp(`${tmpdir()}/afterglow-`);
afterAll(() => rm(dir, { recursive: true }));

const open = (env) => openMediaStore(readStorageSettings({ DATABASE_URL: 'postgres://', ...env }));

if (!S3_ENV) console.warn('SKIPPED: the S3 media store, since TEST_S3_URL is not set.');

for (const [kind, env] of Object.entries({ 'a folder': { MEDIA_DIR: dir }, S3: S3_ENV })) {
  describe.skipIf(!env)(`a media store in ${kind}`, () => {
    const root = randomUUID();
    let store;
    beforeAll(async () => void (store = await open(env)));
    afterAll(() => store.removeFolder(root));

    test('gives back what was put, whole or in part, and replaces it', async () => {
      const key = `${root}/a/digits.ts`;
      await store.put(key, Buffer.from('to be replaced by something shorter'));
      await store.put(key, Buffer.from('0123456789'));

      expect(await store.read(key)).toEqual(Buffer.from('0123456789'));
      expect(await store.size(key)).toBe(10);
      expect(await text(await store.stream(key))).toBe('0123456789');
      expect(await text(await store.stream(key, { start: 2, end: 4 }))).toBe('234');
    });

    test('says null for what it does not hold', async () => {
      await store.put(`${root}/held/file`, Buffer.from('x'));
      for (const key of ['missing', 'held/file/below']) {
        expect(await store.read(`${root}/${key}`)).toBeNull();
        expect(await store.size(`${root}/${key}`)).toBeNull();
      }
      await expect(store.stream(`${root}/missing`)).rejects.toThrow();
    });

    test('takes a long stream of unknown length', async () => {
      const parts = Array.from({ length: 12 }, () => randomBytes(2 ** 20));
      await store.put(`${root}/film.mp4`, Readable.from(parts));
      const stored = await buffer(await store.stream(`${root}/film.mp4`));
      expect(stored.equals(Buffer.concat(parts))).toBe(true);
    });

    test('keeps nothing of a stream that breaks', async () => {
      async function* breaking() {
        yield randomBytes(11 * 2 ** 20);
        throw new Error('cut off');
      }
      await expect(store.put(`${root}/cut.mp4`, Readable.from(breaking()))).rejects.toThrow(
        'cut off',
      );
      expect(await store.size(`${root}/cut.mp4`)).toBeNull();
    });

    test('removes a folder, and not its neighbour with a longer name', async () => {
      const keys = ['run/1.ts', 'run/deep/2.ts', 'run2/1.ts'].map((key) => `${root}/${key}`);
      await Promise.all(keys.map((key) => store.put(key, Buffer.from('x'))));

      await store.removeFolder(`${root}/run`);
      await store.removeFolder(`${root}/never-existed`);
      expect(await Promise.all(keys.map(store.size))).toEqual([null, null, 1]);
    });
  });
}

test('a key cannot lead out of the folder', async () => {
  const store = await open({ MEDIA_DIR: `${dir}/inner` });
  await expect(store.put('../outside', Buffer.from('x'))).rejects.toThrow('leads out');
});

test('half of the S3 settings are refused by name', async () => {
  await expect(open({ S3_BUCKET: 'media' })).rejects.toThrow(/S3_ACCESS_KEY_ID: Must be set/);
});
