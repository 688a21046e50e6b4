import { decodersOf } from '@afterglow/backend/decoders/queries';
import { addDecoder } from '@afterglow/backend/decoders/registry';
import { expect, onTestFinished } from 'vitest';
import { startSimulatedDecoder } from '../../dev/decoders/simulated-decoder';

/**
 * Adds a decoder to the household and connects a simulated box as it, for the length of the test.
 * `view()` gives its channel, `box.switches` the tunes it obeyed, and `box.disk` what it recorded.
 */
export async function connectDecoder(backend, householdId, options = {}) {
  const { name = 'Living room', tuners = 2 } = options;
  const { id, credential } = await addDecoder(backend.platform, householdId, { name, tuners });
  const { url: backendUrl, clock } = backend;
  const decoder = startSimulatedDecoder({ backendUrl, clock, credential, ...options, tuners });
  onTestFinished(decoder.stop);

  const asListed = async () =>
    (await decodersOf(backend.platform.db, householdId)).find((listed) => listed.id === id);
  await expect.poll(asListed, { interval: 10 }).toMatchObject({ online: true, storageKnown: true });

  return {
    ...decoder,
    id,
    credential,
    /** Takes `{ online, network, diskFull }`, and waits until the backend has noticed. */
    async control(change) {
      decoder.control(change);
      const { online, network, freeStorageMin } = decoder.view();
      const noticed = online && network ? { online, freeStorageMin } : { online: false };
      await expect.poll(asListed, { interval: 10 }).toMatchObject(noticed);
    },
  };
}
