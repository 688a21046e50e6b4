import { charges } from '@afterglow/backend/catalogue/tables';
import { expect, test } from 'vitest';
import { connectDecoder } from '../support/decoders';
import { addHousehold, AWAY } from '../support/households';
import { addChannels } from '../support/listings';
import { addTitle } from '../support/titles';
import { addLiveChannel, expectListedWhole, expectWholeCopy } from './support/live-feed';
import { catchJobRunning, switchSoon } from './support/programs';
import { installService } from './support/service';
import { startBreakableLine } from './support/tcp';

async function startOnBreakableLine() {
  const service = await installService();
  const line = await startBreakableLine(service.scratch.env.DATABASE_URL, 5432);
  const node = await service.startNode({ DATABASE_URL: line.url });
  return { line, node, household: await addHousehold(node) };
}

test.each(['cut', 'freeze'])(
  'through a %s of the database connection rewind and rights work, and afterwards all catches up',
  async (fault) => {
    const { line, node, household } = await startOnBreakableLine();
    const { api } = household;
    const neighbour = await addHousehold(node);
    const { feed, stream } = await addLiveChannel(node, api);
    const decoder = await connectDecoder(node, household.id);
    const { start, state } = await switchSoon(node, api, decoder, 'live', 6);

    line[fault]();
    await node.operator('households', 'suspend', neighbour.reference);
    expect(await api.get('/ready')).toMatchObject({
      status: 503,
      body: { message: 'The database does not answer' },
    });
    expect((await api.get('/health')).status).toBe(200);
    expect((await api.get('/context')).body.context).toBe('home');
    const [oldest] = await expectListedWhole(stream);
    expect((await node.api({ from: AWAY }).get(stream.urlOf(oldest.file))).status).toBe(403);
    await expect.poll(Date.now).toBeGreaterThan(start);

    line.restore();
    await expect.poll(async () => (await api.get('/ready')).status).toBe(200);
    await expectWholeCopy(stream, feed);
    await expect.poll(state).toBe('fired');
    expect(decoder.box.switches).toMatchObject([{ channelId: 'live' }]);
    await expect.poll(async () => (await neighbour.api.get('/context')).body.suspended).toBe(true);
  },
);

test('after a failover that leaves the old connections silent for good, all catches up', async () => {
  const { line, node, household } = await startOnBreakableLine();
  const { feed, stream } = await addLiveChannel(node, household.api);
  const decoder = await connectDecoder(node, household.id);
  const { state } = await switchSoon(node, household.api, decoder, 'live', 6);

  line.strand();

  await expect.poll(() => decoder.box.switches).toMatchObject([{ channelId: 'live' }]);
  await expect.poll(state).toBe('fired');
  await expectWholeCopy(stream, feed);
});

test('a job that loses the database is run again, and the backend lives on', async () => {
  const { line, node, household } = await startOnBreakableLine();
  await addChannels(node, { id: 'sport', guideId: 'sport' });
  const job = await catchJobRunning(node, household, 'sport');

  line.cut();
  await expect
    .poll(() => node.logLines.join())
    .toMatch(/Failed task \d+ \(recordings_follow_guide/);
  expect(await node.metrics()).toMatchObject({ afterglow_status_readable: 0 });
  line.restore();
  await job.expectFinished();
});

test('a purchase that loses its connection at any step gets 503, is not charged, and drains no pool', async () => {
  const { line, node, household } = await startOnBreakableLine();
  const title = await addTitle(node);
  const buy = () => household.api.post(`/titles/${title.id}/buy`, { pin: household.pin });
  const unavailable = { status: 503, body: { code: 'unavailable' } };

  line.breakOn(/begin\0/);
  for (let tries = 0; tries <= node.platform.pool.options.max; tries++) {
    expect(await buy()).toMatchObject(unavailable);
  }
  for (const statement of [/insert into "charges"/, /commit\0/]) {
    line.breakOn(statement);
    expect(await buy()).toMatchObject(unavailable);
  }

  line.restore();
  expect((await buy()).status).toBe(201);
  expect(await node.platform.db.$count(charges)).toBe(1);
});
