import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { exitWith } from '@afterglow/backend/platform/fatal';
import { createServer } from 'vite';
import { dropDatabase, ensureDatabase } from './backend/database';
import { startDevBackend } from './backend/dev-backend';
import { tellBackendUrl } from './backend/tell-backend-url';

const port = Number(process.env.PORT || 4000);
const appPort = Number(process.env.APP_PORT || 5173);

// Named after the port, so that two checkouts can run side by side.
const name = `afterglow_dev_${port}`;
const dataDir = `${import.meta.dirname}/.cache/${name}`;
const secretFile = `${dataDir}/secret`;

async function start() {
  if (!existsSync(secretFile)) {
    // A database whose media folder has gone would point at pictures that no longer exist.
    await ensureDatabase(name).then(() => dropDatabase(name));
    await mkdir(dataDir, { recursive: true });
    await writeFile(secretFile, randomBytes(32).toString('base64'), { mode: 0o600 });
  }
  const backend = await startDevBackend({
    databaseUrl: await ensureDatabase(name),
    mediaDir: `${dataDir}/media`,
    secret: await readFile(secretFile, 'utf8'),
    port,
  });
  const pages = await createServer({
    configFile: `${import.meta.dirname}/vite.config.ts`,
    logLevel: 'warn',
    server: { host: '127.0.0.1', port: appPort, strictPort: true },
    plugins: [
      {
        name: 'backend-url',
        configureServer: (server) => void server.middlewares.use(tellBackendUrl(backend.url)),
      },
    ],
  });
  await pages.listen();
  console.log(`\nAfterglow is running at http://127.0.0.1:${appPort}/\n`);
}

await start().catch(exitWith);
