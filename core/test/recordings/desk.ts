import { cancelled, newBooking } from '../../src/recordings/booking';
import { planRecordings } from '../../src/recordings/planner';
import { planWithReports } from '../../src/recordings/reports';
import { withRequest } from '../../src/recordings/requests';
import { DAY, MINUTE, toIso } from '../../src/time';

/** A time of day on a Monday, or some days later. */
export const at = (time, daysLater = 0) => Date.parse(`2027-01-11T${time}Z`) + daysLater * DAY;

export const showing = (programId, channelId, start, minutes = 30, more = {}) => ({
  programId,
  channelId,
  title: programId,
  start,
  end: start + minutes * MINUTE,
  seriesId: null,
  episodeKey: null,
  episodeTitle: null,
  season: null,
  episode: null,
  ...more,
});

/** One decoder's agenda, replanned after every change as the backend does it. */
export function createDesk(tuners, showings, now = at('06:00')) {
  let lastId = 0;
  const newId = () => `id${String(++lastId).padStart(6, '0')}`;

  const desk = {
    tuners,
    showings,
    now,
    rules: [],
    bookings: [],
    plan: (change = {}) =>
      Object.assign(desk, planRecordings(Object.assign(desk, change), desk.now, newId)),
    booking: (programId) => desk.bookings.find((booking) => booking.programId === programId),
    /** Each booking's reason, or its state if it has none, by program. */
    verdicts: () =>
      Object.fromEntries(desk.bookings.map((b) => [b.programId, b.reason ?? b.state])),

    request(programId, kind = 'single', replacedIds = []) {
      const wanted = desk.showings.find((listed) => listed.programId === programId);
      const { seriesId, channelId } = wanted;
      const requested = { createdFrom: 'phone', requestedAt: ++desk.now };
      const ruleId = kind === 'series' ? `${seriesId}-${channelId}` : null;
      if (ruleId && !desk.rules.some(({ id }) => id === ruleId)) {
        desk.rules.push({ id: ruleId, seriesId, channelId, programId, ...requested });
      }
      const booking = newBooking(newId(), wanted, requested, ruleId);
      return desk.plan({ bookings: withRequest(desk.bookings, booking, replacedIds) });
    },
    cancel(programId) {
      Object.assign(desk.booking(programId), cancelled());
      return desk.plan();
    },
    /** Replaces the guide's entries for these programs, or adds them. */
    relist(...changed) {
      const ids = changed.map(({ programId }) => programId);
      const rest = desk.showings.filter(({ programId }) => !ids.includes(programId));
      return desk.plan({ showings: [...rest, ...changed] });
    },
    unlist: (id) =>
      desk.plan({ showings: desk.showings.filter(({ programId }) => programId !== id) }),
    reportOf: (programId, result, { start, end } = desk.booking(programId)) => ({
      id: desk.booking(programId).id,
      from: toIso(start),
      until: toIso(end),
      ...result,
    }),
    hear: (...reports) => Object.assign(desk, planWithReports(desk, reports, desk.now, newId)),
    report: (...told) => desk.hear(desk.reportOf(...told)),
  };
  return desk;
}
