import { once } from 'node:events';
import { newCredential } from '@afterglow/backend/decoders/credentials';
import { LINK_PATH } from '@afterglow/core/decoders/protocol';
import { expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { connectDecoder } from '../support/decoders';
import { readPictureTime, startEncoder, watchPixels } from '../support/encoder';
import { addHousehold, AWAY } from '../support/households';
import { expectPlaying } from '../support/live';
import { preparePhoneAt } from '../support/phone';
import { S3_ENV } from '../support/s3';
import { addTitle } from '../support/titles';
import { addLiveChannel, importChannels } from './support/live-feed';
import { startNginx } from './support/nginx';
import { switchSoon } from './support/programs';
import { installService, lacksS3 } from './support/service';
import { startBreakableLine } from './support/tcp';

test.skipIf(lacksS3)(
  'behind nginx on S3, the app keeps playing and an auto-switch fires while the ingesting node is killed',
  async ({ onTestFinished }) => {
    const service = await installService(S3_ENV);
    const nodes = await Promise.all([service.startNode(), service.startNode()]);
    const nginx = await startNginx(service.scratch, nodes);
    const front = { ...service, ...nginx, clock: Date };
    const encoder = await startEncoder(30);
    onTestFinished(encoder.stop);

    // With the second node down, the first gets both the channel and the decoder.
    let api, stream, decoder;
    await nodes[1].restart({
      async whileDown() {
        const household = await addHousehold(front, { address: '127.0.0.1' });
        api = household.api;
        stream = await importChannels(service, api, { studio: encoder.url });
        decoder = await connectDecoder(front, household.id);
        await expect.poll(async () => (await stream.media()).length).toBeGreaterThan(3);
      },
    });

    const { phone, open, stop } = await preparePhoneAt(nginx.url, { ignoreHTTPSErrors: true });
    onTestFinished(stop);
    await phone.addInitScript(watchPixels);
    await open();
    await expectPlaying(phone, 'studio');
    const failures = [];
    phone.on('response', (response) => response.status() >= 500 && failures.push(response.url()));
    const shown = async () => readPictureTime(await phone.evaluate('pixels()'));

    // The second ingests once the first has been killed, and one of them serves this viewer.
    for (const [round, node] of nodes.entries()) {
      // nginx leaves a node alone for a few seconds after it has failed.
      await nginx.untilUsing(nodes[1 - round]);
      const listedBefore = await stream.segments();
      const { start, state } = await switchSoon(service, api, decoder, 'studio', 3);
      await node.restart({
        signal: 'SIGKILL',
        async whileDown() {
          const killedAt = Date.now();
          await expect.poll(state).toBe('fired');
          expect(decoder.box.switches).toHaveLength(round + 1);
          expect(decoder.box.switches[round].at).toBeGreaterThanOrEqual(start);

          await expect.poll(shown).toBeGreaterThan(killedAt);
          await expectPlaying(phone, 'studio');
          expect((await stream.segments()).slice(0, listedBefore.length)).toEqual(listedBefore);
        },
      });
    }
    expect((await api.get('/channels/studio/signal')).body.gaps).toEqual([]);
    expect(failures).toEqual([]);
  },
);

test('tunes, attempt limits and revocations hold across nodes', async () => {
  const service = await installService();
  const nodes = await Promise.all([service.startNode(), service.startNode()]);
  const household = await addHousehold(nodes[0]);
  const [here, there] = nodes.map((node) =>
    node.api({ from: household.address, token: household.token }),
  );
  const { stream } = await addLiveChannel(service, there);
  const decoder = await connectDecoder(nodes[1], household.id);

  await here.post(`/decoders/${decoder.id}/tune`, { channelId: 'live' });
  await expect.poll(() => decoder.box.switches).toMatchObject([{ channelId: 'live' }]);

  const buy = `/titles/${(await addTitle(service)).id}/buy`;
  for (const api of [here, there, here, there, here]) await api.post(buy, { pin: '0000' });
  expect((await there.post(buy, { pin: household.pin })).status).toBe(429);

  await household.signOut();
  await expect.poll(async () => (await stream.get('master.m3u8')).status).toBe(403);
  expect((await there.get('/account')).status).toBe(401);
  await service.operator('decoders', 'revoke', decoder.id);
  await expect.poll(() => decoder.view().connected).toBe(false);
});

test('the request rate and wrong decoder credentials are limited across nodes, and by each without the database', async () => {
  const service = await installService({ REQUESTS_PER_MINUTE: '100' });
  const line = await startBreakableLine(service.scratch.env.DATABASE_URL, 5432);
  const [here, there] = await Promise.all([
    service.startNode(),
    service.startNode({ DATABASE_URL: line.url }),
  ]);
  const call = async (node, from = AWAY) => (await node.api({ from }).get('/context')).status;
  async function guess(node) {
    const headers = { authorization: `Bearer ${newCredential()}`, 'x-forwarded-for': AWAY };
    const [error] = await once(new WebSocket(node.url + LINK_PATH, { headers }), 'error');
    return Number(/\d+$/.exec(error.message));
  }
  const times = (count, ask) => Promise.all(Array.from({ length: count }, ask));
  // Too seldom for the second node to reach a limit by its own count.
  const SELDOM = { interval: 2500 };

  expect(new Set(await times(100, () => call(here)))).toEqual(new Set([200]));
  await expect.poll(() => call(there), SELDOM).toBe(429);
  expect(new Set(await times(30, () => guess(here)))).toEqual(new Set([401]));
  await expect.poll(() => guess(there), SELDOM).toBe(429);

  line.freeze();
  const statuses = await times(110, () => call(there, '192.0.2.44'));
  expect(statuses.sort()).toEqual([...Array(100).fill(200), ...Array(10).fill(429)]);
});
