import { z } from 'zod';
import { Id, Instant } from '../api/fields';
import { SECOND } from '../time';

// docs/decoder-protocol.md describes these messages for a box maker.

export const LINK_PATH = '/decoder-link/v1';

/** How often the backend pings, and how often a decoder repeats its status. */
export const HEARTBEAT_MS = 20 * SECOND;

export const LINK_LIMITS = { messageBytes: 64 * 1024, messagesPerHeartbeat: 200, reports: 200 };

export const CLOSE_CODES = { goingAway: 1001, unreadable: 4400, dismissed: 4401, tooFast: 4429 };

export const DECODER_FAULTS = ['disk_full', 'no_signal', 'decoder_off', 'decoder_fault'] as const;

const ScheduleEntry = z.object({
  id: Id,
  channelId: Id,
  title: z.string(),
  start: Instant,
  end: Instant,
  recordFrom: Instant,
  recordUntil: Instant,
});
export type ScheduleEntry = z.infer<typeof ScheduleEntry>;

export const BackendMessage = z.discriminatedUnion('type', [
  z.object({ type: z.literal('schedule'), version: z.int(), recordings: z.array(ScheduleEntry) }),
  z.object({ type: z.literal('results-stored'), ids: z.array(Id) }),
  z.object({ type: z.literal('tune'), id: Id, channelId: Id, expiresAt: Instant }),
]);
export type BackendMessage = z.infer<typeof BackendMessage>;

/** The stretch of broadcast that the decoder is capturing, has captured or failed to capture. */
const capture = { id: Id, from: Instant, until: Instant };

const RecordingReport = z.discriminatedUnion('state', [
  z.object({ ...capture, state: z.literal('recording') }),
  z.object({ ...capture, state: z.literal('done'), interrupted: z.boolean().optional() }),
  z.object({ ...capture, state: z.literal('failed'), reason: z.enum(DECODER_FAULTS) }),
]);
export type RecordingReport = z.infer<typeof RecordingReport>;

const DecoderStatus = z.object({
  type: z.literal('status'),
  scheduleVersion: z.int32().min(0),
  freeStorageMin: z.int32().min(0),
  recordings: z.array(RecordingReport).max(LINK_LIMITS.reports),
});
export type DecoderStatus = z.infer<typeof DecoderStatus>;

/** `busy`: every tuner is recording another channel. */
export const TUNE_OUTCOMES = ['tuned', 'busy', 'expired'] as const;
export type TuneOutcome = (typeof TUNE_OUTCOMES)[number];

const TuneResult = z.object({
  type: z.literal('tune-result'),
  id: Id,
  outcome: z.enum(TUNE_OUTCOMES),
});
export type TuneResult = z.infer<typeof TuneResult>;

const DecoderMessage = z.discriminatedUnion('type', [DecoderStatus, TuneResult]);
export type DecoderMessage = z.infer<typeof DecoderMessage>;

/** Never throws. A problem names the first bad field, and fits in a WebSocket close frame. */
export function readDecoderMessage(text: string): DecoderMessage | { problem: string } {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { problem: 'Not JSON' };
  }
  const { data, error } = DecoderMessage.safeParse(json);
  return data ?? { problem: `Invalid ${error.issues[0]?.path.join('.') || 'message'}` };
}
