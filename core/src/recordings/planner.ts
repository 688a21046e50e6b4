import { groupBy } from '../collections';
import {
  cancelled,
  episodeOf,
  failed,
  hasLost,
  inSameSeries,
  isActive,
  isOpen,
  isUnderWay,
  isUnwanted,
  newBooking,
  SCHEDULED,
  type Booking,
  type Requested,
  type Rule,
  type Showing,
} from './booking';
import { catchUp, resultDeadline } from './catch-up';
import { addPadding } from './padding';
import { fits } from './tuners';

/** Everything that bears on what one decoder records. */
export interface Agenda {
  tuners: number;
  /** The programs of the bookings, and the coming ones of the rules' series. */
  showings: Showing[];
  rules: Rule[];
  bookings: Booking[];
}

export interface Plan {
  /** Every booking that was given, and the new episodes. */
  bookings: Booking[];
  /** Showings that match a rule but need no booking, each with its reason. */
  passedOver: Booking[];
  /** When the plan next changes by time alone. */
  replanAt: number | null;
}

type Request = Requested & { id: string };

const oldestFirst = (a: Request, b: Request) =>
  a.requestedAt - b.requestedAt || (a.id < b.id ? -1 : 1);

const earliestFirst = (a: Showing, b: Showing) =>
  a.start - b.start || (a.programId < b.programId ? -1 : 1);

/** What is left of it would pass for the whole. */
const isTooLateToJoin = (booking: Booking, now: number) =>
  !isActive(booking) && now - booking.start > (booking.end - booking.start) / 10;

/** The rule's episodes in order of airing, each as its showings from best to worst. */
function episodesOf(rule: Rule, candidates: Booking[], now: number) {
  const episodes = groupBy(candidates.sort(earliestFirst), episodeOf);
  function rank(showing: Booking) {
    const missedItsStart = showing.start < now && !isActive(showing);
    if (missedItsStart) return 2;
    return showing.programId === rule.programId ? 0 : 1;
  }
  for (const showings of episodes.values()) showings.sort((a, b) => rank(a) - rank(b));
  return episodes;
}

/**
 * Decides what one decoder records. Tuners go first to what is being recorded, then to singles,
 * then to series, and within each to the older request. A single that has lost its tuner takes
 * none from another single. Planning a plan again changes nothing.
 */
export function planRecordings(agenda: Agenda, now: number, newId: () => string): Plan {
  const guide = new Map(agenda.showings.map((showing) => [showing.programId, showing]));
  const { bookings, unbooked } = catchUp(agenda.bookings, guide, now);
  const contenders = bookings
    .filter((booking) => booking.end > now && isOpen(booking))
    .filter((booking) => isActive(booking) || guide.has(booking.programId))
    .sort(oldestFirst);

  // These have ended, and stay on the schedule for their padding and their result.
  const placed = bookings.filter((booking) => booking.end <= now && isActive(booking));
  const covered = new Set(
    [...placed, ...bookings.filter(({ state }) => state === 'done')].map(episodeOf),
  );
  const unwanted = new Set(bookings.filter(isUnwanted).map(episodeOf));
  const passedOver: Booking[] = [];

  function place(booking: Booking): boolean {
    const rest = booking.start < now ? { ...booking, start: now } : booking;
    if (hasLost(booking) && isTooLateToJoin(booking, now)) return false;
    if (!fits(placed, rest, agenda.tuners)) return false;
    if (!isActive(booking)) Object.assign(booking, SCHEDULED);
    placed.push(booking);
    covered.add(episodeOf(booking));
    return true;
  }

  function whyNot(episode: string) {
    if (covered.has(episode)) return cancelled('other_showing');
    return unwanted.has(episode) ? cancelled('episode_cancelled') : failed('conflict');
  }

  function planSeries(rule: Rule, known: Booking[]) {
    const fresh = unbooked
      .filter((showing) => inSameSeries(showing, rule))
      .filter((showing) => showing.start >= Math.min(now, rule.requestedAt))
      .map((showing) => Object.assign(newBooking(newId(), showing, rule, rule.id), cancelled()));

    for (const [episode, showings] of episodesOf(rule, [...known, ...fresh], now)) {
      const usable = showings.filter((one) => showings.length === 1 || !isTooLateToJoin(one, now));
      const chosen = covered.has(episode) || unwanted.has(episode) ? null : usable.find(place);
      for (const showing of showings)
        if (showing !== chosen) Object.assign(showing, whyNot(episode));
    }
    for (const booking of fresh)
      (booking.state === 'cancelled' ? passedOver : bookings).push(booking);
  }

  const waiting = contenders.filter((booking) => !(isUnderWay(booking, now) && place(booking)));
  const waitingFor = (ruleId: string | null) =>
    waiting.filter((booking) => (booking.kind === 'series' ? booking.ruleId : null) === ruleId);

  const singles = waitingFor(null).sort((a, b) => Number(hasLost(a)) - Number(hasLost(b)));
  for (const single of singles) if (!place(single)) Object.assign(single, failed('conflict'));
  for (const rule of [...agenda.rules].sort(oldestFirst)) planSeries(rule, waitingFor(rule.id));
  addPadding(placed.sort(earliestFirst), agenda.tuners, now);

  const replanAt = placed.length > 0 ? Math.min(...placed.map(resultDeadline)) : null;
  return { bookings, passedOver, replanAt };
}
