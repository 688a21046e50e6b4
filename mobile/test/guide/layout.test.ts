import { MINUTE, toIso } from '@afterglow/core/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { slotsOf, withPlaceholders } from '../../src/screens/guide/slots';
import { contains, guideDays, spanOfAll, ticksIn } from '../../src/screens/guide/timeAxis';

const program = (title, from, to) => ({
  title,
  start: toIso(from * MINUTE),
  end: toIso(to * MINUTE),
});

const listing = (from, to, programs) => ({ from: from * MINUTE, to: to * MINUTE, programs });

const rowOf = (...listings) =>
  slotsOf(listings).map(
    ({ content, from, to }) => `${content.title ?? content} ${from / MINUTE}-${to / MINUTE}`,
  );

test.each([
  ['2027-01-15', 48],
  ['2027-03-28', 46],
  ['2027-10-31', 50],
])('%s has %i half-hour ticks in Oslo, seen from two days before', (date, count) => {
  const noon = Date.parse(`${date}T12:00Z`);
  const days = guideDays(noon - 2 * 24 * 60 * MINUTE);
  const day = days.find((each) => contains(each, noon));
  expect(days).toHaveLength(15);
  expect(days.map(({ from }) => new Date(from).getHours())).toEqual(Array(15).fill(0));
  expect(ticksIn(day, spanOfAll(days))).toHaveLength(count);
});

test('a program that crosses two listings appears once, and holes are marked', () => {
  const film = program('Film', 200, 300);
  expect(
    rowOf(
      listing(0, 240, [program('News', 30, 60), film]),
      listing(240, 480, [film]),
      listing(480, 720, []),
      listing(720, 960, undefined),
    ),
  ).toEqual([
    'gap 0-30',
    'News 30-60',
    'gap 60-200',
    'Film 200-300',
    'gap 300-720',
    'loading 720-960',
  ]);
});

test('listings from different guides still give an unbroken row with no overlap', () => {
  const guide = fc.uniqueArray(fc.integer({ min: 0, max: 480 }), { minLength: 2 }).map((times) =>
    times
      .sort((a, b) => a - b)
      .slice(1)
      .map((to, index) => [times[index], to]),
  );
  const within = (times, from, to) =>
    listing(
      from,
      to,
      times.filter(([start, end]) => end > from && start < to).map((each) => program('P', ...each)),
    );
  fc.assert(
    fc.property(guide, guide, (older, newer) => {
      const slots = slotsOf([within(older, 0, 240), within(newer, 240, 480)]);
      slots.forEach(({ from, to }, index) => {
        expect(to).toBeGreaterThan(from);
        expect(from).toBe(slots[index - 1]?.to ?? 0);
      });
      expect(slots.at(-1).to).toBe(480 * MINUTE);
    }),
  );
});

test('what is loading is cut into the shapes of programs, differently in each row', () => {
  const slots = slotsOf([listing(0, 10, [program('News', 0, 20)]), listing(10, 200, undefined)]);
  const endsIn = (row) => withPlaceholders(slots, row).map(({ to }) => to / MINUTE);
  expect(endsIn(0)).toEqual([20, 30, 90, 180, 200]);
  expect(endsIn(1)).toEqual([20, 60, 150, 180, 200]);
});
