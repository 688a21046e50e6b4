import { writeFile } from 'node:fs/promises';
import { createGzip } from 'node:zlib';
import { expect, test } from 'vitest';
import { mediaPlaylist, tsSegment } from '../support/feed';
import { tuneIn } from '../support/hls';
import { addHousehold } from '../support/households';
import { expectWholeCopy, importChannels, startLiveFeed } from './support/live-feed';
import { HEAP_CAP, peakMegabytes, sendEndless } from './support/memory';
import { startSingleNode } from './support/service';

const SECRET = 'hush-7c41';
const PACKET = String(tsSegment('again'));

/** For each channel: what its feed does, and the cause that the operator is shown. */
const badFeeds = (localFile) => ({
  stalled: {
    playlist: (response) => response.end(mediaPlaylist({ seconds: 1 })),
    cause: /stalled/,
  },
  silent: { playlist: () => {}, cause: /too slow/ },
  unfinished: { segment: (response) => response.write(PACKET), cause: /too slow/ },
  garbage: {
    playlist: (response) => response.end('<h1>Moved</h1>'),
    cause: /other than a playlist/,
  },
  noise: { playlist: (response) => response.end(Buffer.alloc(50_000, '\0noise')), cause: /ffmpeg/ },
  'not-media': { segment: (response) => response.end('<h1>Log in</h1>'), cause: /not media/ },
  'cut-off': {
    segment: (response) => response.write(PACKET, () => response.destroy()),
    cause: /could not be read/,
  },
  'endless-segment': {
    segment: (response) => sendEndless(response, '', PACKET),
    cause: /file of over|too slow/,
  },
  'packed-playlist': {
    playlist: (response) =>
      sendEndless(response.setHeader('content-encoding', 'gzip'), '#EXTM3U', '\n', createGzip()),
    cause: /file of over|too slow/,
  },
  'local-file': { segmentUri: `file://${localFile}`, cause: /outside HTTP/ },
});

/** Gives the feed's address, with credentials in it. */
function publish(feed, id, { playlist, segment, segmentUri = 'segment' }) {
  const moving = (response) =>
    response.end(
      mediaPlaylist({ first: feed.aired(), count: 1, seconds: 1 }).replace(/\d+\.ts$/, segmentUri),
    );
  feed.files[`/${id}/index.m3u8`] = (_request, response) => (playlist ?? moving)(response);
  feed.files[`/${id}/segment`] = (_request, response) => segment(response);
  return `${feed.url.replace('//', `//login:${SECRET}@`)}/${id}/index.m3u8?token=${SECRET}`;
}

test('ten bad feeds leave a good one whole, each with its cause shown and its address kept secret', async () => {
  const node = await startSingleNode(HEAP_CAP);
  const { api } = await addHousehold(node);
  const feed = await startLiveFeed();
  const localFile = `${node.scratch.dir}/private.ts`;
  await writeFile(localFile, tsSegment(SECRET));
  const bad = Object.entries(badFeeds(localFile));
  const good = await importChannels(node, api, {
    good: `${feed.url}/live.m3u8`,
    ...Object.fromEntries(bad.map(([id, behaviour]) => [id, publish(feed, id, behaviour)])),
  });

  await expect
    .poll(node.metrics)
    .toMatchObject(
      Object.fromEntries(bad.map(([id]) => [`afterglow_feed_failing{channel="${id}"}`, 1])),
    );
  const status = async () => JSON.parse((await node.operator('status', '--json')).stdout);
  await expect.poll(status).toMatchObject({
    channels: [
      { id: 'good', fault: null },
      ...bad.map(([id, { cause }]) => ({ id, fault: expect.stringMatching(cause) })),
    ],
  });
  await expectWholeCopy(good, feed);

  const shown = [node.logLines, await status(), await api.get('/channels')];
  for (const [id] of bad) {
    const stream = await tuneIn(api, id);
    expect(await stream.media(), id).toHaveLength(id === 'stalled' ? 3 : 0);
    shown.push(await stream.get('master.m3u8'), await stream.get('v0/index.m3u8'));
  }
  expect(JSON.stringify(shown)).not.toContain(SECRET);
  expect(JSON.stringify(shown)).not.toContain(new URL(feed.url).host);
  expect(await peakMegabytes(node)).toBeLessThan(700);
});

test('endless segments in every rendition of a feed are refused in bounded memory', async () => {
  const node = await startSingleNode(HEAP_CAP);
  const { api } = await addHousehold(node);
  const feed = await startLiveFeed();
  const rendition = (_, n) => `#EXT-X-STREAM-INF:BANDWIDTH=${n + 1}\nindex.m3u8?${n}`;
  feed.files['/flood/master.m3u8'] = ['#EXTM3U', ...Array.from({ length: 12 }, rendition)].join(
    '\n',
  );
  feed.files['/flood/index.m3u8'] = mediaPlaylist({}).replace(/\d+\.ts/g, 'segment');
  feed.files['/flood/segment'] = (_request, response) => sendEndless(response, '', PACKET);
  const good = await importChannels(node, api, {
    good: `${feed.url}/live.m3u8`,
    flood: `${feed.url}/flood/master.m3u8`,
  });

  await expect.poll(node.metrics).toMatchObject({ 'afterglow_feed_failing{channel="flood"}': 1 });
  await expectWholeCopy(good, feed);
  // By the limit on each segment alone, they would take 1,800 MB.
  expect(await peakMegabytes(node)).toBeLessThan(1000);
});
