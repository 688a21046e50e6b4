import { z } from 'zod';
import { Id } from '../api/fields';
import { defineRoute } from '../api/route';

export const MAX_TUNERS = 16;

export const Decoder = z
  .object({
    id: Id,
    name: z.string(),
    householdId: Id,
    online: z.boolean(),
    freeStorageMin: z.int().describe('As last reported; 0 until `storageKnown`'),
    storageKnown: z.boolean().describe('False until the decoder first connects'),
    tuners: z.int().describe('How many channels it can receive at once'),
    revoked: z.boolean().describe('The operator has cut it off, so it takes no requests'),
  })
  .meta({ id: 'Decoder' });
export type Decoder = z.infer<typeof Decoder>;

export const listDecoders = defineRoute({
  method: 'get',
  path: '/decoders',
  summary: "The household's decoders, oldest first",
  access: 'decoders',
  response: z.array(Decoder),
});
