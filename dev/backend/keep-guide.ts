import { importGuide } from '@afterglow/backend/guide/import/import-guide';
import { startLoop } from '@afterglow/backend/platform/loop';
import type { Storage } from '@afterglow/backend/platform/storage';
import { MINUTE } from '@afterglow/core/time';
import { guideDaysAround } from '../head-end/listings';

/** Imports the head-end's guide, and then each day that the clock brings within reach. */
export async function keepGuideCurrent(storage: Storage, headEndUrl: string) {
  let held: string[] = [];
  let latest = Promise.resolve();

  async function importMissingDays() {
    const wanted = guideDaysAround(storage.clock.now());
    const missing = wanted.filter((day) => !held.includes(day));
    if (missing.length > 0) await importGuide(storage, `${headEndUrl}/guide.xml?days=${missing}`);
    held = wanted;
  }
  const catchUp = () => (latest = latest.then(importMissingDays, importMissingDays));

  await catchUp();
  return { catchUp, stop: startLoop(storage.log, 'sample guide', MINUTE, catchUp).stop };
}
