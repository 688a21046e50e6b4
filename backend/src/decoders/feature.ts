import { listDecoders } from '@afterglow/core/decoders/contract';
import { DAY } from '@afterglow/core/time';
import { lt, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Feature, Platform } from '../platform/feature';
import { handle } from '../platform/http/handler';
import { defineJob, onJob } from '../platform/jobs';
import type { DecoderLink } from './link';
import { decodersOf } from './queries';
import { tunes } from './tables';
import { startTuneDelivery } from './tune-delivery';

const TUNES_KEPT_MS = 30 * DAY;

const pruneTunes = defineJob({ name: 'prune_tunes', payload: z.unknown(), schedule: '20 3 * * *' });

/** `isWithheld` picks out the tune commands that are neither sent nor given up, although due. */
export function decodersFeature(platform: Platform, link: DecoderLink, isWithheld: SQL): Feature {
  const { db, clock } = platform;
  return {
    routes: [handle(listDecoders, ({ viewer }) => decodersOf(db, viewer.householdId))],
    jobs: [
      onJob(pruneTunes, () =>
        db.delete(tunes).where(lt(tunes.expiresAt, new Date(clock.now() - TUNES_KEPT_MS))),
      ),
    ],
    stop: startTuneDelivery(platform, link, isWithheld).stop,
  };
}
