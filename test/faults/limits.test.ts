import { once } from 'node:events';
import { truncate, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { pipeline } from 'node:stream';
import { createGzip } from 'node:zlib';
import { addDecoder } from '@afterglow/backend/decoders/registry';
import { LINK_PATH } from '@afterglow/core/decoders/protocol';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { startFeed } from '../support/feed';
import { addHousehold, AWAY } from '../support/households';
import { addLiveChannel } from './support/live-feed';
import { endless, HEAP_CAP, peakMegabytes, sendEndless } from './support/memory';
import { installService, startSingleNode } from './support/service';

const JSON_TYPE = { 'content-type': 'application/json' };

async function statusAfterPosting(url, headers, ...body) {
  const call = request(url, { method: 'POST', headers: { ...JSON_TYPE, ...headers } });
  pipeline(...body, call, () => {});
  const [{ statusCode }] = await once(call, 'response');
  call.destroy();
  return statusCode;
}

test('requests past a limit of size, nesting or range are refused in bounded memory', async () => {
  const node = await startSingleNode(HEAP_CAP);
  const { api, address } = await addHousehold(node);
  const login = `${node.url}/auth/login`;
  const endlessBody = () => endless('{"username":"', 'a');

  const floods = Array.from({ length: 50 }, () => statusAfterPosting(login, {}, endlessBody()));
  expect(new Set(await Promise.all(floods))).toEqual(new Set([413]));
  const packed = { 'content-encoding': 'gzip' };
  expect(await statusAfterPosting(login, packed, endlessBody(), createGzip())).toBe(413);
  const nested = `{"username":${'['.repeat(8000)}${']'.repeat(8000)}}`;
  expect(await statusAfterPosting(login, {}, [nested])).toBe(400);

  expect((await api.get(`/titles?q=${'a'.repeat(20_000)}`)).status).toBe(431);
  expect((await api.get('/titles?limit=1000000')).status).toBe(400);
  expect((await api.get('/guide?from=1980-01-01T00:00:00Z&to=8000-01-01T00:00:00Z')).status).toBe(
    400,
  );

  const { stream } = await addLiveChannel(node, api);
  const segment = stream.urlOf((await stream.media())[0].file);
  async function ranged(range) {
    const answer = await fetch(segment, { headers: { range, 'x-forwarded-for': address } });
    return [answer.status, (await answer.text()).length];
  }
  expect(await ranged('bytes=99999999999999-')).toEqual([416, 0]);
  expect(await ranged(`bytes=${Array(3000).fill('0-')}`)).toEqual([200, 94_000]);

  expect(await peakMegabytes(node)).toBeLessThan(500);
});

test('floods of requests and of decoder messages are cut off, and others are still served', async () => {
  const node = await startSingleNode({ ...HEAP_CAP, REQUESTS_PER_MINUTE: '50' });
  const household = await addHousehold(node);

  const flood = Array.from({ length: 300 }, () => node.api({ from: AWAY }).get('/channels'));
  const statuses = (await Promise.all(flood)).map(({ status }) => status);
  expect(statuses.filter((status) => status === 429)).toHaveLength(250);

  async function closeCodeAfter(misbehave) {
    const { credential } = await addDecoder(node.platform, household.id, {
      name: 'Den',
      tuners: 1,
    });
    const headers = { authorization: `Bearer ${credential}` };
    const socket = new WebSocket(node.url + LINK_PATH, { headers });
    await once(socket, 'open');
    misbehave(socket);
    return (await once(socket, 'close'))[0];
  }
  expect(await closeCodeAfter((socket) => socket.send('a'.repeat(70_000)))).toBe(1009);
  expect(
    await closeCodeAfter((socket) => socket.send('['.repeat(30_000) + ']'.repeat(30_000))),
  ).toBe(4400);
  expect(await closeCodeAfter((socket) => Array.from({ length: 1000 }, () => socket.pong()))).toBe(
    4429,
  );

  expect((await household.api.get('/decoders')).body).toHaveLength(3);
  expect(await peakMegabytes(node)).toBeLessThan(500);
});

const ENDLESS_FILES = [
  ['channels', '#EXTM3U\n', '#EXTINF:-1,One\n', /limit of 10 MB/],
  ['households', 'household,networks,username,email\n', '1,,,\n', /limit of 200 MB/],
  ['guide', '<tv><programme>', '<credits>', /nested 32 deep/],
  ['guide', '<tv><programme><title>', 'a', /1000000 characters/],
  ['guide', '<tv><programme channel="', 'a', /1000000 characters/],
];

test('files without end are refused by the limit that they pass, under a heap cap', async () => {
  const { operator } = await installService(HEAP_CAP);
  const server = await startFeed();
  onTestFinished(() => server.stop());

  for (const [topic, opening, repeated, message] of ENDLESS_FILES) {
    server.files['/file'] = (_request, response) =>
      sendEndless(response, opening, repeated, createGzip());
    await expect(operator(topic, 'import', `${server.url}/file`)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(message),
    });
  }
});

test('a file that is too large is refused by its size, whatever is in it', async () => {
  const { operator, scratch } = await installService(HEAP_CAP);
  const file = `${scratch.dir}/large`;
  await writeFile(file, '');
  const megabytes = { channels: 10, households: 200, titles: 200, guide: 2000 };

  for (const [topic, limit] of Object.entries(megabytes)) {
    await truncate(file, limit * 1e6 + 1);
    await expect(operator(topic, 'import', file)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(`limit of ${limit} MB`),
    });
  }
});
