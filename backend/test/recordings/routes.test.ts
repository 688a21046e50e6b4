import { DAY, HOUR, MINUTE, toIso } from '@afterglow/core/time';
import { beforeEach, describe, expect, test } from 'vitest';
import { useBackend } from '../../../test/support/backend';
import { connectDecoder } from '../../../test/support/decoders';
import { addHousehold, AWAY } from '../../../test/support/households';
import { addChannels, addPrograms } from '../../../test/support/listings';
import { runOperator } from '../../../test/support/operator';
import { changeDecoder, removeDecoder, revokeDecoder } from '../../src/decoders/registry';
import { comingPrograms, eventually, publishGuide, recorderOf } from './support';

const SERIES = { kind: 'series' };

const at = (time, daysLater = 0) => Date.parse(`2031-03-03T${time}Z`) + daysLater * DAY;

const backend = useBackend();
let home;
let viewer;

beforeEach(async () => {
  backend.clock.set(at('06:00'));
  home = await addHousehold(backend);
  viewer = recorderOf(home);
});

const install = (tuners, name) => connectDecoder(backend, home.id, { tuners, name });

const program = (title, channelId, time, minutes = 30) => ({
  title,
  channelId,
  start: at(time),
  minutes,
});

const addQuiz = async () => (await addPrograms(backend, program('Quiz', 'one', '20:00')))[0];

describe('a single recording', () => {
  test('goes from scheduled to recording to done on the decoder', async () => {
    const decoder = await install();
    const quiz = await addQuiz();
    const { status, body } = await viewer.record(decoder, quiz, { createdFrom: 'watch' });
    expect(status).toBe(201);
    expect(body).toMatchObject({
      programId: quiz.id,
      state: 'scheduled',
      createdFrom: 'watch',
      storageFull: false,
    });
    await eventually(viewer.list).toMatchObject([{ id: body.id, confirmed: true }]);

    backend.clock.set(at('19:59'));
    await eventually(viewer.verdicts).toEqual(['recording']);
    backend.clock.set(at('20:35'));
    await eventually(viewer.verdicts).toEqual(['done']);
    expect(decoder.box.disk).toMatchObject([{ from: at('19:58'), until: at('20:35') }]);
    expect((await home.atHome.get('/decoders')).body).toMatchObject([
      { freeStorageMin: 6000 - 37 },
    ]);
    expect((await viewer.cancel(body)).body.code).toBe('recording_finished');
  });

  test('of an airing program starts now, and stops when it is cancelled', async () => {
    const decoder = await install();
    backend.clock.set(at('20:10'));
    const { body } = await viewer.record(decoder, await addQuiz());
    expect(body.startedLate).toBe(true);
    await eventually(() => decoder.view().recording).toEqual(['Quiz']);
    const taps = [await viewer.cancel(body), await viewer.cancel(body)];
    expect(taps).toMatchObject([{ status: 204 }, { status: 204 }]);
    await eventually(decoder.view).toMatchObject({ recording: [], scheduled: 0 });
    expect(await viewer.verdicts()).toEqual(['cancelled']);
  });

  test('is queued for an offline decoder, which gets it on its return', async () => {
    const decoder = await install();
    await decoder.control({ online: false });
    expect(await viewer.record(decoder, await addQuiz())).toMatchObject({
      status: 202,
      body: { queued: true, confirmed: false },
    });
    await decoder.control({ online: true });
    await eventually(viewer.list).toMatchObject([{ state: 'scheduled', confirmed: true }]);
  });

  test.each([
    ['online', 'decoder_off'],
    ['network', 'done'],
  ])('fails while "%s" is off, and the decoder later tells that it was %s', async (plug, truth) => {
    const decoder = await install();
    await viewer.record(decoder, await addQuiz());
    await eventually(viewer.list).toMatchObject([{ confirmed: true }]);
    await decoder.control({ [plug]: false });
    backend.clock.set(at('21:00'));
    await eventually(viewer.list).toMatchObject([
      { state: 'failed', reason: 'decoder_unreachable' },
    ]);
    await decoder.control({ [plug]: true });
    await eventually(viewer.verdicts).toEqual([truth]);
  });

  test('on a full disk is scheduled with a warning, fails with that reason, and can be tried again', async () => {
    const decoder = await install();
    await decoder.control({ diskFull: true });
    expect(await viewer.record(decoder, await addQuiz())).toMatchObject({
      status: 201,
      body: { storageFull: true },
    });
    backend.clock.set(at('20:01'));
    await eventually(viewer.verdicts).toEqual(['disk_full']);

    await decoder.control({ diskFull: false });
    await viewer.record(decoder, { id: (await viewer.list())[0].programId });
    await eventually(viewer.verdicts).toEqual(['recording']);
  });

  test('is made once by a double tap', async () => {
    const [decoder, quiz] = [await install(), await addQuiz()];
    const answers = await Promise.all([1, 2, 3].map(() => viewer.record(decoder, quiz)));
    const [only, ...others] = await viewer.list();
    expect(answers.map(({ body }) => body.id)).toEqual([only.id, only.id, only.id]);
    expect(others).toEqual([]);
  });
});

describe('refusals', () => {
  test('name an ended or unknown program, and a series that is none', async () => {
    const [decoder, quiz] = [await install(), await addQuiz()];
    expect((await viewer.record(decoder, quiz, SERIES)).body.code).toBe('not_a_series');
    expect((await viewer.record(decoder, { id: 'unknown' })).status).toBe(404);
    backend.clock.set(at('20:30'));
    expect((await viewer.record(decoder, quiz)).body.code).toBe('program_ended');
    expect(await viewer.list()).toEqual([]);
  });

  test("keep a household's decoders, recordings and rules from everyone else", async () => {
    const decoder = await install();
    const [soap] = await addPrograms(backend, {
      ...program('Soap', 'one', '19:00'),
      seriesId: 'soap',
    });
    const { body } = await viewer.record(decoder, soap, SERIES);
    const neighbours = await addHousehold(backend);
    const neighbour = recorderOf(neighbours);

    expect((await neighbour.record(decoder, soap)).status).toBe(404);
    expect((await neighbour.cancel(body)).status).toBe(404);
    expect((await neighbours.atHome.delete(`/series-rules/${body.ruleId}`)).status).toBe(404);
    for (const path of ['/decoders', '/recordings', '/series-rules']) {
      expect((await neighbours.atHome.get(path)).body).toEqual([]);
      expect((await backend.api({ from: AWAY }).get(path)).status).toBe(401);
      expect((await home.away.get(path)).body).toHaveLength(1);
    }
    await neighbour.record(await connectDecoder(backend, neighbours.id), soap, {
      replace: [body.id],
    });
    expect(await viewer.verdicts()).toEqual(['scheduled']);
  });
});

describe('conflicts', () => {
  test('name only the programs in the way, and every way out that is offered works', async () => {
    await addChannels(backend, { id: 'four' });
    const [decoder, spare] = [await install(2), await install(1, 'Bedroom')];
    const [a, b, c, d, laterD] = await addPrograms(
      backend,
      program('A', 'one', '20:00'),
      program('B', 'two', '20:30'),
      program('C', 'three', '20:00', 60),
      program('D', 'four', '20:15', 10),
      program('D', 'four', '23:15', 10),
    );
    for (const fitting of [a, b, c])
      expect((await viewer.record(decoder, fitting)).status).toBe(201);

    const { status, body } = await viewer.record(decoder, d);
    expect(status).toBe(409);
    expect(body).toMatchObject({
      message: 'Living room is recording A and C then',
      conflicts: [{ title: 'A' }, { title: 'C' }],
      otherDecoders: [{ id: spare.id }],
      otherShowing: { id: laterD.id },
    });
    expect(await viewer.active()).toEqual(['A', 'B', 'C']);

    await viewer.record(spare, d);
    await viewer.record(decoder, laterD);
    await viewer.record(decoder, d, { replace: body.replacements[1] });
    expect(await viewer.active()).toEqual(['A', 'B', 'D', 'D', 'D']);
  });

  test('leave one winner of the last tuner', async () => {
    const decoder = await install(1);
    const rivals = await addPrograms(
      backend,
      ...[...'abcdef'].map((name) => program(name, name, '20:00')),
    );
    const answers = await Promise.all(rivals.map((rival) => viewer.record(decoder, rival)));
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409, 409, 409]);
  });

  test('never come of padding', async () => {
    const decoder = await install(1);
    const pair = await addPrograms(
      backend,
      program('A', 'one', '20:00'),
      program('B', 'two', '20:30'),
    );
    for (const next of pair) await viewer.record(decoder, next);
    const meeting = toIso(at('20:30'));
    await eventually(decoder.box.schedule).toMatchObject([
      { recordUntil: meeting },
      { recordFrom: meeting },
    ]);
  });

  test('of one episode do not refuse the series, and a freed tuner is used', async () => {
    const decoder = await install(1);
    const { body: quiz } = await viewer.record(decoder, await addQuiz());
    const talk = { title: 'Talk', channelId: 'two', seriesId: 'talk' };
    const [first] = await addPrograms(
      backend,
      ...[0, 1].map((day) => ({ ...talk, start: at('20:10', day) })),
    );
    const { status, body } = await viewer.record(decoder, first, SERIES);
    expect([status, body.series]).toMatchObject([201, { scheduled: 1, clashing: 1 }]);
    await viewer.cancel(quiz);
    expect(await viewer.verdicts()).toEqual(['cancelled', 'scheduled', 'scheduled']);
  });

  test('with a repeat end when a decoder returns with the first showing', async () => {
    const decoder = await install(1);
    const crime = { title: 'Crime', channelId: 'one', seriesId: 'crime', episodeKey: 's1e1' };
    const [first, , chat] = await addPrograms(
      backend,
      ...[0, 1].map((day) => ({ ...crime, start: at('20:00', day) })),
      { title: 'Chat', channelId: 'two', seriesId: 'chat', start: at('19:45', 1) },
    );
    await viewer.record(decoder, first, SERIES);
    await eventually(viewer.list).toMatchObject([{ confirmed: true }]);
    await decoder.control({ network: false });
    backend.clock.set(at('21:00'));
    await viewer.record(decoder, chat, SERIES);
    expect(await viewer.verdicts()).toEqual(['decoder_unreachable', 'conflict', 'scheduled']);

    backend.clock.set(at('20:20', 1));
    await decoder.control({ network: true });
    await eventually(viewer.verdicts).toEqual(['done', 'decoder_unreachable', 'other_showing']);
  });
});

describe('a new guide', () => {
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

  test('moves a recording without losing or doubling it, and says so while its program is gone', async () => {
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

  test('adds new episodes, and leaves a cancelled one cancelled across a restart', async () => {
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

  test('tells a repeat from a new episode, and uses the repeat if the first showing fails', async () => {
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
});

describe('the operator', () => {
  const operator = (...words) => runOperator(backend.scratch.env, ...words);

  test('adds a decoder, and is told why it did not record', async () => {
    backend.clock.set(Date.now() - 2 * HOUR);
    const added = JSON.parse(
      (await operator('decoders', 'add', home.reference, 'Loft', '--json')).stdout,
    );
    expect(added).toMatchObject({ name: 'Loft', tuners: 2, credential: expect.any(String) });
    const [quiz] = await addPrograms(backend, {
      title: 'Quiz',
      channelId: 'one',
      start: backend.clock.now() + MINUTE,
    });
    await viewer.record(added, quiz);
    backend.clock.advance(HOUR);
    await eventually(viewer.verdicts).toEqual(['decoder_unreachable']);

    const { stdout } = await operator('households', 'show', home.reference);
    expect(stdout).toMatch(/Loft.*never connected.*Quiz.*failed.*out of reach/s);
  });

  test('takes a tuner away, and can remove a decoder only once it is revoked', async () => {
    const decoder = await install(2);
    const pair = await addPrograms(
      backend,
      program('A', 'one', '20:00'),
      program('B', 'two', '20:10'),
    );
    for (const next of pair) await viewer.record(decoder, next);
    await expect(changeDecoder(backend.platform, decoder.id, { tuners: 0 })).rejects.toThrow(
      '1 to 16',
    );
    await changeDecoder(backend.platform, decoder.id, { tuners: 1 });
    await eventually(viewer.verdicts).toEqual(['scheduled', 'conflict']);

    await expect(removeDecoder(backend.platform, decoder.id)).rejects.toThrow('in use');
    await revokeDecoder(backend.platform, decoder.id);
    await removeDecoder(backend.platform, decoder.id);
    expect(await viewer.list()).toEqual([]);
  });
});
