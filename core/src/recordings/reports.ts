import type { RecordingReport } from '../decoders/protocol';
import { SECOND } from '../time';
import { failed, hasLost, hasResult, isActive, SCHEDULED, type Booking } from './booking';
import { planRecordings, type Agenda, type Plan } from './planner';
import { fits, overlap } from './tuners';

/** A tuner takes a moment to change channel, and that does not make a recording partial. */
const SLACK_MS = 15 * SECOND;

/** Out of reach, a decoder also records what the planner has since given up for these reasons. */
const TAKEN_BACK = ['conflict', 'other_showing', 'moved_earlier'] as const;

function applyReport(booking: Booking, report: RecordingReport): Booking {
  const captured = { start: Date.parse(report.from), end: Date.parse(report.until) };
  // A decoder that missed a guide change has captured some other program.
  if (!overlap(captured, booking)) return booking;

  const awaited = isActive(booking) || booking.reason === 'decoder_unreachable';
  switch (report.state) {
    case 'recording':
      return awaited ? { ...booking, state: 'recording', reason: null } : booking;
    case 'failed':
      return awaited ? { ...booking, ...failed(report.reason) } : booking;
    case 'done': {
      const takenBack = TAKEN_BACK.some((reason) => reason === booking.reason);
      if (!awaited && !takenBack) return booking;
      const missedMs = Math.max(captured.start - booking.start, booking.end - captured.end);
      const partial = report.interrupted || missedMs > SLACK_MS;
      return { ...booking, state: 'done', reason: partial ? 'partial' : null };
    }
  }
}

function applyReports(bookings: Booking[], reports: RecordingReport[]): Booking[] {
  return bookings.map((booking) =>
    reports
      .filter((report) => report.id === booking.id)
      .reduce(applyReport, booking.state === 'recording' ? { ...booking, ...SCHEDULED } : booking),
  );
}

const tookTuner = (booking: Booking) =>
  isActive(booking) || (hasResult(booking) && booking.reason !== 'decoder_unreachable');

/** Takes in a decoder's whole account of what it is recording and has recorded. Bears repeating. */
export function planWithReports(
  agenda: Agenda,
  reports: RecordingReport[],
  now: number,
  newId: () => string,
): Plan {
  const planFor = (bookings: Booking[]) =>
    planRecordings({ ...agenda, bookings: applyReports(bookings, reports) }, now, newId);
  const plan = planFor(agenda.bookings);

  // While a decoder is away, a tuner may go to the repeat of an episode that it has in fact
  // recorded. The loser's fate is then the decoder's to tell, and no conflict.
  const hasRoom = (booking: Booking, among: Booking[]) =>
    fits(among.filter(tookTuner), booking, agenda.tuners);
  const freed = plan.bookings.filter((one) => hasLost(one) && hasRoom(one, plan.bookings));
  if (freed.length === 0) return plan;

  // Room that a deadline or a new guide has made says nothing about what the decoder did.
  const withoutReports = planRecordings(agenda, now, newId).bookings;
  const lostForNothing = freed.filter(
    (booking) => reports.some(({ id }) => id === booking.id) || !hasRoom(booking, withoutReports),
  );
  if (lostForNothing.length === 0) return plan;
  for (const booking of lostForNothing) Object.assign(booking, failed('decoder_unreachable'));
  return planFor(plan.bookings);
}
