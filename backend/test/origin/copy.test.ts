import { readdir } from 'node:fs/promises';
import { changeChannel } from '@afterglow/backend/channels/change-channel';
import { newestRun, saveRuns, storedRuns } from '@afterglow/backend/origin/copy/archive';
import { checkIn } from '@afterglow/backend/origin/copy/leases';
import { pruneArchive } from '@afterglow/backend/origin/copy/pruning';
import { feeds } from '@afterglow/backend/origin/tables';
import { HOUR, MINUTE, SECOND, toIso } from '@afterglow/core/time';
import { eq, sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startTestBackend } from '../../../test/support/backend';
import { tuneIn } from '../../../test/support/hls';
import { textOf, untilListed, useOrigin } from './setup';

const { clock, backend, feed, air, openChannel, signal } = useOrigin();

const feedRows = () => backend.platform.db.select().from(feeds);
const leaseOf = async (id) => (await feedRows()).find(({ channelId }) => channelId === id);

async function storedSegments(id) {
  const files = await readdir(`${backend.scratch.env.MEDIA_DIR}/live/${id}`, { recursive: true });
  return files.filter((file) => file.endsWith('.ts')).length;
}

test('rewind survives a feed that dies and begins again under its old names, and then our own restart', async () => {
  air('one', { first: 1419 });
  const stream = await openChannel('one');
  const before = await untilListed(stream, 3);
  expect(await signal('one')).toMatchObject({ live: true });

  delete feed.files['/one/live.m3u8'];
  clock.advance(15 * SECOND);
  const held = { from: toIso(before[0].start), to: toIso(before[2].end) };
  expect(await signal('one')).toMatchObject({ live: false, held });
  // The playlist keeps changing, or players would give it up.
  await expect.poll(async () => (await stream.segments()).at(-1).gap).toBe(true);
  expect(await textOf(stream, before[0].file)).toBe('first /one/1419.ts');

  feed.retake('second');
  onTestFinished(() => feed.retake('first'));
  clock.advance(6 * SECOND);
  air('one', { first: 0 });
  await untilListed(stream, 6);
  await backend.restart(() => {
    clock.advance(2 * SECOND);
    air('one', { first: 1 });
  });

  const after = await untilListed(stream, 7);
  expect(after.slice(0, 3)).toEqual(before);
  expect(after.map((segment) => segment.discontinuitySequence)).toEqual([0, 0, 0, 1, 1, 1, 1]);
  expect(after[3].programDateTime).toEqual(new Date(before[2].end + 15 * SECOND));
  expect(await textOf(stream, after[1].file)).toBe('first /one/1420.ts');
  expect(await textOf(stream, after[6].file)).toBe('second /one/3.ts');
  const all = await stream.segments();
  expect(all.slice(1).map(({ start }) => start)).toEqual(all.slice(0, -1).map(({ end }) => end));
  expect((await signal('one')).gaps).toEqual([{ from: held.to, to: toIso(after[3].start) }]);
});

test('a failing media store lists nothing that it did not take, and catches up afterwards', async () => {
  const put = vi.spyOn(backend.platform.media, 'put').mockRejectedValue(new Error('disk full'));
  air('full');
  const stream = await openChannel('full');
  await expect
    .poll(async () => (await leaseOf('full'))?.fault)
    .toBe('The copy could not be stored');
  expect(await stream.segments()).toEqual([]);

  put.mockRestore();
  await untilListed(stream, 3);
});

test('the window slides, what has left it is refused a minute later, and disk use stays flat', async () => {
  const stream = await openChannel('long', { timeshiftHours: 1 });
  const airTenMinutes = (round) => air('long', { first: round * 10, count: 10, seconds: 60 });
  const onDisk = [];
  let oldest;
  for (let round = 0; round < 9; round++) {
    // A feed of such long segments is not polled for a minute, so a restart makes us look.
    await backend.restart(() => {
      clock.advance(10 * MINUTE);
      airTenMinutes(round);
    });
    await expect.poll(async () => (await stream.media()).at(-1)?.end).toBe(clock.now());
    oldest ??= (await stream.media())[0];
    await pruneArchive(backend.platform);
    onDisk.push(await storedSegments('long'));
  }
  expect(onDisk).toEqual([10, 20, 30, 40, 50, 60, 70, 70, 70]);
  expect((await stream.get(oldest.file)).body.code).toBe('outside_window');

  const [first] = await stream.media();
  expect(first.start).toBe(clock.now() - HOUR);
  clock.advance(59 * SECOND);
  expect((await stream.media())[0].start).toBe(first.end);
  expect((await stream.get(first.file)).status).toBe(200);
  clock.advance(2 * SECOND);
  expect((await stream.get(first.file)).body.code).toBe('outside_window');

  await changeChannel(backend.platform, 'long', { feedMode: 'relay' });
  clock.advance(HOUR);
  await pruneArchive(backend.platform);
  expect(await storedSegments('long')).toBe(0);
});

test('a node that falls silent is replaced, and cannot write when it wakes', async () => {
  const { db } = backend.platform;
  air('fenced');
  const stream = await openChannel('fenced');
  await untilListed(stream, 3);

  await checkIn(db, 'paused');
  const [paused] = await db
    .update(feeds)
    .set({ nodeId: 'paused', term: sql`term + 1` })
    .where(eq(feeds.channelId, 'fenced'))
    .returning();
  await expect.poll(async () => (await leaseOf('fenced')).term).toBe(paused.term + 1);

  const tip = await newestRun(db, 'fenced', 'v0');
  const late = { ...tip, term: paused.term, durationsMs: Array(40).fill(1234) };
  await saveRuns(db, [late, { ...late, id: 'late-run', firstSequence: 999 }]);
  const [stored] = await storedRuns(db, [{ ...tip, firstSequence: 0 }]);
  expect(stored.flatMap(({ durationsMs }) => durationsMs)).not.toContain(1234);

  clock.advance(2 * SECOND);
  air('fenced', { first: 1 });
  expect((await untilListed(stream, 4))[3].discontinuitySequence).toBe(0);
});

test('two nodes share the channels, read each segment once, serve the same playlists, and hand over', async () => {
  const other = await startTestBackend({ clock, env: backend.scratch.env });
  onTestFinished(other.stop);
  const owners = async () => new Set((await feedRows()).flatMap(({ nodeId }) => nodeId ?? []));
  await expect.poll(async () => (await owners()).size).toBe(2);

  air('shared');
  const [here, there] = [
    await openChannel('shared'),
    await vi.waitFor(() => tuneIn(other.api(), 'shared'), 30_000),
  ];
  const [{ file }] = await untilListed(there, 3);
  const distinct = async (name) =>
    new Set(await Promise.all([here, there].map(async (stream) => (await stream.get(name)).body)))
      .size;
  for (const name of ['master.m3u8', 'v0/index.m3u8', file]) {
    await expect.poll(() => distinct(name)).toBe(1);
  }
  expect(feed.requests.filter(({ url }) => url === '/shared/0.ts')).toHaveLength(1);

  for (const [first, node, survivor] of [
    [1, backend, there],
    [2, other, here],
  ]) {
    await node.restart(async () => {
      clock.advance(2 * SECOND);
      air('shared', { first });
      const newest = (await untilListed(survivor, 3 + first)).at(-1);
      expect(await textOf(survivor, newest.file)).toBe(`first /shared/${first + 2}.ts`);
    });
  }
});
