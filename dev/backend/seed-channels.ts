import { changeChannel } from '@afterglow/backend/channels/change-channel';
import { importLineup } from '@afterglow/backend/channels/import-lineup';
import type { Outside } from '@afterglow/backend/platform/feature';
import { openStorage } from '@afterglow/backend/platform/storage';
import { CHANNELS } from '../schedule/channels';

/**
 * Runs before the backend starts, so that it never reads from the head-end's previous port, and
 * never starts copying a channel that is meant to be relayed.
 */
export async function seedChannels({ settings, clock, log }: Outside, headEndUrl: string) {
  const storage = await openStorage(settings, clock, log);
  try {
    const { added } = await importLineup(storage, `${headEndUrl}/lineup.m3u`);
    for (const { id, away, timeshiftHours, copied } of CHANNELS) {
      // What a developer has changed since the first start stays as it is.
      if (!added.includes(id)) continue;
      await changeChannel(storage, id, {
        away,
        timeshiftHours,
        restartAllowed: timeshiftHours > 0,
        feedMode: copied ? 'copy' : 'relay',
      });
    }
  } finally {
    await storage.pool.end();
  }
}
