import { createServer, type Server } from 'node:http';
import { SECOND } from '@afterglow/core/time';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { isPlayRequest } from '../origin/play/play';
import type { Storage } from '../platform/storage';
import { readStatus, type Status } from './status';

/** A figure that is null or undefined is left out. */
type Figures<Of> = [name: string, help: string, read: (of: Of) => number | null | undefined][];

const SERVICE_FIGURES: Figures<Status> = [
  ['nodes', 'Backends that are running', ({ nodes }) => nodes],
  ['decoders_registered', 'Decoders with a credential', ({ decoders }) => decoders.registered],
  ['decoders_online', 'Decoders connected to any node', ({ decoders }) => decoders.online],
  [
    'decoders_awaiting_plan',
    'Decoders due to be replanned',
    ({ decoders }) => decoders.awaitingPlan,
  ],
  ['auto_switches_late', 'Unsent after their start', ({ lateAutoSwitches }) => lateAutoSwitches],
  ['jobs_late', 'Jobs due for over a minute', ({ jobs }) => jobs.late],
  ['jobs_failing', 'Jobs whose last attempt failed', ({ jobs }) => jobs.failing],
  ['disk_free_bytes', 'Room left in the media folder', ({ disk }) => disk?.freeBytes],
  ['disk_size_bytes', "Size of the media folder's disk", ({ disk }) => disk?.sizeBytes],
  [
    'guide_import_failing',
    '1 if the latest guide import failed',
    ({ guideImports }) => (guideImports.recent[0]?.failure ? 1 : 0),
  ],
  [
    'guide_imported_timestamp_seconds',
    'When a guide was last imported',
    ({ guideImports: { lastGoodAt } }) => lastGoodAt && lastGoodAt.getTime() / SECOND,
  ],
];

const CHANNEL_FIGURES: Figures<Status['channels'][number]> = [
  ['feed_lag_seconds', 'Time since a segment was copied', ({ lagSec }) => lagSec],
  [
    'feed_failing',
    '1 while copying fails',
    ({ feedMode, fault }) => (feedMode === 'copy' && fault ? 1 : 0),
  ],
  ['guide_days_left', 'Until the last listed program ends', ({ guideDaysLeft }) => guideDaysLeft],
];

/** Made anew for each scrape, so that no figure outlives what it measured. */
function gaugesOf(status: Status | null) {
  const registry = new Registry();
  const gauge = (name: string, help: string, labelNames: string[] = []) =>
    new Gauge({ name: `afterglow_${name}`, help, labelNames, registers: [registry] });

  gauge('status_readable', '1 if this node could read the figures').set(status ? 1 : 0);
  if (!status) return registry;

  for (const [name, help, read] of SERVICE_FIGURES) {
    const value = read(status);
    if (value != null) gauge(name, help).set(value);
  }
  for (const [name, help, read] of CHANNEL_FIGURES) {
    const byChannel = gauge(name, help, ['channel']);
    for (const channel of status.channels) {
      const value = read(channel);
      if (value != null) byChannel.set({ channel: channel.id }, value);
    }
  }
  return registry;
}

/** A server for Prometheus alone, with the service's figures and those of the `watched` server. */
export function createMetricsServer(storage: Storage, watched: Server): Server {
  const ofThisNode = new Registry();
  collectDefaultMetrics({ register: ofThisNode });
  const durations = new Histogram({
    name: 'afterglow_request_duration_seconds',
    help: "This node's answers",
    labelNames: ['kind', 'status'],
    buckets: [0.01, 0.05, 0.25, 1, 5],
    registers: [ofThisNode],
  });
  watched.prependListener('request', (request, response) => {
    const stopTimer = durations.startTimer({ kind: isPlayRequest(request) ? 'media' : 'api' });
    response.on('finish', () => stopTimer({ status: response.statusCode }));
  });

  return createServer(async (request, response) => {
    if (request.url !== '/metrics') return void response.writeHead(404).end();
    const status = await readStatus(storage).catch((err: unknown) => {
      storage.log.warn({ err }, 'could not read the status');
      return null;
    });
    const all = Registry.merge([gaugesOf(status), ofThisNode]);
    response.writeHead(200, { 'content-type': all.contentType }).end(await all.metrics());
  });
}
