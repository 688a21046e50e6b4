import type { RecordingReport } from '../decoders/protocol';
import { SECOND } from '../time';
import { failed, isActive, SCHEDULED, type Booking } from './booking';
import { overlap } from './tuners';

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
      return isActive(booking) ? { ...booking, state: 'recording' } : booking;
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

/** Takes in a decoder's whole account of what it is recording and has recorded. Bears repeating. */
export function applyReports(bookings: Booking[], reports: RecordingReport[]): Booking[] {
  return bookings.map((booking) =>
    reports
      .filter((report) => report.id === booking.id)
      .reduce(applyReport, booking.state === 'recording' ? { ...booking, ...SCHEDULED } : booking),
  );
}
