import { writePlaylist } from '@afterglow/backend/origin/timeline/playlist';
import { firstServed, listedRange, signalOf } from '@afterglow/backend/origin/timeline/window';
import { HOUR, MINUTE, SECOND, toIso } from '@afterglow/core/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { segmentsOf } from '../../../test/support/hls';

const NOON = Date.parse('2027-01-15T12:00:00Z');

/** Runs laid end to end from noon, numbered from 1000. */
function timelineOf(...parts) {
  const runs = [];
  let [firstSequence, start, discontinuity] = [1000, NOON, 0];
  for (const { count, durationsMs = Array(count).fill(2000), breaks = 0, ...rest } of parts) {
    const end = durationsMs.reduce((sum, ms) => sum + ms, start);
    discontinuity += breaks;
    const format = { targetSec: 2, init: null, extension: 'm4s', gap: false, ...rest };
    runs.push({ firstSequence, discontinuity, start, end, durationsMs, ...format });
    [firstSequence, start] = [firstSequence + durationsMs.length, end];
  }
  return { runs, heardAt: start };
}

const fourHours = timelineOf(...Array(240).fill({ count: 30 }));
const FOUR = NOON + 4 * HOUR;

test.each([
  [3, 5400],
  [1, 1800],
  [0, 6],
])('%i hours of timeshift list %i segments, and serve one minute more', (hours, count) => {
  const { first, next } = listedRange(fourHours, hours, FOUR);
  expect(next - first).toBe(count);
  expect(first - firstServed(fourHours, hours, FOUR)).toBe(30);
});

test('a long playlist is dated once', () => {
  expect(writePlaylist(fourHours.runs, 2800, false).match(/DATE-TIME:.*/g)).toEqual([
    `DATE-TIME:${toIso(NOON + HOUR)}`,
  ]);
});

test('a segment reads the same wherever the window starts, and in a delta update', () => {
  const part = fc.record({
    durationsMs: fc.array(fc.integer({ min: 1, max: 2499 }), { minLength: 1, maxLength: 8 }),
    breaks: fc.nat(1),
    init: fc.constantFrom('one', 'two'),
    gap: fc.boolean(),
  });
  const read = (...how) =>
    segmentsOf(writePlaylist(...how)).map((segment) => {
      const { mediaSequenceNumber, discontinuitySequence, start, end, uri, gap, map } = segment;
      return { mediaSequenceNumber, discontinuitySequence, start, end, uri, gap, init: map.uri };
    });

  fc.assert(
    fc.property(fc.array(part, { minLength: 1 }), fc.nat(), (parts, pick) => {
      const { runs } = timelineOf(...parts);
      const all = read(runs, 1000, false);
      const dropped = pick % all.length;
      const slid = read(runs, 1000 + dropped, false);
      expect(slid).toEqual(all.slice(dropped));

      // A player counts the skipped discontinuities from the playlist that it has.
      const delta = read(runs, 1000 + dropped, true);
      const lastSkipped = slid.at(-delta.length - 1) ?? slid[0];
      const unseen = lastSkipped.discontinuitySequence - slid[0].discontinuitySequence;
      for (const segment of delta) segment.discontinuitySequence += unseen;
      expect(delta).toEqual(slid.slice(-delta.length));
      expect(delta[0].start).toBeLessThanOrEqual(Math.max(slid[0].start, all.at(-1).end - 12_000));
    }),
  );
});

test('the signal tells what is held, where its gaps are, and when the feed has died', () => {
  const timeline = timelineOf(
    { count: 30 },
    { count: 30, gap: true },
    { count: 30, breaks: 1 },
    { durationsMs: [1], gap: true },
  );
  const stretch = (from, to) => ({
    from: toIso(NOON + from * MINUTE),
    to: toIso(NOON + to * MINUTE),
  });
  const holding = { held: stretch(0, 3), gaps: [stretch(1, 2)] };

  expect(signalOf(timeline, 3, timeline.heardAt + 3 * SECOND)).toEqual({ live: true, ...holding });
  expect(signalOf(timeline, 3, timeline.heardAt + 9 * SECOND)).toEqual({ live: false, ...holding });
});
