import { z } from 'zod';
import { SECOND } from '../time';

// The watch sends back a target that the phone gave it, and draws the reply. It knows no more.

export const MAX_MESSAGE_BYTES = 32_000;

export const ROWS_PER_REPLY = 12;

/** A watch that has heard nothing for this long says "Open the app on your phone". */
export const WATCH_PATIENCE_MS = 15 * SECOND;

/** The only target that a watch makes up itself. */
export const FIRST_PAGE = '';

const RequestId = z.string().regex(/^[\w-]{1,64}$/);

const Target = z.string().max(600);

export const WatchRequest = z.object({ requestId: RequestId, target: Target });
export type WatchRequest = z.infer<typeof WatchRequest>;

/** `channel` and `program` rows open a page. The others are buttons, answered in a dialog. */
export const WatchLook = z.enum(['channel', 'program', 'button', 'record', 'selected']);

export const WatchSymbol = z.enum(['record', 'series', 'alert', 'tv', 'later', 'swap', 'undo']);
export type WatchSymbol = z.infer<typeof WatchSymbol>;

/** `phone` means that something must be done on the phone first. It and `error` offer Retry. */
export const WatchTone = z.enum(['plain', 'success', 'warning', 'error', 'phone']);

export const WatchRow = z.object({
  target: Target,
  look: WatchLook,
  title: z.string(),
  detail: z.string().optional(),
  symbols: z.array(WatchSymbol).optional(),
  progress: z.number().min(0).max(1).optional(),
  logo: z.base64().optional().describe('A small PNG'),
});
export type WatchRow = z.infer<typeof WatchRow>;

export const WatchReply = z.object({
  requestId: RequestId,
  tone: WatchTone,
  title: z.string(),
  text: z.string().optional(),
  rows: z.array(WatchRow).max(ROWS_PER_REPLY),
  more: Target.optional().describe('Gives the rows that follow these'),
});
export type WatchReply = z.infer<typeof WatchReply>;

export type WatchScreen = Omit<WatchReply, 'requestId'>;
