import { Id } from '@afterglow/core/api/fields';
import { RECORDING_KINDS } from '@afterglow/core/recordings/contract';
import { readMessage } from '@afterglow/core/watch/messages';
import { FIRST_PAGE } from '@afterglow/core/watch/protocol';
import { z } from 'zod';

const to = <Name extends string, Shape extends z.ZodRawShape>(name: Name, shape: Shape) =>
  z.object({ to: z.literal(name), ...shape });

/** Left out until the wearer has chosen one. */
const decoderId = Id.optional();

/**
 * What a tap on the watch asks for. Each action names the state that it wants and never toggles,
 * so a repeated message does no harm.
 */
const Target = z.discriminatedUnion('to', [
  to('channels', { skip: z.int().min(0) }),
  to('programs', { channelId: Id, after: z.number() }),
  to('program', { programId: Id }),
  to('record', {
    programId: Id,
    kind: z.enum(RECORDING_KINDS),
    decoderId,
    replace: z.array(Id).optional(),
  }),
  to('askToCancel', { recordingId: Id.optional(), ruleId: Id.nullish() }),
  to('cancelRecording', { id: Id }),
  to('cancelSeries', { id: Id }),
  to('alert', { programId: Id }),
  to('cancelAlert', { programId: Id }),
  to('autoSwitch', { programId: Id, decoderId, replace: z.boolean().optional() }),
  to('cancelAutoSwitch', { id: Id }),
  to('showOnTv', { channelId: Id, decoderId }),
]);

export type Target<Name = string> = Extract<z.infer<typeof Target>, { to: Name }>;

export const writeTarget = (target: Target) => JSON.stringify(target);

export const readTarget = (text: string): Target | undefined =>
  text === FIRST_PAGE ? { to: 'channels', skip: 0 } : readMessage(Target, text);
