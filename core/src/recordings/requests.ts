import { cancelled, episodeOf, isActive, isOpen, isUnwanted, type Booking } from './booking';

/** The decoder has reported on it, or its time has passed in silence. */
export const hasResult = (booking: Booking) => !isOpen(booking) && booking.state !== 'cancelled';

/** The bookings that hold a tuner from now on. */
export const tunerHolders = <Held extends Booking>(bookings: Held[], now: number) =>
  bookings.filter((booking) => isActive(booking) && booking.end > now);

/**
 * The bookings once the viewer has asked for `wanted` in place of `replacedIds`. Asking again
 * changes nothing, and asking for what was cancelled restores it.
 */
export function withRequest(
  bookings: Booking[],
  wanted: Booking,
  replacedIds: string[],
): Booking[] {
  function amend(booking: Booking): Booking {
    if (booking.programId === wanted.programId) {
      if (isActive(booking) || hasResult(booking)) return booking;
      return { ...wanted, id: booking.id, ruleId: wanted.ruleId ?? booking.ruleId };
    }
    if (isActive(booking) && replacedIds.includes(booking.id)) {
      return { ...booking, ...cancelled('replaced') };
    }
    const wantedAfterAll = isUnwanted(booking) && episodeOf(booking) === episodeOf(wanted);
    return wantedAfterAll ? { ...booking, ...cancelled('replaced') } : booking;
  }

  const known = bookings.some(({ programId }) => programId === wanted.programId);
  return [...bookings.map(amend), ...(known ? [] : [wanted])];
}
