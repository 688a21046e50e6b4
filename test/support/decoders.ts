import { addDecoder } from '@afterglow/backend/decoders/registry';
import { expect, onTestFinished } from 'vitest';
import { untilNoticed } from '../../dev/decoders/noticed';
import { startSimulatedDecoder } from '../../dev/decoders/simulated-decoder';

/**
 * Adds a decoder to the household and connects a simulated box as it, for the length of the test.
 * `view()` gives its channel, `box.switches` the tunes it obeyed, and `box.disk` what it recorded.
 * `control({ online, network, diskFull })` resolves once the backend has noticed.
 */
export async function connectDecoder(backend, householdId, options = {}) {
  const { name = 'Living room', tuners = 2 } = options;
  const { id, credential } = await addDecoder(backend.platform, householdId, { name, tuners });
  const { url: backendUrl, clock } = backend;
  const decoder = startSimulatedDecoder({ backendUrl, clock, credential, ...options, tuners });
  onTestFinished(decoder.stop);

  async function control(change) {
    decoder.control(change);
    expect(await untilNoticed(backend.platform.db, householdId, id, decoder, 60_000)).toBe(true);
  }

  await control({});
  return { ...decoder, id, credential, control };
}
