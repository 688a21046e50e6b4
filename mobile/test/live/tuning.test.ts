import { favouritesFirst } from '@afterglow/core/channels/favourites';
import { HOUR, MINUTE, SECOND } from '@afterglow/core/time';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { neighbourOf } from '../../src/screens/live/tuning/lineup';
import { hasNoSignal } from '../../src/screens/live/tuning/viewing';
import { channelNumbered, LIVE_DELAY, NOTICED_AFTER, switchOn } from './television';

const EIGHT = Date.parse('2027-01-15T08:00:00+01:00');

beforeEach(() => void vi.useFakeTimers({ now: EIGHT - 4 * MINUTE }));
afterEach(() => void vi.clearAllTimers().useRealTimers());

const pass = (ms) => vi.advanceTimersByTimeAsync(ms);
const expectNear = (moment, expected, within = 2 * SECOND) =>
  expect(Math.abs(moment - expected)).toBeLessThanOrEqual(within);

async function watch(platform, { back = 0, channel } = {}) {
  const tv = switchOn(platform, channel);
  await pass(SECOND);
  if (back) tv.viewing().skip(-back);
  await pass(SECOND);
  return tv;
}

async function pauseFor(tv, ms) {
  tv.viewing().playback.setPaused(true);
  await pass(ms);
  tv.viewing().playback.setPaused(false);
  await pass(SECOND);
}

function expectLive(tv) {
  expect(tv.position()).toBe('live');
  expectNear(tv.picture(), Date.now() - LIVE_DELAY);
}

describe.each(['android', 'ios'])('on %s', (platform) => {
  test('a restarted program begins at its start and plays on past its end', async () => {
    const tv = switchOn(platform);
    await pass(10 * MINUTE);
    expectLive(tv);

    tv.viewing().playFrom(EIGHT);
    await pass(SECOND);
    expectNear(tv.picture(), EIGHT + SECOND);
    await pass(31 * MINUTE);
    expectNear(tv.position(), EIGHT + 31 * MINUTE + SECOND);

    tv.viewing().playFrom('live');
    await pass(SECOND);
    expectLive(tv);
    expect(tv.addressesOpened()).toHaveLength(1);
  });

  test('skips add up, and stop at live', async () => {
    const tv = await watch(platform);
    for (let taps = 0; taps < 4; taps++) tv.viewing().skip(-10 * SECOND);
    await pass(SECOND);
    expectNear(tv.picture(), Date.now() - LIVE_DELAY - 40 * SECOND);
    for (let taps = 0; taps < 3; taps++) tv.viewing().skip(30 * SECOND);
    await pass(SECOND);
    expectLive(tv);
  });

  test('a pause inside the window resumes where it stopped', async () => {
    const tv = await watch(platform);
    const stoppedAt = tv.picture();
    await pauseFor(tv, 10 * MINUTE);
    expect(tv.picture()).toBe(stoppedAt + SECOND);
    expect(tv.onDisplaced).not.toHaveBeenCalled();
  });

  test('a pause that outlasts the window resumes just inside it, says so once, and keeps playing', async () => {
    const tv = await watch(platform, { back: 2 * HOUR + 55 * MINUTE });
    await pauseFor(tv, 10 * MINUTE);
    const opened = tv.addressesOpened().length;
    await pass(2 * MINUTE);
    expectNear(tv.picture(), Date.now() - 3 * HOUR + 10 * SECOND);
    expect(tv.onDisplaced.mock.calls).toEqual([['window-passed']]);
    expect(tv.addressesOpened()).toHaveLength(opened);
  });

  test('without timeshift, play resumes at live and says so', async () => {
    const tv = await watch(platform, { channel: channelNumbered(1, { timeshiftHours: 0 }) });
    await pauseFor(tv, MINUTE);
    expectLive(tv);
    expect(tv.onDisplaced.mock.calls).toEqual([['no-timeshift']]);
  });

  test('after a lost connection it carries on at the same position', async () => {
    const tv = await watch(platform, { back: HOUR });
    const stalledAt = tv.picture();
    tv.feed.reachable = false;
    await pass(2 * MINUTE);
    tv.feed.reachable = true;
    await pass(7 * SECOND);
    expectNear(tv.picture(), stalledAt + 4 * SECOND, 4 * SECOND);
  });

  test('after a visit elsewhere, live is live again and a rewound picture has waited', async () => {
    const [live, rewound] = [await watch(platform), await watch(platform, { back: HOUR })];
    const leftAt = rewound.picture();
    for (const tv of [live, rewound]) tv.tuner.setRunning(false);
    await pass(5 * MINUTE);
    expect(live.playersRunning()).toBe(0);
    for (const tv of [live, rewound]) tv.tuner.setRunning(true);
    await pass(SECOND);
    expectLive(live);
    expectNear(rewound.picture(), leftAt);
  });
});

test('a dead feed shows No signal, still rewinds, and comes back by itself', async () => {
  const tv = await watch('android');
  const noSignal = () => hasNoSignal(tv.viewing().store.getState());
  tv.feed.diedAt = Date.now();
  await pass(NOTICED_AFTER + 2 * SECOND);
  expect([noSignal(), tv.playersRunning()]).toEqual([true, 0]);

  tv.viewing().skip(-2 * MINUTE);
  await pass(SECOND);
  expect(noSignal()).toBe(false);
  expectNear(tv.picture(), Date.now() - 2 * MINUTE);
  await pass(2 * MINUTE);
  expect(noSignal()).toBe(true);

  tv.feed.diedAt = null;
  await pass(7 * SECOND);
  expectLive(tv);
});

test('a viewer who is live stays live when the clock jumps ahead', async () => {
  const tv = await watch('ios');
  vi.setSystemTime(Date.now() + HOUR);
  await pass(2 * SECOND);
  expectLive(tv);
});

test('a player that opened on an old playlist does not go on passing for live', async () => {
  const tv = switchOn('ios');
  tv.feed.playlistAge = HOUR;
  await pass(SECOND / 4);
  tv.feed.playlistAge = 0;
  await pass(2 * SECOND);
  expectLive(tv);
});

test('long viewing renews its address before it expires, at the same position', async () => {
  const tv = await watch('ios', { back: HOUR });
  await pass(59 * MINUTE);
  expect(new Set(tv.addressesOpened()).size).toBe(2);
  expectNear(tv.picture(), Date.now() - LIVE_DELAY - HOUR);
});

test('a refused stream asks where the viewer is, and stays stopped while it is not allowed', async () => {
  const tv = await watch('ios');
  tv.feed.allowed = false;
  tv.viewing().playback.onFailure('refused');
  await pass(10 * SECOND);
  expect(tv.onRefused).toHaveBeenCalled();
  expect(tv.playersRunning()).toBe(0);
});

describe('the second player', () => {
  const [two, three] = [2, 3].map((number) => channelNumbered(number));

  test('becomes the first without starting again, and there is never a third', async () => {
    const tv = await watch('android');
    for (const [channel, side] of [
      [three, -1],
      [two, 1],
    ]) {
      tv.tuner.ready(channel, side);
      await pass(SECOND);
      expect(tv.playersRunning()).toBe(2);
    }
    tv.tuner.tune(two, { side: 1 });
    await pass(SECOND);
    expect(tv.addressesOpened().filter((uri) => uri.startsWith(two.id))).toHaveLength(1);
    expect([tv.viewing().channelId, tv.playersRunning()]).toEqual([two.id, 1]);
  });

  test('is described once it has a picture, or has slid in without one', async () => {
    const tv = await watch('android');
    const described = () => tv.tuner.store.getState().described.channelId;
    tv.tuner.tune(two, { side: 1 });
    expect(described()).not.toBe(two.id);
    await pass(SECOND / 4);
    expect(described()).toBe(two.id);

    tv.feed.reachable = false;
    tv.tuner.tune(three, { side: 1 });
    await pass(SECOND / 2);
    expect(described()).toBe(three.id);
  });

  test('stops when the swipe is abandoned', async () => {
    const tv = await watch('android');
    tv.tuner.ready(two, 1);
    tv.tuner.release();
    await pass(SECOND);
    expect(tv.playersRunning()).toBe(1);
  });

  test('is not used again after a decoder error', async () => {
    const tv = await watch('android');
    tv.tuner.ready(two, 1);
    tv.viewing().playback.onFailure('decoder');
    await pass(SECOND);
    tv.tuner.ready(three, 1);
    await pass(SECOND);
    expect(tv.playersRunning()).toBe(1);
    expectLive(tv);
  });
});

test('neighbours follow number order and wrap, and favourites lead the strip', () => {
  const channels = [1, 5, 9].map((number) => channelNumbered(number));
  const step = (from, side) => neighbourOf(channelNumbered(from), channels, side).number;
  expect([step(1, 1), step(9, 1), step(1, -1), step(7, 1), step(7, -1)]).toEqual([5, 1, 9, 9, 5]);
  expect(favouritesFirst(channels, ['channel-9']).map(({ number }) => number)).toEqual([9, 1, 5]);
});
