import { SECOND, type Clock } from '@afterglow/core/time';
import { z } from 'zod';

/** Documentation addresses: the real lookup decides which household, if any, each belongs to. */
export const ADDRESSES = { home: '203.0.113.7', away: '198.51.100.50' };

export const DevState = z.strictObject({
  network: z.enum(['home', 'away']),
  clockOffsetSec: z.number().min(-1e9).max(1e9),
  delayMs: z.number().min(0).max(600_000),
  /** The number of the channel whose feed has stopped. */
  cutChannel: z.int().nullable(),
});
export type DevState = z.infer<typeof DevState>;

/** The network, clock and faults that the control panel and the tests can change. */
export function createConditions(startState?: Partial<DevState>) {
  const state: DevState = {
    network: 'home',
    clockOffsetSec: 0,
    delayMs: 0,
    cutChannel: null,
    ...startState,
  };
  const clock: Clock = { now: () => Math.round(Date.now() + state.clockOffsetSec * SECOND) };
  return { state, clock, sourceAddress: () => ADDRESSES[state.network] };
}
