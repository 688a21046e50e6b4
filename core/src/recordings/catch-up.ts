import { MINUTE } from '../time';
import { failed, isActive, isOpen, SCHEDULED, type Booking, type Showing } from './booking';
import { PADDING } from './padding';

/** When a recording that the decoder has said nothing about is given up. */
export const resultDeadline = (booking: Booking) => booking.end + PADDING.afterMs + MINUTE;

function followGuide(booking: Booking, showing: Showing | undefined, now: number): Booking {
  const awaited =
    booking.end > now && (booking.state === 'scheduled' || booking.reason === 'conflict');
  if (!showing) return awaited ? { ...booking, ...failed('left_guide') } : { ...booking };

  const moved = { ...booking, ...showing };
  if (awaited && showing.end <= now) return { ...moved, ...failed('moved_earlier') };
  if (isOpen(booking) || booking.state === 'cancelled') return moved;

  // A result stands, unless it turns out that the program had not begun.
  const postponed = showing.start >= booking.end && showing.end > now;
  return postponed ? { ...moved, ...SCHEDULED } : { ...booking };
}

/** A copy of the booking, brought up to date with the guide and the time. */
export function catchUp(booking: Booking, showing: Showing | undefined, now: number): Booking {
  const current = followGuide(booking, showing, now);
  const overdue = isActive(current) && now >= resultDeadline(current);
  return overdue ? { ...current, ...failed('decoder_unreachable') } : current;
}
