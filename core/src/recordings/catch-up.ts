import { MINUTE } from '../time';
import {
  failed,
  hasLost,
  isActive,
  isOpen,
  isUnderWay,
  SCHEDULED,
  type Booking,
  type Showing,
} from './booking';
import { PADDING } from './padding';
import { overlap } from './tuners';

const IDENTIFYING = ['channelId', 'title', 'season', 'episode', 'episodeTitle'] as const;

/** When a recording that the decoder has said nothing about is given up. */
export const resultDeadline = (booking: Booking) => booking.end + PADDING.afterMs + MINUTE;

function followGuide(booking: Booking, showing: Showing | undefined, now: number): Booking {
  const awaited =
    booking.end > now && (isActive(booking) || hasLost(booking)) && !isUnderWay(booking, now);
  if (!showing) return awaited ? { ...booking, ...failed('left_guide') } : { ...booking };

  const moved = { ...booking, ...showing };
  if (awaited && showing.end <= now) return { ...moved, ...failed('moved_earlier') };
  // At a new time it meets other rivals, so it competes afresh.
  if (hasLost(booking) && showing.start !== booking.start && showing.start > now)
    return { ...moved, ...SCHEDULED };
  if (isOpen(booking) || booking.state === 'cancelled') return moved;

  // A result stands, unless it turns out that the program had not begun.
  const postponed = showing.start >= booking.end && showing.end > now;
  return postponed ? { ...moved, ...SCHEDULED } : { ...booking };
}

/** A program that one guide drops by mistake comes back in the next under a new id. */
const isRelisting = (showing: Showing, booking: Booking) =>
  overlap(showing, booking) && IDENTIFYING.every((field) => showing[field] === booking[field]);

/** Copies of the bookings, up to date with the guide and the time, and the showings left over. */
export function catchUp(stored: Booking[], guide: Map<string, Showing>, now: number) {
  const booked = new Set(stored.map(({ programId }) => programId));
  let unbooked = [...guide.values()].filter(
    ({ programId, end }) => end > now && !booked.has(programId),
  );

  function takeRelisting(booking: Booking) {
    const found = unbooked.find((showing) => isRelisting(showing, booking));
    unbooked = unbooked.filter((showing) => showing !== found);
    return found;
  }

  const bookings = stored.map((booking) => {
    const current = followGuide(
      booking,
      guide.get(booking.programId) ?? takeRelisting(booking),
      now,
    );
    const overdue = isActive(current) && now >= resultDeadline(current);
    return overdue ? { ...current, ...failed('decoder_unreachable') } : current;
  });
  return { bookings, unbooked };
}
