import {
  createRecording,
  deleteRecording,
  deleteSeriesRule,
  listRecordings,
  listSeriesRules,
} from '@afterglow/core/recordings/contract';
import { DAY } from '@afterglow/core/time';
import { lt } from 'drizzle-orm';
import { z } from 'zod';
import type { DecoderLink } from '../decoders/link';
import { recordingsFollowGuide } from '../guide/follow-ups';
import type { Feature, Platform } from '../platform/feature';
import { handle } from '../platform/http/handler';
import { defineJob, onJob } from '../platform/jobs';
import { cancelRecording, cancelSeries } from './cancelling';
import { recordingsOf, seriesRulesOf } from './listing';
import { markForReplanning, startReplanning } from './replanning';
import { requestRecording } from './requests';
import { startScheduleSync } from './schedule-sync';
import { recordings } from './tables';

/** For this long, a series rule knows a repeat of an episode that it has recorded. */
const HISTORY_KEPT_MS = 180 * DAY;

const pruneRecordings = defineJob({
  name: 'prune_recordings',
  payload: z.unknown(),
  schedule: '25 3 * * *',
});

export function recordingsFeature(platform: Platform, link: DecoderLink): Feature {
  const { db, clock } = platform;
  const replanning = startReplanning(platform);
  const sync = startScheduleSync(platform, link);

  return {
    routes: [
      handle(listRecordings, ({ viewer }) => recordingsOf(db, viewer.householdId, clock.now())),
      handle(createRecording, async ({ viewer, body, response }) => {
        const accepted = await requestRecording(platform, viewer.householdId, body);
        replanning.wake();
        if (accepted.queued) response.status(202);
        return accepted;
      }),
      handle(deleteRecording, ({ viewer, params }) =>
        cancelRecording(platform, viewer.householdId, params.id),
      ),
      handle(listSeriesRules, ({ viewer }) => seriesRulesOf(db, viewer.householdId)),
      handle(deleteSeriesRule, ({ viewer, params }) =>
        cancelSeries(platform, viewer.householdId, params.id),
      ),
    ],
    jobs: [
      onJob(recordingsFollowGuide, async ({ channelIds }) => {
        await markForReplanning(platform, channelIds);
        replanning.wake();
      }),
      onJob(pruneRecordings, () =>
        db.delete(recordings).where(lt(recordings.end, clock.now() - HISTORY_KEPT_MS)),
      ),
    ],
    stop: async () => void (await Promise.all([replanning.stop(), sync.stop()])),
  };
}
