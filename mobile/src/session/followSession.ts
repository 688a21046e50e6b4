import type { QueryClient } from '@tanstack/react-query';
import { isInContact, regainedContact, useSession } from '../store/session';

/** Keeps cached answers true to who and where the viewer is; see queryKeys.d.ts. */
export function followSession(queries: QueryClient) {
  async function refetchViewerData() {
    // An answer that is already on its way was asked for as the viewer was before.
    await queries.cancelQueries({ queryKey: ['viewer'], type: 'active' });
    await queries.invalidateQueries({ queryKey: ['viewer'] });
  }

  const refetchFailures = () =>
    queries.refetchQueries(
      { type: 'active', predicate: ({ state }) => state.status === 'error' },
      { cancelRefetch: false },
    );

  return useSession.subscribe((now, before) => {
    const someoneElse = now.userId !== before.userId || now.householdId !== before.householdId;
    const moved = now.context !== before.context || now.suspended !== before.suspended;

    // Launch only learns who and where the viewer is; its calls were made as that viewer.
    if (now.launching && now.userId === before.userId) return;
    if (someoneElse) void queries.resetQueries({ queryKey: ['household'] });
    if (someoneElse || (moved && isInContact(now))) void refetchViewerData();
    if (regainedContact(now, before)) void refetchFailures();
  });
}
