import fc from 'fast-check';
import { expect, test } from 'vitest';
import { afterEvent } from '../../src/downloads/download';
import { arrangeQueue, hasRoomFor, SPACE_MARGIN } from '../../src/downloads/queue';

const ON_WIFI = { connection: 'wifi', wifiOnly: true, householdId: 'ours' };

const queued = (id, rest) => ({
  id,
  householdId: 'ours',
  state: 'queued',
  reason: null,
  failures: 0,
  bytesTotal: 1000,
  bytesDone: 0,
  ...rest,
});

const statesOf = (downloads) => downloads.map(({ state, reason }) => reason ?? state);

test('the oldest download runs, and the next when it is done', () => {
  const [first, second] = arrangeQueue([queued('a'), queued('b')], ON_WIFI);
  expect(statesOf([first, second])).toEqual(['downloading', 'queued']);
  const later = arrangeQueue([afterEvent(first, { type: 'verified' }), second], ON_WIFI);
  expect(statesOf(later)).toEqual(['done', 'downloading']);
});

test.each([
  [{ connection: 'cellular' }, 'wifi'],
  [{ connection: 'cellular', wifiOnly: false }, 'downloading'],
  [{ connection: 'none' }, 'network'],
  [{ householdId: null }, 'sign-in'],
  [{ householdId: 'theirs' }, 'sign-in'],
])('under %o a download is at "%s", and runs again afterwards', (change, expected) => {
  const during = arrangeQueue([queued('a', { bytesDone: 400 })], { ...ON_WIFI, ...change });
  expect(statesOf(during)).toEqual([expected]);
  expect(arrangeQueue(during, ON_WIFI)).toMatchObject([{ state: 'downloading', bytesDone: 400 }]);
});

test('Wi-Fi coming back does not undo a pause by the viewer', () => {
  const paused = [afterEvent(queued('a'), { type: 'pause' })];
  const away = arrangeQueue(paused, { ...ON_WIFI, connection: 'cellular' });
  expect(statesOf(arrangeQueue(away, ON_WIFI))).toEqual(['viewer']);
});

test('a failing transfer is retried three times, and three more after Retry', () => {
  function attemptsUntilFailed(download) {
    let attempts = 0;
    for (; download.state !== 'failed'; attempts++) {
      const [running] = arrangeQueue([download], ON_WIFI);
      download = afterEvent(running, { type: 'failure', reason: 'transfer' });
    }
    return { attempts, download };
  }
  const first = attemptsUntilFailed(queued('a'));
  expect(first.attempts).toBe(4);
  expect(attemptsUntilFailed(afterEvent(first.download, { type: 'resume' })).attempts).toBe(4);
});

test('a full disk is not retried', () => {
  const running = queued('a', { state: 'downloading' });
  expect(afterEvent(running, { type: 'failure', reason: 'space' })).toMatchObject({
    state: 'failed',
    reason: 'space',
  });
});

test('the space check counts what queued downloads still need', () => {
  const waiting = [queued('a', { bytesDone: 400 }), queued('b', { state: 'failed' })];
  expect(hasRoomFor(500, SPACE_MARGIN + 1100, waiting)).toBe(true);
  expect(hasRoomFor(500, SPACE_MARGIN + 1099, waiting)).toBe(false);
});

test('whatever happens, at most one download runs, and only where it may', () => {
  const step = fc.record({
    target: fc.nat(2),
    event: fc.record({
      type: fc.constantFrom('pause', 'resume', 'verified', 'lost', 'progress', 'failure'),
      bytesDone: fc.nat(1500),
      reason: fc.constantFrom('space', 'transfer'),
    }),
    conditions: fc.record({
      connection: fc.constantFrom('wifi', 'cellular', 'none'),
      wifiOnly: fc.boolean(),
      householdId: fc.constantFrom('ours', null),
    }),
  });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 30, size: 'max' }), (steps) => {
      let downloads = [queued('a'), queued('b'), queued('c')];
      for (const { target, event, conditions } of steps) {
        downloads = arrangeQueue(
          downloads.with(target, afterEvent(downloads[target], event)),
          conditions,
        );
        const { connection, wifiOnly, householdId } = conditions;
        const mayRun =
          householdId && (connection === 'wifi' || (connection === 'cellular' && !wifiOnly));
        const running = statesOf(downloads).filter((state) => state === 'downloading');
        expect(running.length).toBeLessThanOrEqual(mayRun ? 1 : 0);
        if (statesOf(downloads).includes('queued')) expect(running).toHaveLength(1);
        expect(arrangeQueue(downloads, conditions)).toEqual(downloads);
      }
    }),
  );
});
