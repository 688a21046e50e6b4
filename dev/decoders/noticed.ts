import { setTimeout as sleep } from 'node:timers/promises';
import { decodersOf } from '@afterglow/backend/decoders/queries';
import type { Database } from '@afterglow/backend/platform/database';
import type { SimulatedDecoder } from './simulated-decoder';

/**
 * Waits until the backend sees the box as the box sees itself, so that a script's next request
 * meets the new state. False if it never does, as when the decoder has been revoked.
 */
export async function untilNoticed(
  db: Database,
  householdId: string,
  decoderId: string,
  simulated: SimulatedDecoder,
  patienceMs = 10_000,
): Promise<boolean> {
  for (const patience = AbortSignal.timeout(patienceMs); !patience.aborted; await sleep(10)) {
    const listed = (await decodersOf(db, householdId)).find(({ id }) => id === decoderId);
    const { online, network, connected, freeStorageMin } = simulated.view();
    const inStep = connected && listed?.online && listed.freeStorageMin === freeStorageMin;
    if (online && network ? inStep : !listed?.online) return true;
  }
  return false;
}
