import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { HOUR, MINUTE, SECOND, toIso } from '../../src/time';
import {
  canRewind,
  landingAfterMove,
  landingFor,
  reachOf,
  resumptionOf,
} from '../../src/timeshift/reach';
import { restartOfferFor } from '../../src/timeshift/restart';

const NOW = Date.parse('2027-01-15T20:00:00Z');
const THREE_HOURS = { timeshiftHours: 3, restartAllowed: true };

const moments = fc.integer({ min: NOW - 5 * HOUR, max: NOW + HOUR });
const channels = fc.record({
  timeshiftHours: fc.integer({ min: 0, max: 3 }),
  restartAllowed: fc.boolean(),
});
const holdings = fc.record(
  { heldFrom: moments, delayMs: fc.integer({ min: 0, max: MINUTE }) },
  { requiredKeys: [] },
);

const programFrom = (start, minutes = 30, restartAllowed = true) => ({
  start: toIso(start),
  end: toIso(start + minutes * MINUTE),
  restartAllowed,
});

const dragFromLive = (to, reach) => landingAfterMove({ from: reach.live, to }, reach);

const forAnyWish = (check) =>
  fc.assert(
    fc.property(channels, holdings, moments, (channel, holding, wanted) => {
      check({ channel, holding, wanted, reach: reachOf(channel, NOW, holding) });
    }),
    { numRuns: 500 },
  );

describe('seeking', () => {
  test('nothing lands before the rights or the stored broadcast allow, or in the future', () =>
    forAnyWish(({ channel, holding, wanted, reach }) => {
      for (const at of [landingFor(wanted, reach), dragFromLive(wanted, reach)]) {
        if (at === 'live') continue;
        expect(at).toBeGreaterThan(NOW - channel.timeshiftHours * HOUR);
        expect(at).toBeGreaterThan(holding.heldFrom ?? 0);
        expect(at).toBeLessThan(reach.live);
      }
    }));

  test('a later wish never lands earlier', () =>
    forAnyWish(({ wanted, reach }) => {
      const [sooner, later] = [wanted, wanted + 7 * SECOND]
        .map((moment) => dragFromLive(moment, reach))
        .map((at) => (at === 'live' ? Infinity : at));
      expect(later).toBeGreaterThanOrEqual(sooner);
    }));

  test('a moment well inside the window is reached exactly', () =>
    forAnyWish(({ wanted, reach }) => {
      if (wanted < reach.earliest + MINUTE || wanted > reach.live - 10 * SECOND) return;
      expect(dragFromLive(wanted, reach)).toBe(wanted);
      expect(resumptionOf(wanted, reach)).toEqual({ at: wanted });
    }));

  test('a channel without timeshift is locked to live', () =>
    forAnyWish(({ holding, wanted }) => {
      const reach = reachOf({ timeshiftHours: 0 }, NOW, holding);
      expect(canRewind(reach)).toBe(false);
      expect(landingFor(wanted, reach)).toBe('live');
      expect(resumptionOf(wanted, reach)).toEqual({ at: 'live', moved: 'no-timeshift' });
    }));

  test('the far left is just inside three hours, or inside what the platform holds', () => {
    expect(dragFromLive(0, reachOf(THREE_HOURS, NOW))).toBe(NOW - 3 * HOUR + 10 * SECOND);
    const young = reachOf(THREE_HOURS, NOW, { heldFrom: NOW - 20 * MINUTE });
    expect(dragFromLive(0, young)).toBe(NOW - 20 * MINUTE + 10 * SECOND);
  });
});

describe('gaps', () => {
  test('nothing lands in one', () => {
    const bounds = fc.uniqueArray(moments, { minLength: 6, maxLength: 6 });
    fc.assert(
      fc.property(bounds, moments, moments, (unsorted, from, to) => {
        const edges = unsorted.toSorted((a, b) => a - b);
        const gaps = [0, 2, 4].map((index) => ({ from: edges[index], to: edges[index + 1] }));
        const reach = reachOf(THREE_HOURS, NOW, { gaps });
        for (const at of [landingAfterMove({ from, to }, reach), resumptionOf(to, reach).at]) {
          expect(gaps.filter((gap) => at >= gap.from && at < gap.to)).toEqual([]);
        }
      }),
      { numRuns: 500 },
    );
  });

  test('while the feed is dead, a skip back reaches its last pictures', () => {
    const diedAt = NOW - 5 * MINUTE;
    const reach = reachOf(THREE_HOURS, NOW, { gaps: [{ from: diedAt, to: Infinity }] });
    expect(dragFromLive(NOW - 10 * SECOND, reach)).toBe(diedAt - 10 * SECOND);
    expect(resumptionOf(diedAt - 100, reach)).toEqual({ at: 'live' });
  });
});

describe('resuming', () => {
  test('never resumes outside the window', () =>
    forAnyWish(({ wanted, reach }) => {
      const { at } = resumptionOf(wanted, reach);
      expect(at === 'live' || at > reach.earliest).toBe(true);
    }));

  test('a rewound viewer keeps the position while the platform can reach nothing', () => {
    const unreadable = { heldFrom: Infinity };
    const stoppedAt = NOW - HOUR;
    expect(resumptionOf(stoppedAt, reachOf(THREE_HOURS, NOW, unreadable))).toEqual({
      at: stoppedAt,
    });
    expect(resumptionOf(stoppedAt, reachOf({ timeshiftHours: 0 }, NOW, unreadable)).at).toBe(
      'live',
    );
  });

  test('a pause that outlasts the window resumes just inside it, and says so', () => {
    const stoppedAt = NOW - 2 * HOUR - 55 * MINUTE;
    const reach = reachOf(THREE_HOURS, NOW + 10 * MINUTE);
    expect(resumptionOf(stoppedAt, reach)).toEqual({
      at: stoppedAt + 5 * MINUTE + 10 * SECOND,
      moved: 'window-passed',
    });
  });
});

describe('restarting', () => {
  test.each([
    ['an airing program', NOW - 6 * MINUTE, 'restart'],
    ['an ended program', NOW - 2 * HOUR, 'watch-from-start'],
    ['a start exactly three hours back', NOW - 3 * HOUR, 'watch-from-start'],
    ['a start that has left the window', NOW - 3 * HOUR - 1, null],
    ['a coming program', NOW + MINUTE, null],
  ])('%s', (_name, start, offer) => {
    expect(restartOfferFor(THREE_HOURS, programFrom(start), NOW)).toBe(offer);
  });

  test('is offered exactly when both flags are set and the start is held', () =>
    fc.assert(
      fc.property(channels, moments, moments, fc.boolean(), (channel, start, heldFrom, flag) => {
        const offer = restartOfferFor(channel, programFrom(start, 30, flag), NOW, heldFrom);
        const hours = channel.timeshiftHours;
        const held = hours > 0 && start >= Math.max(NOW - hours * HOUR, heldFrom) && start <= NOW;
        expect(offer !== null).toBe(channel.restartAllowed && flag && held);
      }),
      { numRuns: 500 },
    ));
});
