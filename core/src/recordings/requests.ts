import { cancelled, episodeOf, inSameSeries, isActive, isUnwanted, type Booking } from './booking';

/** The bookings that hold a tuner from now on. */
export const tunerHolders = (bookings: Booking[], now: number) =>
  bookings.filter((booking) => isActive(booking) && booking.end > now);

function amend(booking: Booking, wanted: Booking, replacedIds: string[]): Booking {
  const { ruleId, kind } = wanted;
  if (booking.programId === wanted.programId) {
    if (isActive(booking)) return booking;
    return { ...wanted, id: booking.id, ruleId: ruleId ?? booking.ruleId };
  }

  const givenUp = isActive(booking) && replacedIds.includes(booking.id);
  const wantedAfterAll = isUnwanted(booking) && episodeOf(booking) === episodeOf(wanted);
  if (givenUp || wantedAfterAll) return { ...booking, ...cancelled('replaced') };

  // A new rule starts afresh, whatever was cancelled before it.
  const leftOver = booking.state === 'cancelled' && booking.ruleId === null;
  const matches = kind === 'series' && inSameSeries(booking, wanted);
  return leftOver && matches
    ? { ...booking, ruleId, kind, ...cancelled('other_showing') }
    : booking;
}

/**
 * The bookings once the viewer has asked for `wanted` in place of `replacedIds`. Asking again
 * changes nothing, and asking for what was cancelled restores it.
 */
export function withRequest(bookings: Booking[], wanted: Booking, replacedIds: string[]) {
  const isOver = (booking: Booking) => booking.end <= wanted.requestedAt && !isUnwanted(booking);
  const amended = bookings.map((old) => (isOver(old) ? old : amend(old, wanted, replacedIds)));
  const known = bookings.some(({ programId }) => programId === wanted.programId);
  return known ? amended : [...amended, wanted];
}
