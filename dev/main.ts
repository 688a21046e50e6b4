import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createServer, type RequestListener } from 'node:http';
import { exitWith } from '@afterglow/backend/platform/fatal';
import { listen } from '@afterglow/backend/platform/http/listen';
import { dropDatabase, ensureDatabase } from './backend/database';
import { startDevBackend } from './backend/dev-backend';
import { startPages } from './pages';

async function freePort(setting: string, usual: number) {
  const wanted = process.env[setting] || usual;
  const probe = await listen(createServer(), Number(wanted), '127.0.0.1').catch(({ code }) => {
    const problem = code === 'EADDRINUSE' ? 'is taken' : 'cannot be used';
    throw new Error(
      `Port ${wanted} ${problem}. Set ${setting} to a free one, such as\n  ${setting}=${usual + 10} npm run dev`,
    );
  });
  await probe.close();
  return probe.port;
}

async function startOnOwnData(port: number) {
  // Named after the port, so that two checkouts can run side by side.
  const name = `afterglow_dev_${port}`;
  const folder = `${import.meta.dirname}/.cache/${name}`;
  const secretFile = `${folder}/secret`;
  if (!existsSync(secretFile)) {
    // A database whose media folder has gone would point at pictures that no longer exist.
    await ensureDatabase(name).then(() => dropDatabase(name));
    await mkdir(folder, { recursive: true });
    await writeFile(secretFile, randomBytes(32).toString('base64'), { mode: 0o600 });
  }
  return startDevBackend({
    port,
    databaseUrl: await ensureDatabase(name),
    mediaDir: `${folder}/media`,
    secret: await readFile(secretFile, 'utf8'),
  }).catch((error: unknown) => {
    console.error(`The backend did not start. To begin with new data, delete ${folder}`);
    throw error;
  });
}

/** For a real phone. It gets the backend's own routes, and none of those under /dev. */
async function openToLan(address: string, port: number, answerApp: RequestListener) {
  const { url } = await listen(createServer(answerApp), port, address).catch(({ code }) => {
    throw new Error(`LAN_ADDRESS ${address} cannot be used (${code}). Give this machine's own.`);
  });
  console.log(`Phones on your network, and anyone else there, can reach the backend at ${url}\n`);
}

async function run() {
  // The ports come first: if one is taken, the database may belong to a world that is running.
  const [port, appPort] = [await freePort('PORT', 4000), await freePort('APP_PORT', 5173)];
  const [backend, pages] = await Promise.all([
    startOnOwnData(port),
    startPages(appPort, `http://127.0.0.1:${port}`),
  ]);
  console.log(`\nAfterglow is running at http://127.0.0.1:${appPort}/\n`);
  if (process.env.LAN_ADDRESS) await openToLan(process.env.LAN_ADDRESS, port, backend.answerApp);

  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await Promise.all([pages.close(), backend.stop()]);
}

await run().then(() => process.exit(0), exitWith);
