import { createServer } from 'node:http';
import { startBackend } from '@afterglow/backend/backend';
import { sourceAddressBehind } from '@afterglow/backend/context/source-address';
import { listen } from '@afterglow/backend/platform/http/listen';
import { createLogger } from '@afterglow/backend/platform/logger';
import { readSettings } from '@afterglow/backend/platform/settings';
import { afterAll, beforeAll } from 'vitest';
import { apiClient } from './http';
import { createScratch } from './scratch';

/** A clock that keeps running, and can be moved. */
export function movableClock(startAt = Date.now()) {
  let offset = new Date(startAt).getTime() - Date.now();
  return {
    now: () => Date.now() + offset,
    advance: (ms) => void (offset += ms),
    set: (moment) => void (offset = new Date(moment).getTime() - Date.now()),
  };
}

/** The real backend in this process, on a database that is empty unless `prepare` fills it. */
export async function startTestBackend({ clock = movableClock(), env = {}, prepare } = {}) {
  const scratch = await createScratch();
  await prepare?.(scratch.env);
  const settings = readSettings({ ...scratch.env, TRUSTED_PROXIES: 'loopback', ...env });
  const mailbox = [];
  const logLines = [];
  let backend;
  let listening;

  async function start(port) {
    backend = await startBackend({
      settings,
      clock,
      log: createLogger('info', { write: (line) => logLines.push(line) }),
      mailer: { send: async (mail) => void mailbox.unshift(mail) },
      sourceAddress: sourceAddressBehind(settings.TRUSTED_PROXIES),
    });
    const server = createServer(backend.onRequest).on('upgrade', backend.onUpgrade);
    listening = await listen(server, port, '127.0.0.1');
  }

  async function halt() {
    await listening.close();
    await backend.stop();
  }

  await start(0);
  return {
    url: listening.url,
    clock,
    mailbox,
    logLines,
    scratch,
    get platform() {
      return backend.platform;
    },
    get admission() {
      return backend.admission;
    },
    get routes() {
      return backend.routes;
    },
    api: (as) => apiClient(listening.url, as),
    async restart(whileDown) {
      await halt();
      await whileDown?.();
      await start(listening.port);
    },
    async stop() {
      await halt();
      await scratch.remove();
    },
  };
}

/** Starts something before the file's tests and stops it after them; the result stands in for it. */
export function forThisFile(start) {
  let running;
  beforeAll(async () => void (running = await start()));
  afterAll(() => running?.stop());
  return new Proxy({}, { get: (_target, property) => running[property] });
}

export const useBackend = (options) => forThisFile(() => startTestBackend(options));
