import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { HOUR, SECOND, toIso } from '@afterglow/core/time';
import { startEncoder } from './encoder';
import { apiClient } from './http';
import { createScratch } from './scratch';

const DIST = `${import.meta.dirname}/../../backend/dist`;

/** The built backend in a process of its own, as `npm start` runs it. Build it first. */
export async function spawnBackend(env) {
  const logLines = [];
  let child;
  let closed;

  function start(port) {
    child = spawn(process.execPath, [`${DIST}/main.js`], {
      env: { ...process.env, ...env, PORT: port },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    closed = once(child, 'close');
    return new Promise((resolve, reject) => {
      closed.then(() => reject(new Error('The backend ended before it listened')));
      createInterface(child.stdout).on('line', (line) => {
        logLines.push(line);
        if (line.includes('"msg":"listening"')) resolve(JSON.parse(line).url);
      });
    });
  }

  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    const [exitCode] = await closed;
    return exitCode;
  }

  const url = await start(0);
  return {
    url,
    logLines,
    get pid() {
      return child.pid;
    },
    api: (as) => apiClient(url, as),
    /** Comes back on the same port. */
    async restart({ signal, whileDown } = {}) {
      await stop(signal);
      await whileDown?.();
      await start(new URL(url).port);
    },
    stop,
  };
}

/** Rejects unless the command succeeds. The promise's `child` is its process. */
export const runBuiltOperator = (env, ...args) =>
  promisify(execFile)(process.execPath, [`${DIST}/operator.js`, ...args], {
    env: { ...process.env, ...env },
  });

/** Runs `operator TOPIC import` from the build, on a file with the given text. */
export async function importText(scratch, topic, text) {
  const file = path.join(scratch.dir, topic);
  await writeFile(file, text);
  await runBuiltOperator(scratch.env, topic, 'import', file);
}

const xmltvTime = (epochMs) => `${toIso(epochMs).replace(/\D/g, '').slice(0, 14)} +0000`;

const programme = (title, start) =>
  `<programme channel="studio" start="${xmltvTime(start)}" stop="${xmltvTime(start + HOUR)}"><title>${title}</title></programme>`;

async function firstSignal(api) {
  const patience = AbortSignal.timeout(100 * SECOND);
  for (;;) {
    const [channel] = (await api.get('/channels')).body;
    const signal = channel && (await api.get(`/channels/${channel.id}/signal`)).body;
    if (signal?.held) return signal;
    await sleep(200, null, { signal: patience });
  }
}

/**
 * What an operator sets up, with nothing from dev/: the built backend copying one live encode,
 * a guide, and a household whose network is loopback. `program` starts a few seconds after the
 * copy does, so it can soon be restarted.
 */
export async function startLiveProduction({ env = {} } = {}) {
  const [scratch, encoder] = await Promise.all([createScratch(), startEncoder()]);
  let backend;

  async function stop() {
    await Promise.all([backend?.stop(), encoder.stop()]);
    await scratch.remove();
  }

  try {
    Object.assign(scratch.env, env);
    backend = await spawnBackend(scratch.env);
    const lineup = `#EXTM3U\n#EXTINF:-1 tvg-id="studio" tvg-chno="1",Studio\n${encoder.url}\n`;
    const households = 'household,networks,username,email\nHome,127.0.0.1,ada,ada@example.com\n';
    await Promise.all([
      importText(scratch, 'channels', lineup),
      importText(scratch, 'households', households),
    ]);

    const { channelId, held } = await firstSignal(backend.api());
    const start = Math.ceil(Date.parse(held.from) / SECOND) * SECOND + 4 * SECOND;
    const program = { title: 'Studio Hour', start };
    const guide = `<tv>${programme('Warm-up', start - HOUR)}${programme(program.title, start)}</tv>`;
    await importText(scratch, 'guide', guide);
    return { backend, encoder, scratch, channelId, program, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
