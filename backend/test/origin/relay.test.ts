import { readStatus } from '@afterglow/backend/status/status';
import { HOUR, SECOND, toIso } from '@afterglow/core/time';
import { expect, test } from 'vitest';
import { mediaPlaylist } from '../../../test/support/feed';
import { textOf, untilListed, useOrigin } from './setup';

const { clock, backend, feed, air, openChannel, signal } = useOrigin();

const readsOf = (id) =>
  feed.requests.map(({ url }) => url).filter((url) => url.startsWith(`/${id}/`));

/** A head-end that holds four hours up to the clock, and offers delta updates. */
function fourHours({ url }, response) {
  const count = url.includes('_HLS_skip=YES') ? 6 : 7200;
  const next = clock.now() / 2000;
  const tags = ['#EXT-X-SERVER-CONTROL:CAN-SKIP-UNTIL=120'];
  if (count === 6) tags.push('#EXT-X-SKIP:SKIPPED-SEGMENTS=7194');
  const playlist = mediaPlaylist({
    first: next - count,
    count,
    start: (next - count) * 2000,
    tags,
  });
  response.end(playlist.replace(/SEQUENCE:\d+/, `SEQUENCE:${next - 7200}`));
}

test('a relayed feed is read only when watched, gives its hours at once, and is polled by delta', async () => {
  feed.files['/long/live.m3u8'] = fourHours;
  const stream = await openChannel('long', { feedMode: 'relay' });
  expect(readsOf('long')).toEqual([]);

  const segments = await stream.media();
  expect(segments).toHaveLength(5400);
  const held = { from: toIso(clock.now() - 3 * HOUR), to: toIso(clock.now()) };
  expect(await signal('long')).toEqual({ channelId: 'long', live: true, held, gaps: [] });

  await Promise.all(Array.from({ length: 10 }, () => stream.get(segments[0].file)));
  expect(readsOf('long').filter((url) => url.endsWith('.ts'))).toHaveLength(1);

  clock.advance(4 * SECOND);
  await expect.poll(async () => (await signal('long')).held.to).toBe(toIso(clock.now()));
  expect(readsOf('long').at(-1)).toBe('/long/live.m3u8?_HLS_skip=YES');

  // Too much has passed for a delta update to cover.
  clock.advance(HOUR);
  await expect.poll(async () => (await signal('long')).held.to).toBe(toIso(clock.now()));
  expect(await stream.media()).toHaveLength(5400);
});

test("a viewer's reload of three hours is a compressed delta of under 300 bytes", async () => {
  feed.files['/small/live.m3u8'] = fourHours;
  const stream = await openChannel('small', { feedMode: 'relay' });

  const { headers, body } = await stream.get('v0/index.m3u8?_HLS_skip=YES');
  expect(body).toContain('#EXT-X-SKIP:SKIPPED-SEGMENTS=5394');
  expect(headers.get('content-encoding')).toBe('gzip');
  expect(Number(headers.get('content-length'))).toBeLessThan(300);
});

test('our numbers keep rising when a relayed feed begins again, also after our own restart', async () => {
  air('again', { first: 1419 });
  const stream = await openChannel('again', { feedMode: 'relay' });
  await untilListed(stream, 3);

  clock.advance(20 * SECOND);
  air('again', { first: 0 });
  await expect.poll(async () => (await stream.media()).at(-1).end).toBe(clock.now());
  const resumed = await stream.media();
  expect(resumed[0].mediaSequenceNumber).toBeGreaterThan(1421);
  expect(resumed[0].discontinuitySequence).toBe(1);
  expect(await textOf(stream, resumed[0].file)).toBe('first /again/0.ts');

  await backend.restart();
  expect(await stream.media()).toEqual(resumed);
});

test('a relayed feed that dies keeps its playlist and says that it has no signal', async () => {
  air('dying');
  const stream = await openChannel('dying', { feedMode: 'relay' });
  const segments = await stream.media();

  delete feed.files['/dying/live.m3u8'];
  clock.advance(10 * SECOND);
  await expect.poll(() => stream.media().then(() => backend.logLines.join())).toContain('dying');
  expect(await stream.media()).toEqual(segments);
  expect(await signal('dying')).toMatchObject({ live: false });
});

test('the status tells what is wrong with a relayed feed, until it is read again', async () => {
  feed.files['/page/live.m3u8'] = '<h1>Log in</h1>';
  const stream = await openChannel('page', { feedMode: 'relay' });
  async function faultWhileWatched() {
    await stream.media();
    return (await readStatus(backend.platform)).channels.find(({ id }) => id === 'page').fault;
  }

  await expect.poll(faultWhileWatched).toBe('The feed sent something other than a playlist');
  air('page');
  await expect.poll(faultWhileWatched).toBeNull();
  delete feed.files['/page/live.m3u8'];
  await expect.poll(faultWhileWatched).toBe('The feed answered with status 404');
});

test('a dead feed is noticed just as soon while another rendition than the lowest is watched', async () => {
  feed.files['/ladder/live.m3u8'] = `#EXTM3U
    #EXT-X-STREAM-INF:BANDWIDTH=600000
    low/live.m3u8
    #EXT-X-STREAM-INF:BANDWIDTH=2500000
    high/live.m3u8`;
  const airBoth = (first) => ['low', 'high'].forEach((name) => air(`ladder/${name}`, { first }));
  const readsOfLow = () => readsOf('ladder/low').length;
  airBoth(0);
  const stream = await openChannel('ladder', { feedMode: 'relay' });
  expect(await signal('ladder')).toMatchObject({ live: true });

  clock.advance(4 * SECOND);
  airBoth(2);
  // By the third read, the second has been taken in.
  await expect.poll(() => stream.media('v1').then(readsOfLow)).toBeGreaterThanOrEqual(3);
  clock.advance(8 * SECOND);
  expect(await signal('ladder')).toMatchObject({ live: false });
});

test('a relayed feed that stopped long before anyone watched keeps its own times', async () => {
  air('stopped');
  const to = toIso(clock.now());
  clock.advance(HOUR);
  await openChannel('stopped', { feedMode: 'relay' });

  expect(await signal('stopped')).toMatchObject({ live: false, held: { to } });
});
