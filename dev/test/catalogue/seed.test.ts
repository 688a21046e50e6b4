import { allDrafts } from '@afterglow/backend/catalogue/editing';
import { expect, test } from 'vitest';
import { useBackend } from '../../../test/support/backend';
import { seedCatalogue } from '../../catalogue/seed';

const backend = useBackend();

test('every sample title has art and video, and seeding again changes nothing', async () => {
  await seedCatalogue(backend.platform);
  const titles = await allDrafts(backend.platform.db);
  expect(titles.filter(({ poster }) => poster)).toHaveLength(60);
  expect(titles.filter(({ backdrop }) => !backdrop)).toEqual([]);
  expect(titles.filter(({ kind, videoId }) => kind !== 'series' && !videoId)).toEqual([]);

  await seedCatalogue(backend.platform);
  expect(await allDrafts(backend.platform.db)).toEqual(titles);
});
