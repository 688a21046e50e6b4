import { DAY, SECOND, toIso } from '@afterglow/core/time';
import { expect, test } from 'vitest';
import { forThisFile } from '../../test/support/backend';
import { apiClient } from '../../test/support/http';
import { startSampleBackend } from '../../test/support/sample-backend';
import { createScratch } from '../../test/support/scratch';

const dev = forThisFile(async () => {
  const scratch = await createScratch();
  const backend = await startSampleBackend(scratch);
  return { ...backend, stop: () => backend.stop().then(scratch.remove) };
});

const read = async (path, from = dev.url) => (await apiClient(from).get(path)).body;
const onAirAt = (moment) => read(`/guide?from=${toIso(moment)}&to=${toIso(moment + 1)}`);

test('44 channels come with logos and a spread of rights', async () => {
  const channels = await read('/channels');
  expect(channels.filter(({ logoUrl }) => logoUrl)).toHaveLength(44);
  expect(channels.filter(({ allowedAway }) => allowedAway)).toHaveLength(12);
  expect(channels.filter(({ homeOnly }) => homeOnly)).toHaveLength(8);
  expect(channels[0]).toMatchObject({
    timeshiftHours: 3,
    restartAllowed: true,
    allowedAway: false,
    homeOnly: false,
  });
});

test('a cut feed stands still while the others go on', async () => {
  const playlists = () =>
    Promise.all(
      ['norda-1', 'norda-2'].map((id) =>
        read(`/live/${id}/low/index.m3u8?_HLS_skip=YES`, dev.headEndUrl),
      ),
    );
  await dev.changeState({ cutChannel: 1 });
  const before = await playlists();
  await dev.changeState({ clockOffsetSec: 4 });
  const after = await playlists();
  expect(after[0]).toBe(before[0]);
  expect(after[1]).not.toBe(before[1]);
  await dev.changeState({ cutChannel: null });
  expect((await playlists())[0]).not.toBe(before[0]);
});

test('the guide follows the clock years back, years ahead and home again', async () => {
  for (const jump of [-2000 * DAY, 2000 * DAY, 0]) {
    await dev.changeState({ clockOffsetSec: jump / SECOND });
    for (const reach of [-6 * DAY, 0, 6 * DAY]) {
      expect(await onAirAt(Date.now() + jump + reach)).toHaveLength(44);
    }
  }
});
