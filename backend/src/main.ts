import { once } from 'node:events';
import { createServer } from 'node:http';
import { SECOND } from '@afterglow/core/time';
import { startBackend } from './backend';
import { sourceAddressBehind } from './context/source-address';
import { exitWith } from './platform/fatal';
import { listen } from './platform/http/listen';
import { createLogger } from './platform/logger';
import { createSmtpMailer } from './platform/mailer';
import { readSettings } from './platform/settings';

async function serve() {
  const settings = readSettings(process.env);
  const log = createLogger(settings.LOG_LEVEL);
  if (!settings.SMTP_URL) log.warn('SMTP_URL is not set, so no code can be mailed');

  const backend = await startBackend({
    settings,
    log,
    clock: Date,
    mailer: settings.SMTP_URL ? createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM) : null,
    sourceAddress: sourceAddressBehind(settings.TRUSTED_PROXIES),
  });
  const server = createServer(backend.onRequest).on('upgrade', backend.onUpgrade);
  const listening = await listen(server, settings.PORT, settings.HOST);
  log.info({ url: listening.url }, 'listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  log.info('stopping');
  await listening.close(3 * SECOND);
  await backend.stop();
}

await serve().catch(exitWith);
