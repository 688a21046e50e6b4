import { z } from 'zod';
import { Id, Instant } from '../api/fields';
import { defineRoute } from '../api/route';

export const NetworkContext = z.enum(['home', 'away']);
export type NetworkContext = z.infer<typeof NetworkContext>;

/** Named after the remote. Afterglow serves `printed-logo`; the sibling app serves the other. */
export const EQUIPMENT_GENERATIONS = ['printed-logo', 'silver-button'] as const;
export type Equipment = (typeof EQUIPMENT_GENERATIONS)[number];

export const ViewerContext = z
  .object({
    context: NetworkContext,
    householdId: Id.nullable(),
    serverTime: Instant,
    equipment: z.enum(EQUIPMENT_GENERATIONS).nullable(),
    suspended: z.boolean().describe("The caller's household is suspended, and counts as none"),
    channelsBehindSignIn: z.int().describe('How many more channels sign-in would unlock'),
  })
  .meta({ id: 'Context' });
export type ViewerContext = z.infer<typeof ViewerContext>;

export const getContext = defineRoute({
  method: 'get',
  path: '/context',
  summary: 'Whether the caller is at home, and the time',
  access: 'anyone',
  response: ViewerContext,
});
