import { z } from 'zod';
import { ById, Id } from '../api/fields';
import { defineRoute } from '../api/route';
import { Decoder } from '../decoders/contract';
import { DECODER_FAULTS } from '../decoders/protocol';
import { Program } from '../guide/contract';

export const RECORDING_KINDS = ['single', 'series'] as const;

export const RECORDING_STATES = ['scheduled', 'recording', 'done', 'failed', 'cancelled'] as const;

export const REQUEST_SOURCES = ['phone', 'watch'] as const;

/** The planner's own verdicts, which it reconsiders until the program ends. */
export const PLANNING_REASONS = [
  'conflict',
  'left_guide',
  'moved_earlier',
  'other_showing',
  'episode_cancelled',
] as const;

export const RECORDING_REASONS = [
  ...PLANNING_REASONS,
  ...DECODER_FAULTS,
  'decoder_unreachable',
  'replaced',
  'series_cancelled',
  'partial',
] as const;
export type RecordingReason = (typeof RECORDING_REASONS)[number];

export const Recording = z
  .object({
    id: Id,
    decoderId: Id,
    programId: Id,
    ruleId: Id.nullable().describe('The series rule that it belongs to'),
    kind: z.enum(RECORDING_KINDS),
    state: z.enum(RECORDING_STATES),
    reason: z.enum(RECORDING_REASONS).nullable().describe('Why it is not recorded, or not whole'),
    confirmed: z.boolean().describe('The decoder has it, at its current times'),
    createdFrom: z.enum(REQUEST_SOURCES),
    ...Program.pick({
      channelId: true,
      seriesId: true,
      title: true,
      episodeTitle: true,
      season: true,
      episode: true,
      start: true,
      end: true,
    }).shape,
  })
  .meta({ id: 'Recording' });
export type Recording = z.infer<typeof Recording>;

export const SeriesRule = z
  .object({
    id: Id,
    decoderId: Id,
    seriesId: Id,
    channelId: Id,
    title: z.string(),
    createdFrom: z.enum(REQUEST_SOURCES),
  })
  .meta({ id: 'SeriesRule' });
export type SeriesRule = z.infer<typeof SeriesRule>;

export const RecordingRequest = z.object({
  decoderId: Id,
  programId: Id,
  kind: z.enum(RECORDING_KINDS),
  createdFrom: z.enum(REQUEST_SOURCES).default('phone'),
  replace: z.array(Id).max(100).default([]).describe('Recordings to give up for this one'),
});
export type RecordingRequest = z.input<typeof RecordingRequest>;

export const AcceptedRecording = Recording.extend({
  queued: z.boolean().describe('The decoder is offline, and gets it when it is reachable'),
  storageFull: z.boolean().describe('The decoder lacks room for it, as things stand'),
  startedLate: z.boolean().describe('The program is on air, so it records from now'),
  series: z
    .object({ ruleId: Id, scheduled: z.int(), clashing: z.int() })
    .nullable()
    .describe('For a series, the rule and how its coming episodes fared'),
}).meta({ id: 'AcceptedRecording' });
export type AcceptedRecording = z.infer<typeof AcceptedRecording>;

const Airing = Program.pick({ id: true, channelId: true, title: true, start: true, end: true });

/** What a `recording_conflict` refusal adds to its code and message. */
export const RecordingConflict = z.object({
  /** The recordings in the way, each under its recording id. */
  conflicts: z.array(Airing),
  /** Each set of recording ids, sent as `replace`, makes room. */
  replacements: z.array(z.array(Id)),
  /** The household's other decoders that have a tuner free. */
  otherDecoders: z.array(Decoder),
  /** The next showing that fits on this decoder, under its program id. */
  otherShowing: Airing.nullable(),
});
export type RecordingConflict = z.infer<typeof RecordingConflict>;

export const listRecordings = defineRoute({
  method: 'get',
  path: '/recordings',
  summary: "The household's coming recordings and those of the last 30 days, by start",
  access: 'decoders',
  response: z.array(Recording),
});

export const createRecording = defineRoute({
  method: 'post',
  path: '/recordings',
  summary: 'Record a program or its series, or restore a cancelled episode. Safe to repeat',
  access: 'decoders',
  body: RecordingRequest,
  response: AcceptedRecording,
  statuses: [
    [201, 'Scheduled'],
    [202, 'Decoder offline, will record when reachable'],
  ],
  refusals: [
    'not_found',
    'recording_conflict',
    'program_ended',
    'not_a_series',
    'decoder_revoked',
    'schedule_full',
  ],
});

export const deleteRecording = defineRoute({
  method: 'delete',
  path: '/recordings/{id}',
  summary: 'Cancel one recording. A series rule carries on without that episode',
  access: 'decoders',
  params: ById,
  refusals: ['not_found', 'recording_finished'],
});

export const listSeriesRules = defineRoute({
  method: 'get',
  path: '/series-rules',
  summary: "The household's series rules, oldest first",
  access: 'decoders',
  response: z.array(SeriesRule),
});

export const deleteSeriesRule = defineRoute({
  method: 'delete',
  path: '/series-rules/{id}',
  summary: 'End a series rule and cancel its coming episodes',
  access: 'decoders',
  params: ById,
  refusals: ['not_found'],
});
