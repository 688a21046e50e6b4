import type { Channel } from '../channels/contract';
import { HOUR, SECOND } from '../time';

/** A wall-clock time in epoch milliseconds, or whatever is on the air. */
export type Position = number | 'live';

/** A stretch that the feed never delivered. One that is still going on ends at `Infinity`. */
export interface Gap {
  from: number;
  to: number;
}

/** What a viewer can reach on a channel at one moment, in wall-clock times. */
export interface Reach {
  earliest: number;
  live: number;
  gaps: Gap[];
  /** The channel has rewind, but none of it is at hand, as when a relayed feed cannot be read. */
  rewindAway: boolean;
}

/** What is known about a channel's stream. Without it, the channel's full hours are assumed. */
export interface Holding {
  /** The start of the stretch of broadcast that the platform holds; `Infinity` for none. */
  heldFrom?: number;
  /** Oldest first. */
  gaps?: Gap[];
  /** How far the live picture trails the clock. */
  delayMs?: number;
}

/** The window's start keeps moving, so playback stays this far inside it. */
const WINDOW_MARGIN_MS = 10 * SECOND;

/** Closer to live than this is live. Less than a skip, so that one skip back leaves live. */
const LIVE_TOLERANCE_MS = 6 * SECOND;

/** A player runs dry this long before the last picture. */
const RUNS_DRY_MS = SECOND;

export function reachOf(
  { timeshiftHours }: Pick<Channel, 'timeshiftHours'>,
  now: number,
  { heldFrom = -Infinity, gaps = [], delayMs = 0 }: Holding = {},
): Reach {
  const live = now - delayMs;
  const windowStart = Math.max(now - timeshiftHours * HOUR, heldFrom);
  const earliest = timeshiftHours === 0 ? live : Math.min(live, windowStart);
  return { earliest, live, gaps, rewindAway: timeshiftHours > 0 && heldFrom === Infinity };
}

export const isLive = (moment: number, reach: Reach) => moment > reach.live - LIVE_TOLERANCE_MS;

const justInside = (reach: Reach) => reach.earliest + WINDOW_MARGIN_MS;

export const canRewind = (reach: Reach) => !isLive(justInside(reach), reach);

const isIn = (gap: Gap, moment: number) => moment >= gap.from - RUNS_DRY_MS && moment < gap.to;

const pastGaps = (moment: number, { gaps }: Reach) =>
  gaps.reduce((at, gap) => (isIn(gap, at) ? gap.to : at), moment);

const beforeGaps = (moment: number, { gaps }: Reach) =>
  gaps.reduceRight((at, gap) => (isIn(gap, at) ? gap.from - WINDOW_MARGIN_MS : at), moment);

/** Where playback goes when the viewer asks for an exact moment, such as a program's start. */
export function landingFor(wanted: Position, reach: Reach): Position {
  if (wanted === 'live') return wanted;
  const at = pastGaps(wanted > reach.earliest ? wanted : justInside(reach), reach);
  return isLive(at, reach) ? 'live' : at;
}

/** Where a drag or a skip lands. It carries on across a gap in the direction it was going. */
export function landingAfterMove({ from, to }: { from: number; to: number }, reach: Reach) {
  return landingFor(Math.max(to < from ? beforeGaps(to, reach) : to, justInside(reach)), reach);
}

/** Why playback could not carry on where it stopped. */
export type Displacement = 'window-passed' | 'no-timeshift';

/** Where playback carries on after a pause, a fault or a visit to another screen. */
export function resumptionOf(
  stoppedAt: number,
  reach: Reach,
): { at: Position; moved?: Displacement } {
  // It comes back with the feed, and until then there is no live picture to go to either.
  if (reach.rewindAway) return { at: stoppedAt };
  if (!canRewind(reach)) return { at: 'live', moved: 'no-timeshift' };
  const inside = pastGaps(Math.max(stoppedAt, justInside(reach)), reach);
  const at = inside > reach.live + LIVE_TOLERANCE_MS ? 'live' : inside;
  return stoppedAt < reach.earliest ? { at, moved: 'window-passed' } : { at };
}
