import path from 'node:path';
import { HOUR, MINUTE } from '@afterglow/core/time';
import { lte } from 'drizzle-orm';
import { z } from 'zod';
import { causeOf, isWebAddress, nameOf } from '../imports/source';
import { defineJob } from '../platform/jobs';
import type { Storage } from '../platform/storage';
import { importGuide, type ImportOptions } from './import/import-guide';
import { guideSource } from './tables';

const RETRY_MS = 30 * MINUTE;

export const refreshGuide = defineJob({
  name: 'refresh_guide',
  payload: z.unknown(),
  schedule: '*/5 * * * *',
});

/** Imports the guide now and, only if that works, makes it the one that is refreshed. */
export async function followGuide(
  storage: Storage,
  source: string,
  options: ImportOptions & { everyHours: number },
) {
  const location = isWebAddress(source) ? source : path.resolve(source);
  const report = await importGuide(storage, location, options);
  const { zone = null, language = null, logos = true, everyHours } = options;
  const row = {
    location,
    zone,
    language,
    logos,
    everyHours,
    dueAt: new Date(storage.clock.now() + everyHours * HOUR),
  };
  await storage.db
    .insert(guideSource)
    .values(row)
    .onConflictDoUpdate({ target: guideSource.key, set: row });
  return report;
}

export async function unfollowGuide({ db }: Storage) {
  await db.delete(guideSource);
}

/** The followed source, without its credentials. */
export async function followedGuide({ db }: Storage) {
  const [row] = await db.select().from(guideSource);
  if (!row) return null;
  const { location, zone, language, everyHours, dueAt } = row;
  return { source: nameOf(location), zone, language, everyHours, dueAt };
}

export async function refreshGuideIfDue(storage: Storage) {
  const { db, clock, log } = storage;
  const dueIn = (ms: number) => db.update(guideSource).set({ dueAt: new Date(clock.now() + ms) });
  // Claiming the refresh also books its retry, in case this node fails or dies.
  const [source] = await dueIn(RETRY_MS)
    .where(lte(guideSource.dueAt, new Date(clock.now())))
    .returning();
  if (!source) return;
  try {
    const { added, changed, removed } = await importGuide(storage, source.location, source);
    await dueIn(source.everyHours * HOUR);
    log.info({ added, changed, removed }, 'refreshed the guide');
  } catch (error) {
    log.warn({ cause: causeOf(error) }, 'could not refresh the guide');
  }
}
