import {
  cancelAutoSwitch,
  listAutoSwitches,
  tuneDecoder,
} from '@afterglow/core/reminders/contract';
import { REMINDER_HISTORY_MS } from '@afterglow/core/reminders/rules';
import { lt } from 'drizzle-orm';
import { z } from 'zod';
import type { Lineup } from '../channels/lineup';
import { commandableDecoder } from '../decoders/queries';
import { switchesFollowGuide } from '../guide/follow-ups';
import type { Feature, Platform } from '../platform/feature';
import { handle } from '../platform/http/handler';
import { defineJob, onJob } from '../platform/jobs';
import { orNotFound } from '../platform/refusal';
import { startFiring } from './firing';
import { followNewGuide } from './follow-guide';
import { switchesOf } from './listing';
import { cancelSwitch, scheduleSwitch, switchNow } from './requests';
import { autoSwitches } from './tables';

const pruneSwitches = defineJob({
  name: 'prune_auto_switches',
  payload: z.unknown(),
  schedule: '25 3 * * *',
});

export function remindersFeature(platform: Platform, lineup: Lineup): Feature {
  const { db, clock } = platform;
  return {
    routes: [
      handle(tuneDecoder, async ({ viewer, params, body, response }) => {
        const decoder = await commandableDecoder(db, viewer.householdId, params.id);
        if ('programId' in body) return scheduleSwitch(platform, decoder, body);

        const channel = orNotFound(lineup.get(body.channelId), 'channel');
        await switchNow(platform, decoder, channel.id);
        response.status(200);
        return { decoderId: decoder.id, channelId: channel.id };
      }),
      handle(listAutoSwitches, ({ viewer }) => switchesOf(db, viewer.householdId, clock.now())),
      handle(cancelAutoSwitch, ({ viewer, params }) =>
        cancelSwitch(db, viewer.householdId, params.id),
      ),
    ],
    jobs: [
      onJob(switchesFollowGuide, ({ channelIds }) => followNewGuide(platform, channelIds)),
      onJob(pruneSwitches, () =>
        db
          .delete(autoSwitches)
          .where(lt(autoSwitches.fireAt, new Date(clock.now() - REMINDER_HISTORY_MS))),
      ),
    ],
    stop: startFiring(platform).stop,
  };
}
