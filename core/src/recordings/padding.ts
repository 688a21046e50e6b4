import { MINUTE } from '../time';
import type { Booking, Span } from './booking';
import { fullStretches } from './tuners';

export const PADDING = { beforeMs: 2 * MINUTE, afterMs: 5 * MINUTE };

/** Widens each booking, in the order given, as far as the tuners allow. */
export function addPadding(bookings: Booking[], tuners: number, now: number) {
  const held: Span[] = [...bookings];

  for (const booking of bookings) {
    const { channelId, start } = booking;
    const lead = { channelId, start: start - PADDING.beforeMs, end: start };
    lead.start = fullStretches(held, lead, tuners).at(-1)?.end ?? lead.start;
    held.push(lead);
    // The past cannot be recorded, and rewriting it would only unsettle the decoder.
    booking.recordFrom = lead.start > now ? lead.start : Math.min(booking.recordFrom, now);
  }

  for (const booking of bookings) {
    const { channelId, end } = booking;
    const tail = { channelId, start: end, end: end + PADDING.afterMs };
    tail.end = fullStretches(held, tail, tuners)[0]?.start ?? tail.end;
    held.push(tail);
    booking.recordUntil = tail.end;
  }
}
