import type { IncomingMessage, RequestListener } from 'node:http';
import type { Duplex } from 'node:stream';
import type { Route } from '@afterglow/core/api/route';
import { accountsFeature } from './accounts/feature';
import { catalogueFeature } from './catalogue/feature';
import { channelsFeature } from './channels/feature';
import { startLineup } from './channels/lineup';
import { startAdmission, type Admission } from './context/admission';
import { contextFeature } from './context/feature';
import { guideFeature } from './guide/feature';
import { originFeature } from './origin/feature';
import { isPlayRequest } from './origin/play/play';
import { decodersFeature } from './decoders/feature';
import { startDecoderLink } from './decoders/link';
import { listenForAnnouncements } from './platform/announcements';
import type { Feature, Outside, Platform } from './platform/feature';
import { createApi } from './platform/http/api';
import { imageRoute } from './platform/images';
import { startJobs } from './platform/jobs';
import { startRateCounts } from './platform/rate-counts';
import { openStorage } from './platform/storage';
import { recordingsFeature } from './recordings/feature';
import { remindersFeature } from './reminders/feature';
import { awaitsRecall } from './reminders/follow-guide';
import { healthRoutes } from './status/health';
import { watchFeature } from './watch/feature';

export interface Backend {
  platform: Platform;
  admission: Admission;
  routes: Route[];
  onRequest: RequestListener;
  onUpgrade(request: IncomingMessage, socket: Duplex, head: Buffer): void;
  stop(): Promise<void>;
}

/** Migrates the database and starts every feature. The caller owns the HTTP server. */
export async function startBackend(outside: Outside): Promise<Backend> {
  const { settings, clock, log } = outside;
  const storage = await openStorage(settings, clock, log);
  const announcements = await listenForAnnouncements(storage.pool, log);
  const rates = startRateCounts(storage, announcements);
  const platform: Platform = { ...outside, ...storage, announcements, rates };

  const lineup = await startLineup(platform);
  const admission = await startAdmission(platform);
  const origin = originFeature(platform, lineup, admission);
  const link = await startDecoderLink(platform);

  const features: Feature[] = [
    { routes: [...healthRoutes(platform), imageRoute(platform.media)] },
    accountsFeature(platform, admission),
    contextFeature(platform, lineup),
    channelsFeature(lineup),
    origin,
    guideFeature(platform, lineup),
    catalogueFeature(platform),
    decodersFeature(platform, link, awaitsRecall),
    recordingsFeature(platform, link),
    remindersFeature(platform, lineup),
    watchFeature(platform, lineup),
  ];

  const handlers = features.flatMap((feature) => feature.routes ?? []);
  const api = createApi(platform, admission.identify, handlers);
  const jobs = await startJobs(
    platform,
    features.flatMap((feature) => feature.jobs ?? []),
  );

  return {
    platform,
    admission,
    routes: handlers.map(({ route }) => route),
    onRequest: (request, response) =>
      (isPlayRequest(request) ? origin.play : api)(request, response),

    onUpgrade: link.onUpgrade,
    async stop() {
      await jobs.stop();
      await Promise.all(features.map(async (feature) => feature.stop?.()));
      await Promise.all([link.stop(), rates.stop()]);
      await Promise.all([lineup.stop(), admission.stop(), announcements.stop()]);
      await platform.pool.end();
    },
  };
}
