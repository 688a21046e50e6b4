import { createServer } from 'node:http';
import { SECOND } from '@afterglow/core/time';
import { startBackend } from './backend';
import { sourceAddressBehind } from './context/source-address';
import { exitWith } from './platform/fatal';
import { listen } from './platform/http/listen';
import { createLogger } from './platform/logger';
import { createSmtpMailer } from './platform/mailer';
import { readSettings } from './platform/settings';
import { createMetricsServer } from './status/metrics';

const SERVER_TIMEOUTS = {
  // Longer than proxies keep an idle connection, or one could send a request as we close it.
  keepAliveTimeout: 75 * SECOND,
  requestTimeout: 30 * SECOND,
};

const REQUEST_GRACE_MS = 5 * SECOND;
const STOP_DEADLINE_MS = 15 * SECOND;

/** The listeners stay, since npm repeats a signal that the terminal has already sent. */
const stopSignal = () =>
  new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));

async function serve() {
  const settings = readSettings(process.env);
  const log = createLogger(settings.LOG_LEVEL);
  if (!settings.SMTP_URL) log.warn('SMTP_URL is not set, so no code can be mailed');
  // The job queue leaves one behind whenever the database goes away under a running job.
  process.on('unhandledRejection', (err) => log.error({ err }, 'unhandled failure'));

  const backend = await startBackend({
    settings,
    log,
    clock: Date,
    mailer: settings.SMTP_URL ? createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM) : null,
    sourceAddress: sourceAddressBehind(settings.TRUSTED_PROXIES),
  });
  const server = createServer(SERVER_TIMEOUTS, backend.onRequest).on('upgrade', backend.onUpgrade);
  const { METRICS_PORT, METRICS_HOST } = settings;
  const metrics =
    METRICS_PORT === undefined
      ? undefined
      : await listen(createMetricsServer(backend.platform, server), METRICS_PORT, METRICS_HOST);
  const listening = await listen(server, settings.PORT, settings.HOST);
  const askedToStop = stopSignal();
  log.info({ url: listening.url, metricsUrl: metrics && `${metrics.url}/metrics` }, 'listening');

  await askedToStop;
  log.info('stopping');
  setTimeout(
    exitWith,
    STOP_DEADLINE_MS,
    'Stopped without waiting longer for unfinished work',
  ).unref();
  await Promise.all([listening.close(REQUEST_GRACE_MS), metrics?.close()]);
  await backend.stop();
}

await serve().catch(exitWith);
