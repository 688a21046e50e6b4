import { readLineup } from '@afterglow/backend/channels/m3u';
import { checkGuide } from '@afterglow/backend/guide/import/check-guide';
import { collectWarnings } from '@afterglow/backend/imports/warnings';
import { createLogger } from '@afterglow/backend/platform/logger';
import { readStorageSettings } from '@afterglow/backend/platform/settings';
import { openStorage } from '@afterglow/backend/platform/storage';
import { beforeEach } from 'vitest';
import { forThisFile, movableClock } from '../../../test/support/backend';
import { createScratch } from '../../../test/support/scratch';

export const at = (time, day = 15) =>
  `2027-01-${String(day).padStart(2, '0')}T${time.padEnd(8, ':00')}.000Z`;

export async function checkedGuide(source, options = {}) {
  const programs = [];
  const warned = await checkGuide(source, options, (found) => programs.push(...found));
  return { programs, titles: programs.map(({ title }) => title), ...warned };
}

export async function checkedLineup(source) {
  const [warned, warn] = collectWarnings();
  return { channels: await readLineup(source, warn), ...warned };
}

/** A database with no backend on it, so that no feed is read. Each test starts with it empty. */
export function useStorage() {
  const storage = forThisFile(async () => {
    const scratch = await createScratch();
    const opened = await openStorage(
      readStorageSettings(scratch.env),
      movableClock(),
      createLogger('silent'),
    );
    return { ...opened, scratch, stop: () => opened.pool.end().then(scratch.remove) };
  });
  beforeEach(async () => {
    storage.clock.set(at('06:00'));
    const tables = ['programs', 'channels', 'imports', 'guide_source', 'renamed_series'];
    await storage.pool.query(tables.map((table) => `delete from ${table}`).join(';'));
  });
  return storage;
}
