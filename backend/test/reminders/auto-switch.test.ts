import { MINUTE, SECOND, toIso } from '@afterglow/core/time';
import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { useBackend } from '../../../test/support/backend';
import { connectDecoder } from '../../../test/support/decoders';
import { addHousehold, AWAY } from '../../../test/support/households';
import { addChannels, addPrograms } from '../../../test/support/listings';
import { tunes } from '../../src/decoders/tables';
import { enqueueGuideFollowUps } from '../../src/guide/follow-ups';
import { programs } from '../../src/guide/tables';
import { startFiring } from '../../src/reminders/firing';

const backend = useBackend();

beforeAll(() => addChannels(backend, { id: 'one' }, { id: 'two' }));

const inMinutes = (minutes) => backend.clock.now() + minutes * MINUTE;

async function addProgram(title, channelId, start) {
  const [program] = await addPrograms(backend, { title, channelId, start });
  return program;
}

/** Without a start, the program leaves the guide. */
async function moveProgram({ id, channelId }, start, { followUps = true } = {}) {
  const { db } = backend.platform;
  const change = start
    ? db.update(programs).set({ start: new Date(start), end: new Date(+start + 30 * MINUTE) })
    : db.delete(programs);
  await change.where(eq(programs.id, id));
  if (followUps) await enqueueGuideFollowUps(db, [channelId]);
}

/** A household with a decoder, and a quiz that starts in ten minutes. */
async function livingRoom(decoderOptions) {
  const { id, atHome: api } = await addHousehold(backend);
  const decoder = await connectDecoder(backend, id, decoderOptions);
  const tune = (body) => api.post(`/decoders/${decoder.id}/tune`, body);
  const listed = async () => (await api.get('/reminders')).body;
  return {
    api,
    decoder,
    tune,
    quiz: await addProgram('Quiz', 'one', inMinutes(10)),
    expectListed: (expected) => expect.poll(listed).toMatchObject(expected),
    channelsShown: () => decoder.box.switches.map(({ channelId }) => channelId),
  };
}

test('the decoder switches once, and not before the start, however many nodes and taps', async () => {
  const { tune, quiz, decoder, expectListed, channelsShown } = await livingRoom();
  for (let node = 0; node < 3; node++) onTestFinished(startFiring(backend.platform).stop);

  const answers = await Promise.all([1, 2, 3].map(() => tune({ programId: quiz.id })));
  for (const { status, body } of answers) expect([status, body]).toEqual([201, answers[0].body]);
  await expectListed([{ type: 'autoSwitch', state: 'pending', fireAt: quiz.start.toISOString() }]);

  backend.clock.set(quiz.start - 600);
  await expectListed([{ state: 'fired', reason: null }]);
  expect(channelsShown()).toEqual(['one']);
  expect(decoder.box.switches[0].at).toBeGreaterThanOrEqual(+quiz.start);
});

test('switches that fall due during a restart are carried out in order', async () => {
  const { tune, quiz, expectListed, channelsShown } = await livingRoom();
  const weather = await addProgram('Weather', 'two', quiz.start - 5 * SECOND);
  await tune({ programId: quiz.id });
  await tune({ programId: weather.id });

  await backend.restart(() => backend.clock.set(+quiz.start + SECOND));

  await expectListed([{ state: 'fired' }, { state: 'fired' }]);
  expect(channelsShown()).toEqual(['two', 'one']);
});

test.each([
  ['earlier', -5],
  ['later', 20],
])('a switch follows a program that moves %s', async (_name, minutes) => {
  const { tune, quiz, expectListed, channelsShown } = await livingRoom();
  const { body } = await tune({ programId: quiz.id });
  const start = +quiz.start + minutes * MINUTE;

  await moveProgram(quiz, start);
  await expectListed([{ id: body.id, state: 'pending', fireAt: toIso(start) }]);

  backend.clock.set(start);
  await expectListed([{ state: 'fired' }]);
  expect(channelsShown()).toEqual(['one']);
});

test('the old time never fires, even if it comes before the new guide has been followed', async () => {
  const { tune, quiz, expectListed, channelsShown } = await livingRoom();
  await tune({ programId: quiz.id });
  const start = inMinutes(40);
  await moveProgram(quiz, start, { followUps: false });

  backend.clock.set(quiz.start);

  await expectListed([{ state: 'pending', fireAt: toIso(start) }]);
  expect(channelsShown()).toEqual([]);
});

describe('a guide change in the last second', () => {
  /** Stops the clock once the switch's command is written, until the test sets it going. */
  async function atLastSecond() {
    const room = await livingRoom();
    const { body } = await room.tune({ programId: room.quiz.id });
    const stopped = vi.spyOn(backend.clock, 'now').mockReturnValue(room.quiz.start - SECOND);
    onTestFinished(() => stopped.mockRestore());
    await expect.poll(async () => backend.platform.db.$count(tunes, eq(tunes.id, body.id))).toBe(1);
    return { ...room, runFrom: (moment) => (backend.clock.set(moment), stopped.mockRestore()) };
  }

  test('moves the switch', async () => {
    const { quiz, decoder, expectListed, runFrom } = await atLastSecond();
    const start = +quiz.start + 20 * MINUTE;
    await moveProgram(quiz, start);
    await expectListed([{ state: 'pending', fireAt: toIso(start) }]);

    runFrom(start);
    await expectListed([{ state: 'fired' }]);
    expect(decoder.box.switches).toMatchObject([{ channelId: 'one' }]);
  });

  test.for([0, 3])('counts even if followed only %i min after the old time', async (minutes) => {
    const { quiz, tune, expectListed, channelsShown, runFrom } = await atLastSecond();
    const start = +quiz.start + 20 * MINUTE;
    await moveProgram(quiz, start, { followUps: false });

    runFrom(+quiz.start + minutes * MINUTE);
    await tune({ channelId: 'two' });
    expect(channelsShown()).toEqual(['two']);

    await enqueueGuideFollowUps(backend.platform.db, [quiz.channelId]);
    await expectListed([{ state: 'pending', fireAt: toIso(start) }]);
    backend.clock.set(start);
    await expectListed([{ state: 'fired' }]);
    expect(channelsShown()).toEqual(['two', 'one']);
  });

  test('does not let a newer switch take its moment', async () => {
    const { quiz, tune, expectListed } = await atLastSecond();
    const match = await addProgram('Match', 'two', inMinutes(30));
    await tune({ programId: match.id });
    await moveProgram(match, quiz.start);
    await expectListed([{ state: 'pending' }, { title: 'Match', reason: 'clash' }]);
  });

  test('drops it if the program has gone', async () => {
    const { quiz, tune, expectListed, channelsShown, runFrom } = await atLastSecond();
    await moveProgram(quiz, null);
    await expectListed([{ state: 'cancelled', reason: 'left_guide' }]);

    runFrom(quiz.start);
    await tune({ channelId: 'two' });
    expect(channelsShown()).toEqual(['two']);
  });
});

test('a switch is dropped with a reason when its program leaves the guide', async () => {
  const { tune, quiz, expectListed } = await livingRoom();
  await tune({ programId: quiz.id });
  await moveProgram(quiz, null);
  await expectListed([{ title: 'Quiz', state: 'cancelled', reason: 'left_guide' }]);
});

test('a second switch at the same moment asks which to keep', async () => {
  const { tune, quiz, expectListed } = await livingRoom();
  const match = await addProgram('Match', 'two', quiz.start);

  const answers = await Promise.all([quiz, match].map(({ id }) => tune({ programId: id })));
  const [winner, loser] = answers.toSorted((a, b) => a.status - b.status);
  expect([winner.status, loser.status]).toEqual([201, 409]);
  expect(loser.body).toMatchObject({ code: 'switch_conflict', conflict: winner.body });

  const refused = [quiz, match][answers.indexOf(loser)];
  await tune({ programId: refused.id, replace: true });
  await expectListed([{ title: refused.title, state: 'pending' }]);
});

test('when a new guide makes two switches clash, the older one stays', async () => {
  const { tune, quiz, expectListed } = await livingRoom();
  const match = await addProgram('Match', 'two', inMinutes(30));
  await tune({ programId: quiz.id });
  await tune({ programId: match.id });

  await moveProgram(quiz, match.start);

  await expectListed([
    { title: 'Quiz', state: 'pending' },
    { title: 'Match', state: 'cancelled', reason: 'clash' },
  ]);
});

test.each([
  [30, { state: 'fired' }, ['one']],
  [121, { state: 'cancelled', reason: 'missed' }, []],
])('a decoder that comes back %i s late gives %j', async (seconds, fate, shown) => {
  const { tune, quiz, decoder, expectListed, channelsShown } = await livingRoom();
  await decoder.control({ online: false });
  await tune({ programId: quiz.id });

  backend.clock.set(+quiz.start + seconds * SECOND);
  await decoder.control({ online: true });

  await expectListed([fate]);
  expect(channelsShown()).toEqual(shown);
});

test('no switch breaks a recording', async () => {
  const { api, tune, quiz, decoder, expectListed } = await livingRoom({ tuners: 1 });
  const film = await addProgram('Film', 'two', inMinutes(5));
  await api.post('/recordings', { decoderId: decoder.id, programId: film.id, kind: 'single' });
  await tune({ programId: quiz.id });
  await expect.poll(() => decoder.view().scheduled).toBe(1);

  backend.clock.set(quiz.start);

  await expectListed([{ state: 'cancelled', reason: 'tuners_busy' }]);
  expect((await tune({ channelId: 'one' })).body.code).toBe('tuners_busy');
  expect(decoder.view().recording).toEqual(['Film']);
});

test('a cancelled switch does not fire, and one for a program on air fires at once', async () => {
  const { api, tune, quiz, expectListed, channelsShown } = await livingRoom();
  const film = await addProgram('Film', 'two', inMinutes(0));
  const { body } = await tune({ programId: quiz.id });
  expect((await api.delete(`/reminders/${body.id}`)).status).toBe(204);

  backend.clock.set(quiz.start);
  await tune({ programId: film.id });

  await expectListed([{ title: 'Film', state: 'fired' }]);
  expect(channelsShown()).toEqual(['two']);
});

test('switching now answers when the decoder has done it, or says that it cannot', async () => {
  const { tune, decoder, channelsShown } = await livingRoom();
  expect((await tune({ channelId: 'two' })).status).toBe(200);
  expect(channelsShown()).toEqual(['two']);

  await decoder.control({ online: false });
  expect((await tune({ channelId: 'one' })).body.code).toBe('decoder_unreachable');
});

test('a request that makes no sense is refused and stores nothing', async () => {
  const { tune, quiz, expectListed } = await livingRoom();
  const ended = await addProgram('Breakfast', 'one', inMinutes(-60));
  const bodies = [
    {},
    { programId: quiz.id, channelId: 'one' },
    { programId: 'none' },
    { channelId: 'none' },
    { programId: ended.id },
  ];

  const answers = await Promise.all(bodies.map(tune));

  expect(answers.map(({ status }) => status)).toEqual([400, 400, 404, 404, 422]);
  expect(answers[0].body.message).toBe('Give either programId or channelId');
  await expectListed([]);
});

test("nobody sees or changes another household's switches", async () => {
  const { tune, quiz, decoder, expectListed } = await livingRoom();
  const { body } = await tune({ programId: quiz.id });
  const { api: neighbour } = await addHousehold(backend);
  const tuneAs = (api) => api.post(`/decoders/${decoder.id}/tune`, { channelId: 'two' });

  expect((await neighbour.get('/reminders')).body).toEqual([]);
  expect((await neighbour.delete(`/reminders/${body.id}`)).status).toBe(404);
  expect((await tuneAs(neighbour)).status).toBe(404);
  expect((await tuneAs(backend.api({ from: AWAY }))).status).toBe(401);
  await expectListed([{ state: 'pending' }]);
});
