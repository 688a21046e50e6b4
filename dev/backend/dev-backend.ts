import { createServer, type RequestListener } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { startBackend } from '@afterglow/backend/backend';
import type { Outside } from '@afterglow/backend/platform/feature';
import { listen } from '@afterglow/backend/platform/http/listen';
import { createLogger } from '@afterglow/backend/platform/logger';
import type { Mail } from '@afterglow/backend/platform/mailer';
import { Refusal } from '@afterglow/backend/platform/refusal';
import { readSettings } from '@afterglow/backend/platform/settings';
import cors from 'cors';
import express from 'express';
import { seedCatalogue } from '../catalogue/seed';
import { startHeadEnd } from '../head-end/head-end';
import { startDevDecoders } from '../decoders/dev-decoders';
import { seedHouseholds } from '../households/seed';
import { createConditions, DevState } from './conditions';
import { keepGuideCurrent } from './keep-guide';
import { seedChannels } from './seed-channels';

interface Options {
  databaseUrl: string;
  mediaDir: string;
  secret: string;
  port: number;
  /** Holds from the first moment, so that a restart does not pass through the real time. */
  startState?: Partial<DevState>;
}

// The browser stand-in for the phone is served from another port; a real phone needs none of this.
const allowBrowser = cors({
  origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
  exposedHeaders: '*',
  maxAge: 7200,
});

/** The real backend on loopback, with every stand-in handed in and the sample data loaded. */
export async function startDevBackend({
  databaseUrl,
  mediaDir,
  secret,
  port,
  startState,
}: Options) {
  const { state, clock, sourceAddress } = createConditions(startState);
  const mailbox: Mail[] = [];

  const outside: Outside = {
    settings: readSettings({
      DATABASE_URL: databaseUrl,
      MEDIA_DIR: mediaDir,
      TOKEN_SECRET: secret,
    }),
    log: createLogger(process.env.LOG_LEVEL ?? 'warn'),
    clock,
    sourceAddress,
    mailer: { send: async (mail) => void mailbox.unshift(mail) },
  };

  const headEnd = await startHeadEnd(clock);
  await seedChannels(outside, headEnd.url);
  const backend = await startBackend(outside);

  const [guide] = await Promise.all([
    keepGuideCurrent(backend.platform, headEnd.url),
    seedHouseholds(backend.platform).then(() => seedCatalogue(backend.platform)),
  ]);
  await backend.admission.catchUp();

  const answerApp: RequestListener = async (request, response) => {
    if (state.delayMs > 0) await sleep(state.delayMs, null, { ref: false });
    if (!response.closed) backend.onRequest(request, response);
  };
  const controls = express().use(express.json());
  const server = createServer((request, response) =>
    allowBrowser(request, response, () => {
      if (request.url?.startsWith('/dev/')) return controls(request, response);
      answerApp(request, response);
    }),
  ).on('upgrade', backend.onUpgrade);

  async function changeState(change: Partial<DevState>) {
    Object.assign(state, change);
    headEnd.cutFeed(state.cutChannel);
    await guide.catchUp();
  }

  controls.get('/dev/state', (_request, response) => void response.json(state));
  controls.put('/dev/state', async (request, response) => {
    const change = DevState.partial().safeParse(request.body);
    if (!change.success) return void response.status(400).json(Refusal.fromZod(change.error).body);
    await changeState(change.data);
    response.json(state);
  });
  controls.get('/dev/mail', (_request, response) => void response.json(mailbox));

  const listening = await listen(server, port, '127.0.0.1');
  const decoders = await startDevDecoders(backend.platform, listening.url);
  controls.use(decoders.routes);

  return {
    url: listening.url,
    headEndUrl: headEnd.url,
    platform: backend.platform,
    mailbox,
    answerApp,
    changeState,
    async stop() {
      decoders.stop();
      await listening.close();
      await guide.stop();
      await backend.stop();
      await headEnd.stop();
    },
  };
}
