import { getContext } from '@afterglow/core/context/contract';
import { ApiError } from '../api/ApiError';
import type { Basics } from '../app/services';
import { useSession, type Session } from '../store/session';
import type { TokenKeeper } from './tokenKeeper';

/** Gives the function that asks where the viewer is and puts the answer in the session. */
export function createContextCheck({ api, clock, device }: Basics, tokens: TokenKeeper) {
  let lastAsked = 0;
  let lastApplied = 0;

  async function ask(ownHouseholdId?: string): Promise<Partial<Session>> {
    try {
      if ((await device.network.current()) === 'none') return { context: 'offline', outage: null };
      const askedAt = Date.now();
      const { serverTime, householdId, ...answer } = await api.call(getContext, {});
      clock.set(Date.parse(serverTime), Date.now() - askedAt);
      return { ...answer, householdId: householdId ?? ownHouseholdId ?? null, outage: null };
    } catch (error) {
      // The last known context stands, so that what is playing plays on.
      const timedOut = error instanceof ApiError && error.failure === 'timeout';
      return { outage: timedOut ? 'timeout' : 'unreachable' };
    }
  }

  return async function check(): Promise<void> {
    const turn = ++lastAsked;
    const asker = await tokens.current();
    const answer = await ask(asker?.householdId);
    if ((await tokens.current())?.userId !== asker?.userId) return check();
    // A call that hung on the old network must not undo the answer from the new one.
    if (turn < lastApplied) return;
    lastApplied = turn;
    useSession.setState(answer);
  };
}
