import type { RequestListener } from 'node:http';
import {
  getChannelSignal,
  getChannelStream,
  listChannelStreams,
  type ChannelStream,
} from '@afterglow/core/channels/contract';
import { mayWatch } from '@afterglow/core/channels/rights';
import { toIso } from '@afterglow/core/time';
import type { Request } from 'express';
import type { Lineup } from '../channels/lineup';
import type { ChannelRow } from '../channels/tables';
import type { Admission } from '../context/admission';
import type { Feature, Platform } from '../platform/feature';
import { handle } from '../platform/http/handler';
import type { Viewer } from '../platform/http/viewer';
import { onJob } from '../platform/jobs';
import { startIngest } from './copy/ingest';
import { pruneArchive, pruning } from './copy/pruning';
import { FeedFault } from './feed/client';
import { LEAD_TRACK } from './feed/layout';
import { createGrants, GRANT_LIFETIME_MS, MASTER_PLAYLIST } from './grants';
import { startBroadcasts } from './play/broadcasts';
import { createPlayListener } from './play/play';
import { allowedChannel } from './play/rights';
import { NOTHING_HELD } from './timeline/runs';
import { signalOf } from './timeline/window';

export interface Origin extends Feature {
  /** Answers what `isPlayRequest` picks out, ahead of the API. */
  play: RequestListener;
}

export function originFeature(platform: Platform, lineup: Lineup, admission: Admission): Origin {
  const { clock, settings } = platform;
  const grants = createGrants(settings.TOKEN_SECRET);
  const broadcasts = startBroadcasts(platform, lineup);
  const ingest = startIngest(platform, lineup);

  function streamOf({ id }: ChannelRow, viewer: Viewer, request: Request): ChannelStream {
    const expiresAt = clock.now() + GRANT_LIFETIME_MS;
    const { householdId, signInId } = viewer;
    const grant = { kind: 'channel' as const, subject: id, householdId, signInId, expiresAt };
    const url = grants.urlFor(request, grant, `${id}/${MASTER_PLAYLIST}`);
    return { channelId: id, url, expiresAt: toIso(expiresAt) };
  }

  async function leadTimelineOf(channel: ChannelRow) {
    try {
      const { tracks } = await broadcasts.of(channel);
      return (await tracks.get(LEAD_TRACK)?.timeline()) ?? NOTHING_HELD;
    } catch (error) {
      if (error instanceof FeedFault) return NOTHING_HELD;
      throw error;
    }
  }

  return {
    routes: [
      handle(getChannelStream, ({ params, viewer, request }) =>
        streamOf(allowedChannel(lineup, params.id, viewer), viewer, request),
      ),
      handle(listChannelStreams, ({ viewer, request }) =>
        lineup
          .all()
          .filter((channel) => mayWatch(channel, viewer))
          .map((channel) => streamOf(channel, viewer, request)),
      ),
      handle(getChannelSignal, async ({ params, viewer }) => {
        const channel = allowedChannel(lineup, params.id, viewer);
        const timeline = await leadTimelineOf(channel);
        return {
          channelId: channel.id,
          ...signalOf(timeline, channel.timeshiftHours, clock.now()),
        };
      }),
    ],
    jobs: [onJob(pruning, () => pruneArchive(platform))],
    play: createPlayListener(platform, lineup, admission, grants, broadcasts),
    async stop() {
      await Promise.all([ingest.stop(), broadcasts.stop()]);
    },
  };
}
