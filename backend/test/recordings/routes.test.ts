import { toIso } from '@afterglow/core/time';
import { describe, expect, test } from 'vitest';
import { connectDecoder } from '../../../test/support/decoders';
import { addHousehold, AWAY } from '../../../test/support/households';
import { addChannels, addPrograms } from '../../../test/support/listings';
import { at, program, SERIES, useHousehold } from './household';
import { eventually, recorderOf } from './support';

const { backend, home, viewer, install } = useHousehold();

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
