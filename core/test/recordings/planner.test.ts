import { describe, expect, test } from 'vitest';
import { inTheWay, waysToMakeRoom } from '../../src/recordings/tuners';
import { at, createDesk, showing } from './desk';

const DONE = { state: 'done' };
const NO_SIGNAL = { state: 'failed', reason: 'no_signal' };

const drama = (programId, episodeKey, daysLater, time = '20:00') =>
  showing(programId, 'one', at(time, daysLater), 30, { seriesId: 'drama', episodeKey });

const windowOf = ({ recordFrom, recordUntil }) => [recordFrom, recordUntil];

const titles = (spans) => spans.map(({ title }) => title);

describe('tuners', () => {
  const A = showing('A', 'one', at('20:00'));
  const B = showing('B', 'two', at('20:30'));
  const C = showing('C', 'three', at('20:00'), 60);
  const D = showing('D', 'four', at('20:15'), 10);

  test('overlapping two programs is no conflict if they take turns', () => {
    expect(inTheWay([A, B], C, 2)).toEqual([]);
  });

  test('only what holds a tuner at the crowded time is in the way', () => {
    expect(titles(inTheWay([A, B, C], D, 2))).toEqual(['A', 'C']);
  });

  test('room is made by either of two, or else by both', () => {
    expect(waysToMakeRoom([A, B, C], D, 2).map(titles)).toEqual([['A'], ['C']]);
    expect(waysToMakeRoom([A, B], C, 1).map(titles)).toEqual([['A', 'B']]);
  });
});

describe('padding on one tuner', () => {
  test.each([
    ['is kept back to back on one channel', 'one', '20:30', ['19:58', '20:35'], ['20:28', '21:05']],
    [
      'gives way back to back on two channels',
      'two',
      '20:30',
      ['19:58', '20:30'],
      ['20:30', '21:05'],
    ],
    ['shares a short gap', 'two', '20:34', ['19:58', '20:32'], ['20:32', '21:09']],
  ])('%s', (_name, channelId, start, first, second) => {
    const desk = createDesk(1, [
      showing('A', 'one', at('20:00')),
      showing('B', channelId, at(start)),
    ]);
    desk.request('A').request('B');
    expect(windowOf(desk.booking('A'))).toEqual(first.map((time) => at(time)));
    expect(windowOf(desk.booking('B'))).toEqual(second.map((time) => at(time)));
  });

  test('an airing program records from now', () => {
    const desk = createDesk(1, [showing('A', 'one', at('20:00'))], at('20:10')).request('A');
    expect(windowOf(desk.booking('A'))).toEqual([desk.now, at('20:35')]);
  });
});

describe('a guide change', () => {
  const film = (time) => showing('Film', 'two', at(time));
  const match = (time) => showing('Match', 'three', at(time));

  test('that makes a clash lets singles beat series, and then the older request win', () => {
    const desk = createDesk(1, [drama('E1', '1', 0), film('21:00'), match('22:00')]);
    desk.request('E1', 'series').request('Film').request('Match');
    desk.relist(film('20:00'), match('20:00'));
    expect(desk.verdicts()).toEqual({ E1: 'conflict', Film: 'scheduled', Match: 'conflict' });
    expect(desk.cancel('Film').verdicts()).toMatchObject({ E1: 'conflict', Match: 'scheduled' });
    expect(desk.cancel('Match').verdicts()).toMatchObject({ E1: 'scheduled' });
  });

  test('leaves the loser unrecorded when the tuner is free only for its last minutes', () => {
    const desk = createDesk(1, [film('20:00'), match('22:00')])
      .request('Film')
      .request('Match');
    desk.relist(match('20:10')).plan({ now: at('20:35') });
    expect(desk.report('Film', DONE).verdicts()).toEqual({ Film: 'done', Match: 'conflict' });
  });

  test('never interrupts what is being recorded', () => {
    const desk = createDesk(1, [drama('E1', '1', 0), film('21:00')])
      .request('Film')
      .request('E1', 'series');
    desk.plan({ now: at('20:05') }).report('E1', { state: 'recording' });
    expect(desk.relist(film('20:15')).verdicts()).toEqual({ E1: 'recording', Film: 'conflict' });
  });

  test('that drops a program says so, and one that brings it back restores it', () => {
    const desk = createDesk(1, [film('21:00')]).request('Film');
    expect(desk.unlist('Film').verdicts()).toEqual({ Film: 'left_guide' });
    expect(desk.relist(film('22:00')).verdicts()).toEqual({ Film: 'scheduled' });
  });

  test('that drops a program during its padding keeps its replacement from being recorded', () => {
    const desk = createDesk(1, [film('21:00')]).request('Film');
    desk.plan({ now: at('20:59') }).report('Film', { state: 'recording' });
    expect(desk.unlist('Film').verdicts()).toEqual({ Film: 'left_guide' });
  });

  test('that ends a program early keeps what a decoder out of reach has recorded', () => {
    const desk = createDesk(1, [film('21:00')]).request('Film');
    desk.plan({ now: at('21:28') }).relist({ ...film('21:00'), end: at('21:25') });
    expect(desk.report('Film', DONE).verdicts()).toEqual({ Film: 'done' });
  });

  test('that moves a program into the past says so', () => {
    const desk = createDesk(1, [film('21:00')]).request('Film');
    expect(desk.relist(film('05:00')).verdicts()).toEqual({ Film: 'moved_earlier' });
  });

  test('that postpones what seemed recorded has it recorded at its real time', () => {
    const desk = createDesk(1, [match('18:00')]).request('Match');
    desk.plan({ now: at('18:35') }).report('Match', DONE);
    expect(desk.relist(match('21:00')).verdicts()).toEqual({ Match: 'scheduled' });
    desk.report('Match', DONE, match('18:00'));
    expect(desk.verdicts()).toEqual({ Match: 'scheduled' });
  });
});

describe('a recording that has lost its tuner', () => {
  const lost = () =>
    createDesk(1, [
      showing('Film', 'one', at('20:00')),
      showing('Match', 'two', at('22:00')),
      showing('Quiz', 'three', at('20:00')),
      showing('News', 'four', at('20:30')),
    ])
      .request('Film')
      .request('Match')
      .relist(showing('Match', 'two', at('20:15')));

  test('does not take the room that the viewer makes for another', () => {
    const desk = lost();
    desk.request('Quiz', 'single', [desk.booking('Film').id]);
    expect(desk.verdicts()).toEqual({ Film: 'replaced', Match: 'conflict', Quiz: 'scheduled' });
  });

  test('does not push out what has been promised since', () => {
    const desk = lost().request('News').cancel('Film');
    expect(desk.verdicts()).toMatchObject({ Match: 'conflict', News: 'scheduled' });
  });

  test('competes by age again when a guide moves it', () => {
    const desk = lost().request('News');
    desk.relist(showing('Match', 'two', at('20:30')));
    expect(desk.verdicts()).toMatchObject({ Match: 'scheduled', News: 'conflict' });
  });
});

describe('a series rule', () => {
  const twice = () =>
    createDesk(1, [
      drama('Mon', '2', 0),
      drama('Thu', '2', 3),
      showing('Film', 'two', at('20:00')),
    ]);

  test('records each episode once, and says why it passes over the repeat', () => {
    const desk = twice().request('Mon', 'series');
    expect(desk.verdicts()).toEqual({ Mon: 'scheduled' });
    expect(desk.passedOver).toMatchObject([{ programId: 'Thu', reason: 'other_showing' }]);
    desk.now = at('20:35');
    expect(desk.report('Mon', DONE).verdicts()).toEqual({ Mon: 'done' });
  });

  test('prefers the showing that it was set from', () => {
    expect(twice().request('Thu', 'series').verdicts()).toEqual({ Thu: 'scheduled' });
  });

  test('records every showing when episodes cannot be told apart', () => {
    const desk = createDesk(
      1,
      [0, 1, 2, 3, 4].map((day) => drama(`News${day}`, null, day)),
    );
    expect(Object.values(desk.request('News0', 'series').verdicts())).toEqual(
      Array(5).fill('scheduled'),
    );
  });

  test('stays on its own channel, and leaves alone what began before it', () => {
    const elsewhere = { ...drama('Elsewhere', '3', 2), channelId: 'two' };
    const desk = createDesk(
      2,
      [drama('Begun', '1', 0), drama('Next', '2', 1), elsewhere],
      at('20:10'),
    );
    expect(desk.request('Next', 'series').verdicts()).toEqual({ Next: 'scheduled' });
  });

  test('takes a later showing when the first clashes, until the tuner is freed', () => {
    const desk = twice().request('Film').request('Mon', 'series');
    expect(desk.verdicts()).toMatchObject({ Mon: 'other_showing', Thu: 'scheduled' });
    expect(desk.cancel('Film').verdicts()).toMatchObject({
      Mon: 'scheduled',
      Thu: 'other_showing',
    });
  });

  test('takes a later showing when the first fails or is replaced', () => {
    const failing = twice()
      .request('Mon', 'series')
      .plan({ now: at('20:01') });
    expect(failing.report('Mon', NO_SIGNAL).verdicts()).toEqual({
      Mon: 'no_signal',
      Thu: 'scheduled',
    });

    const desk = twice().request('Mon', 'series');
    desk.request('Film', 'single', [desk.booking('Mon').id]);
    expect(desk.verdicts()).toEqual({ Mon: 'replaced', Thu: 'scheduled', Film: 'scheduled' });
  });

  test('does not let the last minutes of one showing pass for an episode that is shown again', () => {
    const desk = twice()
      .relist(showing('Film', 'two', at('22:00', 3)))
      .request('Film')
      .request('Thu', 'series')
      .plan({ now: at('20:25') });
    desk.relist(showing('Film', 'two', at('20:00', 3)));
    expect(desk.verdicts()).toEqual({ Film: 'scheduled', Mon: 'conflict', Thu: 'conflict' });
    expect(desk.cancel('Film').verdicts()).toMatchObject({ Thu: 'scheduled' });
  });

  test('skips every showing of a cancelled episode, until it is restored', () => {
    const desk = twice().request('Mon', 'series').cancel('Mon');
    expect(desk.relist(drama('Mon', '2', 0, '20:05')).verdicts()).toEqual({ Mon: 'cancelled' });
    expect(desk.passedOver).toMatchObject([{ programId: 'Thu', reason: 'episode_cancelled' }]);
    expect(desk.request('Mon').verdicts()).toEqual({ Mon: 'scheduled' });
  });
});

describe('results', () => {
  const promised = () =>
    createDesk(1, [drama('Mon', '2', 0), drama('Thu', '2', 3)]).request('Mon', 'series');

  test('silence ends as a failure, which a late result puts right', () => {
    const desk = promised();
    expect(desk.replanAt).toBe(at('20:36'));
    desk.plan({ now: desk.replanAt });
    expect(desk.verdicts()).toEqual({ Mon: 'decoder_unreachable', Thu: 'scheduled' });
    expect(desk.report('Mon', DONE).verdicts()).toEqual({ Mon: 'done', Thu: 'other_showing' });
  });

  test.each([
    ['a late start', DONE, '20:10', '20:35'],
    ['an early stop', DONE, '19:58', '20:20'],
    ['a gap', { ...DONE, interrupted: true }, '19:58', '20:35'],
  ])('%s makes a recording partial', (_what, result, start, end) => {
    const desk = promised().plan({ now: at('20:35') });
    desk.report('Mon', result, { start: at(start), end: at(end) });
    expect(desk.booking('Mon')).toMatchObject({ state: 'done', reason: 'partial' });
  });
});

describe('a recording that lost to a repeat while the decoder was away', () => {
  function outageUntil(time) {
    const quiz = showing('Quiz', 'two', at('19:45', 3), 30, { seriesId: 'quiz' });
    const desk = createDesk(1, [drama('Mon', '2', 0), drama('Thu', '2', 3), quiz]);
    desk.request('Mon', 'series').request('Quiz', 'series');
    desk.plan({ now: desk.replanAt }).plan({ now: at(time, 3) });
    expect(desk.verdicts()).toMatchObject({ Quiz: 'conflict', Thu: 'scheduled' });
    return desk;
  }

  test.each([
    ['recording', '20:05', [{ state: 'recording' }]],
    ['no_signal', '20:20', [NO_SIGNAL]],
    ['decoder_unreachable', '20:05', []],
    ['decoder_unreachable', '20:20', []],
  ])('is "%s" when the repeat proves needless at %s', (verdict, time, results) => {
    const desk = outageUntil(time);
    desk.hear(desk.reportOf('Mon', DONE), ...results.map((told) => desk.reportOf('Quiz', told)));
    expect(desk.verdicts()).toEqual({ Mon: 'done', Quiz: verdict, Thu: 'other_showing' });
  });

  test('gives way to a repeat that is still needed', () => {
    const desk = outageUntil('19:55');
    desk.hear(desk.reportOf('Mon', NO_SIGNAL), desk.reportOf('Quiz', { state: 'recording' }));
    expect(desk.verdicts()).toEqual({ Mon: 'no_signal', Quiz: 'conflict', Thu: 'scheduled' });
  });
});

test("a conflict stands when a status with no news comes just after the winner's deadline", () => {
  const quiz = showing('Quiz', 'two', at('20:00'), 30, { seriesId: 'quiz' });
  const desk = createDesk(1, [showing('Film', 'one', at('20:00')), quiz]);
  desk.request('Film').request('Quiz', 'series');
  desk.now = desk.replanAt;
  desk.hear().report('Film', DONE);
  expect(desk.verdicts()).toEqual({ Film: 'done', Quiz: 'conflict' });
});
