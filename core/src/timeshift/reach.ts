import type { Channel } from '../channels/contract';
import { HOUR, SECOND } from '../time';

/** A wall-clock time in epoch milliseconds, or whatever is on the air. */
export type Position = number | 'live';

/** What a viewer can reach on a channel at one moment, in wall-clock times. */
export interface Reach {
  earliest: number;
  live: number;
}

/** What is known about a channel's stream. Without it, the channel's full hours are assumed. */
export interface Holding {
  /** The start of the stretch of broadcast that the platform holds. */
  heldFrom?: number;
  /** How far the live picture trails the clock. */
  delayMs?: number;
}

/** The window's start keeps moving, so playback stays this far inside it. */
export const WINDOW_MARGIN_MS = 10 * SECOND;

/** Closer to live than this is live. Less than a skip, so that one skip back leaves live. */
export const LIVE_TOLERANCE_MS = 6 * SECOND;

export function reachOf(
  { timeshiftHours }: Pick<Channel, 'timeshiftHours'>,
  now: number,
  { heldFrom = -Infinity, delayMs = 0 }: Holding = {},
): Reach {
  const live = now - delayMs;
  if (timeshiftHours === 0) return { earliest: live, live };
  return { earliest: Math.min(live, Math.max(now - timeshiftHours * HOUR, heldFrom)), live };
}

export const isLive = (position: Position, reach: Reach) =>
  position === 'live' || position > reach.live - LIVE_TOLERANCE_MS;

/** Where playback goes when the viewer asks for `wanted`. */
export function landingFor(wanted: Position, reach: Reach): Position {
  if (wanted === 'live') return wanted;
  const inside = wanted > reach.earliest ? wanted : reach.earliest + WINDOW_MARGIN_MS;
  return isLive(inside, reach) ? 'live' : inside;
}

export const canRewind = (reach: Reach) => landingFor(reach.earliest, reach) !== 'live';

/** As `landingFor`, for a drag or a skip, where no exact moment is meant. */
export const roughLandingFor = (wanted: number, reach: Reach) =>
  landingFor(Math.max(wanted, reach.earliest + WINDOW_MARGIN_MS), reach);

export interface Resumption {
  at: Position;
  /** Why playback could not carry on where it stopped. */
  moved?: 'window-passed' | 'no-timeshift';
}

/** Where playback carries on after a pause, a fault or a visit to another screen. */
export function resumptionOf(stoppedAt: number, reach: Reach): Resumption {
  if (!canRewind(reach)) return { at: 'live', moved: 'no-timeshift' };
  const at = Math.max(stoppedAt, reach.earliest + WINDOW_MARGIN_MS);
  if (at > reach.live + LIVE_TOLERANCE_MS) return { at: 'live' };
  return stoppedAt < reach.earliest ? { at, moved: 'window-passed' } : { at };
}
