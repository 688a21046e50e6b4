import fc from 'fast-check';
import { expect, test } from 'vitest';
import { episodeOf, isActive } from '../../src/recordings/booking';
import { planRecordings } from '../../src/recordings/planner';
import { MINUTE } from '../../src/time';
import { at, createDesk, showing } from './desk';

const PROGRAMS = 14;

const minutes = (min, max) => fc.integer({ min, max }).map((count) => count * 3);

const listing = fc.record({
  channelId: fc.constantFrom('one', 'two', 'three', 'four'),
  startMin: minutes(0, 70),
  lengthMin: minutes(2, 20),
  inSeries: fc.constantFrom(true, true, false),
  episodeKey: fc.constantFrom(null, '1', '1', '2'),
});

const step = fc.record({
  act: fc.constantFrom(
    'single',
    'single',
    'series',
    'series',
    'cancel',
    'move',
    'move',
    'unlist',
    'wait',
    'recording',
    'done',
    'failed',
  ),
  programId: fc.nat(PROGRAMS - 1).map((index) => `p${index}`),
  shiftMin: minutes(-15, 15),
});

const story = fc.record({
  tuners: fc.integer({ min: 1, max: 3 }),
  listings: fc.array(listing, { minLength: PROGRAMS, maxLength: PROGRAMS }),
  steps: fc.array(step, { maxLength: 30, size: 'max' }),
});

function perform(desk, { act, programId, shiftMin }) {
  const listed = desk.showings.find((candidate) => candidate.programId === programId);
  const booking = desk.booking(programId);
  const shift = shiftMin * MINUTE;
  if (act === 'wait') desk.plan({ now: desk.now + Math.abs(shift) });
  else if (act === 'unlist') desk.unlist(programId);
  else if (act === 'move') {
    if (listed) desk.relist({ ...listed, start: listed.start + shift, end: listed.end + shift });
  } else if (act === 'single' || act === 'series') {
    if (listed?.end > desk.now + 1) desk.request(programId, listed.seriesId ? act : 'single');
  } else if (act === 'cancel') {
    if (booking && isActive(booking)) desk.cancel(programId);
  } else {
    const airing = desk.bookings.find((other) => isActive(other) && other.start <= desk.now);
    if (airing) desk.report(airing.programId, { state: act, reason: 'no_signal' });
  }
}

/** Checks the plan after every step of random stories of requests, guide changes and results. */
const always = (check) => () =>
  fc.assert(
    fc.property(story, ({ tuners, listings, steps }) => {
      const showings = listings.map(
        ({ channelId, startMin, lengthMin, inSeries, episodeKey }, index) =>
          showing(`p${index}`, channelId, at('06:00') + startMin * MINUTE, lengthMin, {
            seriesId: inSeries ? `series-${channelId}` : null,
            episodeKey,
          }),
      );
      const desk = createDesk(tuners, showings).plan();
      for (const next of steps) {
        const before = structuredClone(desk.bookings);
        perform(desk, next);
        check(desk, before, next);
      }
    }),
  );

const channelsAt = (moment, spans) =>
  new Set(
    spans.filter(({ start, end }) => start <= moment && moment < end).map((span) => span.channelId),
  ).size;

const peakChannels = (spans, now) =>
  Math.max(0, ...spans.map(({ start }) => channelsAt(Math.max(start, now), spans)));

test(
  'a plan never needs more channels at once than there are tuners, padding included',
  always(({ bookings, tuners, now }) => {
    const padded = bookings
      .filter(isActive)
      .map((booking) => ({ ...booking, start: booking.recordFrom, end: booking.recordUntil }));
    expect(peakChannels(padded, now)).toBeLessThanOrEqual(tuners);
  }),
);

test(
  'padding never eats into a program',
  always(({ bookings, now }) => {
    for (const { start, end, recordFrom, recordUntil } of bookings.filter(isActive)) {
      expect(recordFrom).toBeLessThanOrEqual(Math.max(start, now));
      expect(recordUntil).toBeGreaterThanOrEqual(end);
    }
  }),
);

test(
  'a rule never schedules an episode that is recorded, or about to be',
  always(({ bookings, now }) => {
    const kept = bookings.filter((booking) => isActive(booking) || booking.state === 'done');
    const planned = kept.filter(
      ({ kind, state, end }) => kind === 'series' && state === 'scheduled' && end > now,
    );
    for (const booking of planned) {
      expect(kept.filter((other) => episodeOf(other) === episodeOf(booking))).toEqual([booking]);
    }
  }),
);

test(
  'nothing is dropped without a reason',
  always((desk, before, { act, programId }) => {
    for (const old of before) {
      const { id, state, reason } = desk.booking(old.programId);
      const byViewer = act === 'cancel' && old.programId === programId;
      expect(id).toBe(old.id);
      if (isActive(old) && !byViewer && ['failed', 'cancelled'].includes(state))
        expect(reason).not.toBeNull();
    }
    for (const listed of desk.showings.filter(({ start }) => start > desk.now)) {
      if (!desk.rules.some(({ seriesId }) => seriesId === listed.seriesId)) continue;
      const passedOver = desk.passedOver.find((other) => other.programId === listed.programId);
      expect(desk.booking(listed.programId) ?? passedOver.reason).toBeTruthy();
    }
  }),
);

test(
  'nothing is in conflict while a tuner is free for it',
  always(({ bookings, tuners, now }) => {
    for (const loser of bookings.filter(
      ({ reason, start }) => reason === 'conflict' && start >= now,
    )) {
      expect(peakChannels([...bookings.filter(isActive), loser], now)).toBeGreaterThan(tuners);
    }
  }),
);

test(
  'what the viewer cancelled stays cancelled until they ask again',
  always((desk, before, { act }) => {
    if (act === 'single' || act === 'series') return;
    for (const old of before.filter(({ state, reason }) => state === 'cancelled' && !reason)) {
      expect(desk.booking(old.programId).state).toBe('cancelled');
    }
  }),
);

test(
  'a second run changes nothing, in whatever order the input comes',
  always((desk) => {
    const [showings, rules, bookings] = [desk.showings, desk.rules, desk.bookings].map((list) =>
      list.toReversed(),
    );
    const again = planRecordings({ ...desk, showings, rules, bookings }, desk.now, () => 'new');
    expect(again.bookings).toEqual(bookings);
    expect(again.replanAt ?? Infinity).toBeGreaterThan(desk.now);
  }),
);
