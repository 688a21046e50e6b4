import { setMaxListeners } from 'node:events';
import { createFeedClient } from '@afterglow/backend/origin/feed/client';
import { readPlaylist } from '@afterglow/backend/origin/feed/playlist';
import { expect, onTestFinished, test, vi } from 'vitest';
import { mediaPlaylist, startFeed } from '../../../test/support/feed';

const time = vi.hoisted(() => ({ now: 0 }));
vi.mock('node:timers/promises', () => ({ setTimeout: async (ms) => void (time.now += ms) }));

/** How long a feed's playlists take to read together, if each takes `parseMs` to parse. */
async function timeToRead(playlists, parseMs) {
  const clock = vi.spyOn(performance, 'now').mockImplementation(() => time.now);
  onTestFinished(() => clock.mockRestore());
  const feed = await startFeed();
  onTestFinished(() => feed.stop());
  feed.files['/live.m3u8'] = mediaPlaylist({});
  const feedUrl = `${feed.url}/live.m3u8`;
  const { signal } = new AbortController();
  setMaxListeners(0, signal);
  const client = createFeedClient({ feedUrl, feedHeaders: {} }, signal);

  const began = time.now;
  const read = () => readPlaylist(client, { uri: feedUrl }, () => (time.now += parseMs));
  await Promise.all(Array.from({ length: playlists }, read));
  return time.now - began;
}

test('a feed with huge playlists leaves four fifths of the time to the other channels', async () => {
  expect((32 * 500) / (await timeToRead(32, 500))).toBeCloseTo(1 / 5, 1);
});

test('a feed with three hours in each of its playlists is opened without a wait', async () => {
  expect(await timeToRead(8, 50)).toBe(8 * 50);
});
