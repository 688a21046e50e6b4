import { execFileSync } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { addHousehold } from '../support/households';
import { S3_ENV } from '../support/s3';
import { addTitle } from '../support/titles';
import { addLiveChannel, expectListedWhole, expectWholeCopy } from './support/live-feed';
import { startNginx } from './support/nginx';
import { installService, lacksS3, startSingleNode } from './support/service';
import { startBreakableLine } from './support/tcp';

const untilFailing = (node, isFailing) =>
  expect
    .poll(node.metrics)
    .toMatchObject({ 'afterglow_feed_failing{channel="live"}': Number(isFailing) });

test('a disk that takes only half of each segment serves none of them, and nothing is lost once it has room', async () => {
  const node = await startSingleNode();
  const { api } = await addHousehold(node);
  const { feed, stream } = await addLiveChannel(node, api);
  const limitFileSize = (bytes) =>
    execFileSync('prlimit', [`--pid=${node.pid}`, `--fsize=${bytes}:`]);

  limitFileSize(47_000);
  await untilFailing(node, true);
  expect((await expectListedWhole(stream)).length).toBeLessThan(feed.aired());
  expect((await node.operator('status')).stdout).toMatch(/live +The copy could not be stored/);

  limitFileSize('unlimited');
  await expectWholeCopy(stream, feed);
  await untilFailing(node, false);
  await node.stop();
  const files = await readdir(node.scratch.env.MEDIA_DIR, { recursive: true });
  expect(files.filter((name) => name.endsWith('.partial'))).toEqual([]);
});

test.skipIf(lacksS3)(
  'while S3 is away media is refused and the rest works, and afterwards the copy is whole',
  async () => {
    const service = await installService(S3_ENV);
    const line = await startBreakableLine(S3_ENV.S3_ENDPOINT, 80);
    const node = await service.startNode({ S3_ENDPOINT: line.url });
    const { api, pin } = await addHousehold(node);
    const { feed, stream } = await addLiveChannel(node, api);
    const title = await addTitle(node);

    line.cut();
    await untilFailing(node, true);
    expect((await api.get('/ready')).body.message).toBe('The media store does not answer');
    expect((await api.post(`/titles/${title.id}/buy`, { pin })).status).toBe(201);
    const film = (await api.get(`/titles/${title.id}/stream`)).body.url;
    expect(await api.get(film)).toMatchObject({ status: 503, body: { code: 'unavailable' } });

    line.restore();
    await expectWholeCopy(stream, feed);
    await untilFailing(node, false);
    expect((await api.get(film)).status).toBe(200);
    expect(node.logLines.join()).not.toContain(S3_ENV.S3_SECRET_ACCESS_KEY);
  },
);

test.skipIf(lacksS3)(
  'while S3 is silent media is refused before nginx gives up on the nodes, so the rest works',
  async () => {
    const service = await installService(S3_ENV);
    const line = await startBreakableLine(S3_ENV.S3_ENDPOINT, 80);
    const nodes = await Promise.all([1, 2].map(() => service.startNode({ S3_ENDPOINT: line.url })));
    const nginx = await startNginx(service.scratch, nodes);
    const { api, pin } = await addHousehold(
      { ...service, ...nginx, clock: Date },
      { address: '127.0.0.1' },
    );
    const title = await addTitle(service);
    await api.post(`/titles/${title.id}/buy`, { pin });
    const film = (await api.get(`/titles/${title.id}/stream`)).body.url;

    line.freeze();
    const viewers = Array.from({ length: 20 }, (_, n) => `127.0.1.${n + 1}`);
    const statuses = async (url) =>
      new Set(
        await Promise.all(viewers.map(async (from) => (await nginx.getFrom(from, url)).status)),
      );
    expect(await statuses(film)).toEqual(new Set([503]));
    expect(await statuses('/context')).toEqual(new Set([200]));
  },
);

test.skipIf(lacksS3)('a node whose bucket does not exist is not ready', async () => {
  const node = await startSingleNode({ ...S3_ENV, S3_BUCKET: 'misspelt' });
  expect((await node.api().get('/ready')).status).toBe(503);
});
