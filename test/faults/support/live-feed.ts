import { SECOND } from '@afterglow/core/time';
import { expect, onTestFinished } from 'vitest';
import { mediaPlaylist, startFeed, tsSegment } from '../../support/feed';
import { m3u } from '../../support/guide-files';
import { tuneIn } from '../../support/hls';
import { importText } from '../../support/production';

/** 94 kB that tell which segment they are. */
export const numberedSegment = (number) => Buffer.concat(Array(500).fill(tsSegment(number)));

/**
 * A feed at `/live.m3u8` that gains a segment each second and drops none, so that a copy which
 * lacks one has lost it. `sendSegment` may be replaced.
 */
export async function startLiveFeed() {
  const feed = await startFeed();
  onTestFinished(() => feed.stop());
  const start = Date.now() - 3 * SECOND;
  feed.aired = () => Math.floor((Date.now() - start) / SECOND);
  feed.sendSegment = (response, bytes) => response.end(bytes);
  feed.files['/live.m3u8'] = (_request, response) => {
    const count = feed.aired();
    for (let number = 0; number < count; number++) {
      feed.files[`/${number}.ts`] ??= (_, out) => feed.sendSegment(out, numberedSegment(number));
    }
    response.end(mediaPlaylist({ count, seconds: 1, start }));
  };
  return feed;
}

/** Imports channels from their ids and addresses, and tunes the viewer to the first. */
export async function importChannels({ scratch }, viewer, addresses) {
  const entries = Object.entries(addresses).map(([id, url]) => [`tvg-id="${id}"`, id, url]);
  await importText(scratch, 'channels', m3u(...entries));
  await expect.poll(async () => (await viewer.get('/channels')).body).toHaveLength(entries.length);
  return tuneIn(viewer, Object.keys(addresses)[0]);
}

/** A live feed that is being copied as the channel `live`. */
export async function addLiveChannel(node, viewer) {
  const feed = await startLiveFeed();
  const stream = await importChannels(node, viewer, { live: `${feed.url}/live.m3u8` });
  await expectWholeCopy(stream, feed);
  return { feed, stream };
}

/** What is listed now is the feed from its start: each segment once, whole and in order. */
export async function expectListedWhole(stream) {
  const listed = await stream.media();
  expect(listed.length).toBeGreaterThan(0);
  for (const [number, { file }] of listed.entries()) {
    const { body } = await stream.get(file);
    expect(body === String(numberedSegment(number)), `${file} is segment ${number}`).toBe(true);
  }
  return listed;
}

/** Waits for the copy to reach all that has aired so far, and checks it. */
export async function expectWholeCopy(stream, feed) {
  const aired = feed.aired();
  await expect.poll(async () => (await stream.media()).length).toBeGreaterThan(aired);
  return expectListedWhole(stream);
}
