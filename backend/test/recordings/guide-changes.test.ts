import { DAY, HOUR, toIso } from '@afterglow/core/time';
import { expect, test } from 'vitest';
import { addChannels } from '../../../test/support/listings';
import { at, SERIES, useHousehold } from './household';
import { comingPrograms, eventually, publishGuide } from './support';

const { backend, home, viewer, install } = useHousehold();

async function startChannel(channelId, programs) {
  const publish = (listed) =>
    publishGuide(
      backend,
      listed.map((one) => ({ channelId, ...one })),
    );
  await addChannels(backend, { id: channelId, guideId: channelId });
  await publish(programs);
  return { publish, listed: await comingPrograms(backend, channelId, DAY) };
}

test('a new guide moves a recording without losing or doubling it, and says so while its program is gone', async () => {
  const decoder = await install();
  const news = { title: 'The Mornign News', start: at('09:00'), end: at('10:30') };
  const { publish, listed } = await startChannel('news', [news]);
  const { id } = (await viewer.record(decoder, listed[0])).body;

  for (const change of [
    {},
    { start: at('09:00:45') },
    { end: at('10:28') },
    { start: at('09:40') },
    { title: 'The Morning News' },
  ]) {
    await publish([Object.assign(news, change)]);
    const expected = [{ id, title: news.title, start: toIso(news.start), end: toIso(news.end) }];
    expect(await viewer.list()).toMatchObject(expected);
    await eventually(decoder.box.schedule).toMatchObject(expected);
  }

  await publish([{ ...news, title: 'Cookery School' }]);
  expect(await viewer.list()).toMatchObject([{ id, title: news.title, reason: 'left_guide' }]);
  await eventually(decoder.box.schedule).toEqual([]);

  await publish([news]);
  await eventually(viewer.list).toMatchObject([{ id, state: 'scheduled', confirmed: true }]);
});

test('a new guide adds new episodes, and leaves a cancelled one cancelled across a restart', async () => {
  const decoder = await install();
  const episode = (index, time = '20:00') => ({
    title: 'Saga',
    start: at(time, index),
    xmltv_ns: `0.${index}.`,
  });
  const { publish, listed } = await startChannel('saga', [episode(0), episode(1), episode(2)]);
  const { ruleId } = (await viewer.record(decoder, listed[0], SERIES)).body;
  const [, second] = await viewer.list();
  await viewer.cancel(second);

  await publish([episode(0), episode(1, '20:05'), episode(2)]);
  await backend.restart();
  await publish([episode(0), episode(1, '20:05'), episode(2), episode(3)]);
  expect(await viewer.verdicts()).toEqual(['scheduled', 'cancelled', 'scheduled', 'scheduled']);
  await viewer.record(decoder, { id: second.programId }, SERIES);
  await eventually(decoder.box.schedule).toHaveLength(4);

  await home.atHome.delete(`/series-rules/${ruleId}`);
  await publish([episode(4)]);
  expect(await viewer.verdicts()).toEqual(Array(4).fill('series_cancelled'));
  await eventually(decoder.box.schedule).toEqual([]);
  await viewer.record(decoder, listed[0], SERIES);
  expect(await viewer.verdicts()).toEqual(Array(5).fill('scheduled'));
});

test('a new guide tells a repeat from a new episode, and uses the repeat if the first showing fails', async () => {
  const decoder = await install();
  const { publish, listed } = await startChannel('mixed', [
    ...[0, 1, 2, 3, 4].map((day) => ({
      title: 'News',
      start: at('18:00', day),
      dd_progid: 'SH00000001.0000',
    })),
    ...[0, 3].map((day) => ({
      title: 'Drama',
      start: at('20:00', day),
      xmltv_ns: '0.1.',
      dd_progid: `EP00000002.001${day}`,
    })),
    ...[0, 1].map((part) => ({
      title: 'Epic',
      start: at('21:00', part),
      xmltv_ns: `0.2.${part}/2`,
    })),
  ]);
  for (const first of listed) await viewer.record(decoder, first, SERIES);
  expect(await viewer.active()).toEqual(['Drama', 'Epic', 'Epic', ...Array(5).fill('News')]);

  const drama = async () => (await viewer.list()).filter(({ title }) => title === 'Drama');
  await decoder.control({ online: false });
  backend.clock.set(at('20:45'));
  await eventually(drama).toMatchObject([{ state: 'failed' }, { state: 'scheduled' }]);
  await decoder.control({ online: true });
  await eventually(drama).toMatchObject([{}, { confirmed: true }]);

  backend.clock.set(at('20:00', 3) + HOUR);
  await eventually(drama).toMatchObject([{}, { state: 'done' }]);
  await publish([{ title: 'Drama', start: at('20:00', 6), xmltv_ns: '0.1.' }]);
  expect(await drama()).toHaveLength(2);
});
