import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  CLOSE_CODES,
  HEARTBEAT_MS,
  LINK_LIMITS,
  LINK_PATH,
} from '@afterglow/core/decoders/protocol';
import { HOUR, MINUTE } from '@afterglow/core/time';
import { eq, sql } from 'drizzle-orm';
import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { startTestBackend, useBackend } from '../../../test/support/backend';
import { connectDecoder } from '../../../test/support/decoders';
import { addHousehold } from '../../../test/support/households';
import { addPrograms } from '../../../test/support/listings';
import { newCredential } from '../../src/decoders/credentials';
import { markConnected } from '../../src/decoders/presence';
import { addDecoder, reissueCredential, revokeDecoder } from '../../src/decoders/registry';
import { linkNodes } from '../../src/decoders/tables';
import { awaitTune, sendTunes } from '../../src/decoders/tunes';

const backend = useBackend();
let home;
beforeAll(async () => void (home = await addHousehold(backend)));

const IDLE = { type: 'status', scheduleVersion: 0, freeStorageMin: 600, recordings: [] };

const register = () => addDecoder(backend.platform, home.id, { name: 'Den', tuners: 1 });

const find = async (path, id) => (await home.atHome.get(path)).body.find((row) => row.id === id);

const isOnline = async (id) => (await find('/decoders', id)).online;

/** A bare socket, for saying what a well-behaved decoder would not. */
async function dial(credential, { from = '192.0.2.1', ...options } = {}, node = backend) {
  const headers = { authorization: `Bearer ${credential}`, 'x-forwarded-for': from };
  const socket = new WebSocket(new URL(LINK_PATH, node.url), { headers, ...options });
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  const closed = once(socket, 'close').then(([code, why]) => [code, String(why)]);
  return Object.assign(socket, { closed });
}

async function tune(decoderId, channelId) {
  const id = randomUUID();
  const expiresAt = new Date(backend.clock.now() + 2 * MINUTE);
  await sendTunes(backend.platform.db, [{ id, decoderId, channelId, expiresAt }]);
  return { outcome: () => awaitTune(backend.platform.db, id, MINUTE) };
}

async function record(decoderId, startsInMs) {
  const start = backend.clock.now() + startsInMs;
  const [program] = await addPrograms(backend, { channelId: 'one', title: 'Quiz', start });
  const request = { decoderId, programId: program.id, kind: 'single' };
  return (await home.atHome.post('/recordings', request)).body;
}

describe('credentials', () => {
  test('a decoder is online only while its socket is open', async () => {
    const { id, credential } = await register();
    expect(await find('/decoders', id)).toMatchObject({ online: false, storageKnown: false });
    const socket = await dial(credential);
    expect(await isOnline(id)).toBe(true);
    socket.terminate();
    await expect.poll(() => isOnline(id)).toBe(false);
    expect(backend.logLines.join()).not.toContain(credential);
  });

  test('revoking ends the link and refuses requests, until a new credential is issued', async () => {
    const { id, credential } = await register();
    const socket = await dial(credential);
    await revokeDecoder(backend.platform, id);
    expect((await socket.closed)[0]).toBe(CLOSE_CODES.dismissed);
    await expect(dial(credential)).rejects.toThrow('401');
    expect(await record(id, HOUR)).toMatchObject({ code: 'decoder_revoked' });

    await dial((await reissueCredential(backend.platform, id)).credential);
    expect(await find('/decoders', id)).toMatchObject({ online: true, revoked: false });
  });

  test("a viewer's token is no credential, and wrong ones are soon turned away unread", async () => {
    const from = '192.0.2.99';
    await expect(dial(home.token)).rejects.toThrow('401');
    for (let tries = 0; tries < 30; tries++) {
      await expect(dial(newCredential(), { from })).rejects.toThrow('401');
    }
    await expect(dial(newCredential(), { from })).rejects.toThrow('429');
  });

  test('a second connection replaces the first, and the decoder stays online', async () => {
    const { id, credential } = await register();
    const first = await dial(credential);
    const second = await dial(credential);
    expect((await first.closed)[0]).toBe(CLOSE_CODES.dismissed);
    second.send(JSON.stringify(IDLE));
    await once(second, 'message');
    expect(await isOnline(id)).toBe(true);
  });

  test("a decoder cannot report on another's recording", async () => {
    const { id, start, end } = await record((await register()).id, HOUR);
    const socket = await dial((await register()).credential);
    const recordings = [{ id, state: 'done', from: start, until: end }];
    socket.send(JSON.stringify({ ...IDLE, recordings }));
    await once(socket, 'message');
    expect(await find('/recordings', id)).toMatchObject({ state: 'scheduled', confirmed: false });
  });
});

describe('limits', () => {
  test.each([
    ['text that is not JSON', ['hello'], [CLOSE_CODES.unreadable, 'Not JSON']],
    [
      'a bad field',
      [JSON.stringify({ ...IDLE, freeStorageMin: 1e12 })],
      [CLOSE_CODES.unreadable, 'Invalid freeStorageMin'],
    ],
    ['an oversized message', [' '.repeat(LINK_LIMITS.messageBytes + 1)], [1009, '']],
    [
      'too many messages',
      Array(500).fill(JSON.stringify(IDLE)),
      [CLOSE_CODES.tooFast, 'Too many messages'],
    ],
  ])('the link closes on %s', async (_what, messages, closing) => {
    const socket = await dial((await register()).credential);
    for (const message of messages) socket.send(message);
    expect(await socket.closed).toEqual(closing);
  });

  test('a decoder that falls silent goes offline', async () => {
    const { id, credential } = await register();
    vi.useFakeTimers({ toFake: ['setInterval'] });
    onTestFinished(() => vi.useRealTimers());
    const socket = await dial(credential, { autoPong: false });
    vi.advanceTimersByTime(HEARTBEAT_MS);
    await once(socket, 'ping');
    expect(await isOnline(id)).toBe(true);
    vi.advanceTimersByTime(HEARTBEAT_MS);
    await socket.closed;
    await expect.poll(() => isOnline(id)).toBe(false);
  });
});

describe('tune commands', () => {
  test('one waits for a decoder that is briefly away, and expires if it stays away', async () => {
    const decoder = await connectDecoder(backend, home.id);
    await decoder.control({ network: false });
    const inTime = await tune(decoder.id, 'two');
    await decoder.control({ network: true });
    expect(await inTime.outcome()).toBe('tuned');

    await decoder.control({ network: false });
    const tooLate = await tune(decoder.id, 'three');
    backend.clock.advance(3 * MINUTE);
    expect(await tooLate.outcome()).toBe('expired');
    await decoder.control({ network: true });
    expect(await (await tune(decoder.id, 'four')).outcome()).toBe('tuned');
    expect(decoder.box.switches.map(({ channelId }) => channelId)).toEqual(['two', 'four']);
  });

  test('one never breaks a recording, but its padding gives way', async () => {
    const decoder = await connectDecoder(backend, home.id, { tuners: 1 });
    const { id } = await record(decoder.id, 10 * MINUTE);
    await expect.poll(() => find('/recordings', id)).toMatchObject({ confirmed: true });
    backend.clock.advance(15 * MINUTE);
    expect(await (await tune(decoder.id, 'two')).outcome()).toBe('busy');
    expect(await (await tune(decoder.id, 'one')).outcome()).toBe('tuned');

    backend.clock.advance(26 * MINUTE);
    expect(await (await tune(decoder.id, 'two')).outcome()).toBe('tuned');
    await expect.poll(() => find('/recordings', id)).toMatchObject({ state: 'done', reason: null });
  });
});

test('when the first of every message is lost and the rest come twice, all is done once', async () => {
  const seen = new Set();
  const copies = (message) => {
    const text = JSON.stringify(message);
    return seen.has(text) ? 2 : (seen.add(text), 0);
  };
  const decoder = await connectDecoder(backend, home.id, { copies, heartbeatMs: 100 });
  await tune(decoder.id, 'two');
  const last = await tune(decoder.id, 'three');
  const { id } = await record(decoder.id, HOUR);
  await expect.poll(() => find('/recordings', id)).toMatchObject({ confirmed: true });
  expect(await last.outcome()).toBe('tuned');

  backend.clock.advance(2 * HOUR);
  await expect.poll(() => find('/recordings', id)).toMatchObject({ state: 'done', reason: null });
  await expect.poll(() => decoder.box.status().recordings).toEqual([]);
  expect(decoder.box.disk).toHaveLength(1);
  expect(decoder.box.switches.map(({ channelId }) => channelId)).toEqual(['two', 'three']);
});

describe('several nodes', () => {
  test('schedules and tunes reach a decoder on another node, which takes it offline when it stops', async () => {
    const other = await startTestBackend({ clock: backend.clock, env: backend.scratch.env });
    const decoder = await connectDecoder(other, home.id);
    try {
      const { id, queued } = await record(decoder.id, HOUR);
      expect(queued).toBe(false);
      await expect.poll(() => find('/recordings', id)).toMatchObject({ confirmed: true });
      expect(await (await tune(decoder.id, 'two')).outcome()).toBe('tuned');

      const mover = await register();
      const left = await dial(mover.credential, {}, other);
      await dial(mover.credential);
      await revokeDecoder(backend.platform, (await register()).id);
      expect((await left.closed)[0]).toBe(CLOSE_CODES.dismissed);
      expect(await isOnline(mover.id)).toBe(true);
    } finally {
      await other.stop();
    }
    expect(await isOnline(decoder.id)).toBe(false);
  });

  test("a killed node's decoders go offline when its lease runs out", async () => {
    const { db } = backend.platform;
    const { id, credential } = await register();
    await db
      .insert(linkNodes)
      .values({ id: 'killed', leasedUntil: sql`now() + interval '1 hour'` });
    await markConnected(backend.platform, 'killed', [credential]);
    expect(await isOnline(id)).toBe(true);
    await tune(id, 'two');

    await db
      .update(linkNodes)
      .set({ leasedUntil: sql`now()` })
      .where(eq(linkNodes.id, 'killed'));
    expect(await isOnline(id)).toBe(false);
    const [message] = await once(await dial(credential), 'message');
    expect(JSON.parse(message)).toMatchObject({ type: 'tune', channelId: 'two' });
  });
});
