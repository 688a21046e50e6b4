import { channels } from '@afterglow/backend/channels/tables';
import { decodersOf } from '@afterglow/backend/decoders/queries';
import { addDecoder, reissueCredential } from '@afterglow/backend/decoders/registry';
import { Refusal } from '@afterglow/backend/platform/refusal';
import type { Storage } from '@afterglow/backend/platform/storage';
import { Router } from 'express';
import { devHouseholdIds } from '../households/seed';
import { untilNoticed } from './noticed';
import { DecoderControls, startSimulatedDecoder, type SimulatedDecoder } from './simulated-decoder';

const DECODERS = [
  { household: 'home', name: 'Living room', tuners: 2, diskMin: 9000 },
  { household: 'home', name: 'Bedroom', tuners: 1, diskMin: 2400 },
  { household: 'other', name: 'Cabin', tuners: 2, diskMin: 6000 },
] as const;

interface Installed {
  id: string;
  name: string;
  household: 'home' | 'other';
  simulated: SimulatedDecoder;
}

const viewOf = ({ simulated, ...identity }: Installed) => ({ ...identity, ...simulated.view() });

export type DevDecoder = ReturnType<typeof viewOf>;

/** Gives each box a credential as an installer would. After that it has only its socket. */
export async function startDevDecoders(storage: Storage, backendUrl: string) {
  const { db, clock } = storage;
  const householdIds = await devHouseholdIds(storage);
  const lineup = await db.select({ id: channels.id }).from(channels).orderBy(channels.number);
  const installed: Installed[] = [];

  for (const [index, { household, name, tuners, diskMin }] of DECODERS.entries()) {
    const householdId = householdIds[household];
    const known = (await decodersOf(db, householdId)).find((decoder) => decoder.name === name);
    const { id, ...issued } = await (known
      ? reissueCredential(storage, known.id)
      : addDecoder(storage, householdId, { name, tuners }));
    const channelId = lineup[index]?.id;
    const simulated = startSimulatedDecoder({ ...issued, backendUrl, clock, diskMin, channelId });
    installed.push({ id, name, household, simulated });
  }

  const noticed = ({ id, household, simulated }: Installed) =>
    untilNoticed(db, householdIds[household], id, simulated);
  await Promise.all(installed.map(noticed));

  const routes = Router()
    .get('/dev/decoders', (_request, response) => void response.json(installed.map(viewOf)))
    .put('/dev/decoders/:id', async (request, response) => {
      const refuse = ({ status, body }: Refusal) => void response.status(status).json(body);
      const decoder = installed.find(({ id }) => id === request.params.id);
      const change = DecoderControls.safeParse(request.body);
      if (!decoder) return refuse(new Refusal('not_found', 'There is no such decoder'));
      if (!change.success) return refuse(Refusal.fromZod(change.error));
      decoder.simulated.control(change.data);
      await noticed(decoder);
      response.json(viewOf(decoder));
    });

  return { routes, stop: () => installed.forEach(({ simulated }) => simulated.stop()) };
}
