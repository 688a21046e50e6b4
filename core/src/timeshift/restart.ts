import type { Channel } from '../channels/contract';
import type { Program } from '../guide/contract';
import { phaseOf, startOf } from '../guide/listings';
import { reachOf } from './reach';

/**
 * How a program can be played from its start, if at all: "Restart" while it airs, and
 * "Watch from start" once it has ended. `heldFrom` is where the platform's copy begins, if known.
 */
export function restartOfferFor(
  channel: Pick<Channel, 'timeshiftHours' | 'restartAllowed'>,
  program: Pick<Program, 'start' | 'end' | 'restartAllowed'>,
  now: number,
  heldFrom?: number,
): 'restart' | 'watch-from-start' | null {
  const phase = phaseOf(program, now);
  const allowed = channel.restartAllowed && program.restartAllowed && channel.timeshiftHours > 0;
  const held = startOf(program) >= reachOf(channel, now, { heldFrom }).earliest;
  if (!allowed || !held || phase === 'coming') return null;
  return phase === 'airing' ? 'restart' : 'watch-from-start';
}
