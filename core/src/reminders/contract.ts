import { z } from 'zod';
import { ById, Id, Instant } from '../api/fields';
import { defineRoute } from '../api/route';

const REMINDER_STATES = ['pending', 'fired', 'cancelled'] as const;

/**
 * Why a reminder ended without firing.
 * - `left_guide`: its program is no longer in the guide.
 * - `clash`: a new guide gave it the same moment as an older switch on that decoder.
 * - `missed`: the decoder could not be reached in time.
 * - `tuners_busy`: switching would have broken a recording.
 */
export const DROP_REASONS = ['left_guide', 'clash', 'missed', 'tuners_busy'] as const;

/** The backend keeps auto-switches, and the phone keeps alerts. */
export const Reminder = z
  .object({
    id: Id,
    programId: Id,
    type: z.enum(['alert', 'autoSwitch']),
    decoderId: Id.nullable(),
    fireAt: Instant,
    state: z.enum(REMINDER_STATES),
    reason: z.enum(DROP_REASONS).nullable(),
    title: z.string(),
    channelId: Id,
    start: Instant,
  })
  .meta({ id: 'Reminder' });
export type Reminder = z.infer<typeof Reminder>;

/** What a `switch_conflict` refusal adds. */
export const SwitchConflict = z.object({ conflict: Reminder });

export const tuneDecoder = defineRoute({
  method: 'post',
  path: '/decoders/{id}/tune',
  summary: 'Switch a decoder to a program when it starts, or to a channel now',
  access: 'decoders',
  params: ById,
  body: z.xor(
    [
      z.object({
        programId: Id,
        replace: z.boolean().optional().describe('Cancel another switch at the same moment'),
      }),
      z.object({ channelId: Id }),
    ],
    'Give either programId or channelId',
  ),
  response: z.union([Reminder, z.object({ decoderId: Id, channelId: Id })]),
  statuses: [
    [201, 'The auto-switch is stored'],
    [200, 'The decoder has switched to the channel'],
  ],
  refusals: ['not_found', 'program_ended', 'switch_conflict', 'tuners_busy', 'decoder_unreachable'],
});

export const listAutoSwitches = defineRoute({
  method: 'get',
  path: '/reminders',
  summary: "The household's coming auto-switches, and what became of the last week's",
  access: 'decoders',
  response: z.array(Reminder),
});

export const cancelAutoSwitch = defineRoute({
  method: 'delete',
  path: '/reminders/{id}',
  summary: 'Cancel an auto-switch, or take a finished one off the list',
  access: 'decoders',
  params: ById,
  refusals: ['not_found'],
});
