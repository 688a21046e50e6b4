import { writeFile } from 'node:fs/promises';
import { charges } from '@afterglow/backend/catalogue/tables';
import { HOUR, MINUTE } from '@afterglow/core/time';
import { expect, test } from 'vitest';
import { connectDecoder } from '../support/decoders';
import { programme, xmltv } from '../support/guide-files';
import { addHousehold } from '../support/households';
import { addChannels } from '../support/listings';
import { importText } from '../support/production';
import { addTitle } from '../support/titles';
import { addLiveChannel, expectWholeCopy } from './support/live-feed';
import { catchJobRunning, guideAround, switchSoon } from './support/programs';
import { holdLock, startSingleNode } from './support/service';

const kill = (node, whileDown) => node.restart({ signal: 'SIGKILL', whileDown });

async function startWithHousehold(...channelIds) {
  const node = await startSingleNode();
  for (const id of channelIds) await addChannels(node, { id, guideId: id });
  return { node, household: await addHousehold(node) };
}

test('SIGKILL halfway through a segment loses, doubles and cuts none', async () => {
  const { node, household } = await startWithHousehold();
  const { feed, stream } = await addLiveChannel(node, household.api);
  const listedBefore = await stream.media();

  const { sendSegment } = feed;
  await new Promise((halfSent) => {
    feed.sendSegment = (response, bytes) =>
      response.write(bytes.subarray(0, bytes.length / 2), halfSent);
  });
  await kill(node, () => (feed.sendSegment = sendSegment));

  const listed = await expectWholeCopy(stream, feed);
  expect(listed.slice(0, listedBefore.length)).toEqual(listedBefore);
});

test('SIGKILL halfway through a guide import leaves the old guide, and the next import works', async () => {
  const { node, household } = await startWithHousehold('first', 'last');
  const start = Math.ceil(Date.now() / HOUR) * HOUR;
  const guideOf = (synopsis) =>
    xmltv(
      ...['first', 'last'].map((channel) =>
        Array.from({ length: 1200 }, (_, n) =>
          programme(channel, start + n * 5 * MINUTE, 5, `Short ${n}`, `<desc>${synopsis}</desc>`),
        ),
      ),
    );
  const served = () => guideAround(household.api, start, 120);
  await importText(node.scratch, 'guide', guideOf('Old'));
  const before = await served();
  expect(before).toHaveLength(2400);

  const file = `${node.scratch.dir}/new.xml`;
  await writeFile(file, guideOf('New'));
  const lock = await holdLock(node, "select from programs where channel_id = 'last' for update");
  const importing = node.operator('guide', 'import', file);
  await lock.untilAwaited();
  importing.child.kill('SIGKILL');
  await expect(importing).rejects.toMatchObject({ signal: 'SIGKILL' });
  lock.release();
  // A new process has no answer cached.
  await kill(node);
  expect(await served()).toEqual(before);

  await node.operator('guide', 'import', file);
  await expect.poll(served).toEqual(before.map((program) => ({ ...program, synopsis: 'New' })));
});

test('SIGKILL while recordings follow a new guide does not lose that job', async () => {
  const { node, household } = await startWithHousehold('sport');
  const job = await catchJobRunning(node, household, 'sport');
  await kill(node);
  await job.expectFinished();
});

test('SIGKILL during a purchase charges nothing, and after one charges once', async () => {
  const { node, household } = await startWithHousehold();
  const title = await addTitle(node);
  const buy = () => household.api.post(`/titles/${title.id}/buy`, { pin: household.pin });
  const library = async () => (await household.api.get('/entitlements')).body;

  // The entitlement is written by now, and its charge is not.
  const lock = await holdLock(node, 'lock table charges in exclusive mode');
  const unanswered = buy().catch(() => 'no answer');
  await lock.untilAwaited();
  await kill(node, lock.release);
  expect(await unanswered).toBe('no answer');
  expect(await library()).toEqual([]);
  expect(await node.platform.db.$count(charges)).toBe(0);

  const bought = await buy();
  await kill(node);
  expect(bought.status).toBe(201);
  expect(await buy()).toMatchObject({ status: 200, body: bought.body });
  expect(await library()).toEqual([bought.body]);
  expect(await node.platform.db.$count(charges)).toBe(1);
});

test("SIGKILL across an auto-switch's start, and again before its answer, switches once", async () => {
  const { node, household } = await startWithHousehold('sport');
  let losesAnswers = true;
  const decoder = await connectDecoder(node, household.id, {
    copies: ({ type }) => (type === 'tune-result' && losesAnswers ? 0 : 1),
  });
  const { start, state } = await switchSoon(node, household.api, decoder, 'sport', 4);

  await kill(node, () => expect.poll(Date.now).toBeGreaterThan(start));
  await expect.poll(() => decoder.box.switches).toHaveLength(1);
  await kill(node, () => (losesAnswers = false));

  await expect.poll(state).toBe('fired');
  expect(decoder.box.switches).toMatchObject([{ channelId: 'sport' }]);
});

test('SIGTERM finishes a purchase in flight, hands over at once and exits cleanly', async () => {
  const { node, household } = await startWithHousehold();
  const title = await addTitle(node);
  await connectDecoder(node, household.id);

  const lock = await holdLock(node, 'lock table charges in exclusive mode');
  const buying = household.api.post(`/titles/${title.id}/buy`, { pin: household.pin });
  await lock.untilAwaited();
  const exitCode = node.stop('SIGTERM');
  await expect.poll(() => node.logLines.join()).toContain('"stopping"');
  lock.release();

  expect((await buying).status).toBe(201);
  expect(await exitCode).toBe(0);
  const { stdout } = await node.operator('status', '--json');
  expect(JSON.parse(stdout)).toMatchObject({ nodes: 0, decoders: { registered: 1, online: 0 } });
});
