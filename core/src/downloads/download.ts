import { z } from 'zod';
import { DownloadQuality } from '../catalogue/playback-contract';

const AUTOMATIC_RETRIES = 3;

export const Download = z.object({
  id: z.string(),
  /** The film or the episode. */
  titleId: z.string(),
  entitlementId: z.string(),
  householdId: z.string(),
  state: z.enum(['queued', 'downloading', 'paused', 'done', 'failed']),
  /** What a paused download waits for, or why one failed. */
  reason: z.enum(['viewer', 'wifi', 'network', 'sign-in', 'space', 'transfer']).nullable(),
  failures: z.int(),
  bytesTotal: z.int(),
  bytesDone: z.int(),
  sha256: z.string(),
  /** Relative to the downloads folder, which moves when iOS updates the app. */
  localPath: z.string(),
  quality: DownloadQuality,
  licenseExpiresAt: z.string().nullable(),
});
export type Download = z.infer<typeof Download>;

export type DownloadEvent =
  | { type: 'pause' | 'resume' | 'verified' | 'lost' }
  | { type: 'progress'; bytesDone: number }
  | { type: 'failure'; reason: 'space' | 'transfer' };

function changeFor(
  { state, failures, bytesTotal }: Download,
  event: DownloadEvent,
): Partial<Download> | null {
  switch (event.type) {
    case 'pause':
      return state === 'done' || state === 'failed' ? null : { state: 'paused', reason: 'viewer' };
    case 'resume':
      return state === 'paused' || state === 'failed'
        ? { state: 'queued', reason: null, failures: 0 }
        : null;
    case 'lost':
      return state === 'done' ? { state: 'queued', bytesDone: 0, failures: 0 } : null;
    case 'progress':
      return state === 'downloading' ? { bytesDone: Math.min(event.bytesDone, bytesTotal) } : null;
    case 'verified':
      return state === 'downloading' ? { state: 'done', bytesDone: bytesTotal } : null;
    case 'failure':
      if (state !== 'downloading') return null;
      return event.reason === 'transfer' && failures < AUTOMATIC_RETRIES
        ? { state: 'queued', failures: failures + 1 }
        : { state: 'failed', reason: event.reason };
  }
}

/** An event that does not fit the state, such as a late report from a paused transfer, is ignored. */
export function afterEvent<D extends Download>(download: D, event: DownloadEvent): D {
  const change = changeFor(download, event);
  return change ? { ...download, ...change } : download;
}
