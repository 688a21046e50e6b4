import { readFile, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { HOUR, toIso } from '@afterglow/core/time';
import { expect, onTestFinished, test } from 'vitest';
import { dropDatabase } from '../../dev/backend/database';
import { startSimulatedDecoder } from '../../dev/decoders/simulated-decoder';
import { connectDecoder } from '../support/decoders';
import { tuneIn } from '../support/hls';
import { addHousehold } from '../support/households';
import { apiClient } from '../support/http';
import { addPrograms } from '../support/listings';
import { runBuiltOperator, spawnBackend } from '../support/production';
import { createScratch } from '../support/scratch';
import { addTitle } from '../support/titles';
import { addLiveChannel, expectWholeCopy } from './support/live-feed';
import { commandsUnder, runInShell } from './support/manual';
import { switchSoon } from './support/programs';
import { startSingleNode } from './support/service';
import { freePort } from './support/tcp';

test('"First start" leads from nothing to a household that watches and records', async () => {
  const { dir, env, remove } = await createScratch();
  onTestFinished(remove);
  const database = new URL(env.DATABASE_URL).pathname.slice(1);
  await dropDatabase(database);
  for (const name of ['package.json', 'node_modules', 'backend', 'dev']) {
    await symlink(path.resolve(import.meta.dirname, '../..', name), path.join(dir, name));
  }

  const [build, ...steps] = commandsUnder('First start');
  expect(build).toBe('npm ci && npm run build\n');
  const ports = { 4000: await freePort(), 5000: await freePort() };
  const server = env.DATABASE_URL.replace(database, 'postgres');
  const withOurAddresses = steps
    .join('')
    .replace(/\b[45]000\b/g, (port) => ports[port])
    .replace('createdb afterglow', `createdb --maintenance-db='${server}' ${database}`)
    .replace('postgres://localhost/afterglow', env.DATABASE_URL);
  const printed = await runInShell(withOurAddresses, dir);

  expect(printed).toMatch(/Video: h264.*640x360/);
  await expect
    .poll(async () => (await runBuiltOperator(env, 'status')).stdout)
    .toMatch(/one +Copying/);
  expect(printed).toContain('Opening Night');
  await expect
    .poll(async () => (await apiClient(`http://127.0.0.1:${ports[4000]}`).get('/recordings')).body)
    .toMatchObject([{ title: 'Opening Night', state: 'recording', confirmed: true }]);
  await expect
    .poll(() => readFile(`${dir}/decoder.log`, 'utf8'))
    .toContain('"recording":["Opening Night"]');
});

test("the built operator reads a file from the caller's folder, and nothing else there", async () => {
  const { dir, env, remove } = await createScratch();
  onTestFinished(remove);
  await writeFile(`${dir}/households.csv`, 'household,networks,username,email\n1001,,,');
  await writeFile(`${dir}/graphile-worker.config.js`, 'process.exit(9)');
  const operator = path.resolve(import.meta.dirname, '../../backend/dist/operator.js');
  const printed = await runInShell(`node '${operator}' households import households.csv`, dir, env);
  expect(printed).toContain('Households: 1 added');
});

test('"Backup and restore" gives back the same households, recordings and ledger', async () => {
  const node = await startSingleNode();
  const household = await addHousehold(node);
  const { api, pin } = household;
  const { feed } = await addLiveChannel(node, api);
  const decoder = await connectDecoder(node, household.id);
  const [episode] = await addPrograms(
    node,
    ...[2, 26].map((hours) => ({
      channelId: 'live',
      title: 'Quiz',
      seriesId: 'quiz',
      start: Date.now() + hours * HOUR,
    })),
  );
  await api.post('/recordings', { decoderId: decoder.id, programId: episode.id, kind: 'series' });
  await switchSoon(node, api, decoder, 'live', 3600);
  const title = await addTitle(node);
  await api.post(`/titles/${title.id}/rent`, { pin });
  await api.post(`/titles/${title.id}/buy`, { pin });

  async function holdings(backend, env) {
    const viewer = backend.api({ from: household.address, token: household.token });
    const held = {};
    for (const list of ['account', 'recordings', 'series-rules', 'reminders', 'entitlements']) {
      held[list] = (await viewer.get(`/${list}`)).body;
    }
    const ask = async (...args) =>
      JSON.parse((await runBuiltOperator(env, ...args, '--json')).stdout);
    return {
      ...held,
      households: await ask('households', 'list'),
      ledger: await ask('billing', 'export', toIso(Date.now()).slice(0, 7), '--time-zone', 'UTC'),
      film: (await viewer.get((await viewer.get(`/titles/${title.id}/stream`)).body.url)).body,
    };
  }
  await expect
    .poll(async () => (await api.get('/recordings')).body)
    .toMatchObject([{ confirmed: true }, { confirmed: true }]);
  const before = await holdings(node, node.scratch.env);
  expect(before).toMatchObject({
    ledger: [{ amount: '49.00' }, { amount: '129.50' }],
    film: '#EXTM3U\n',
  });

  const [backUp, restore] = commandsUnder('Backup and restore');
  await runInShell(backUp, node.scratch.dir, node.scratch.env);
  await node.stop('SIGKILL');
  const empty = await createScratch();
  onTestFinished(empty.remove);
  const env = { ...node.scratch.env, ...empty.env, TOKEN_SECRET: node.scratch.env.TOKEN_SECRET };
  await runInShell(restore, node.scratch.dir, env);
  const restored = await spawnBackend(env);
  onTestFinished(() => restored.stop('SIGKILL'));

  expect(await holdings(restored, env)).toEqual(before);
  const atHome = restored.api({ from: household.address });
  expect((await atHome.post('/auth/login', household.login)).status).toBe(200);
  await expectWholeCopy(await tuneIn(atHome, 'live'), feed);
  const box = startSimulatedDecoder({
    backendUrl: restored.url,
    credential: decoder.credential,
    clock: Date,
  });
  onTestFinished(box.stop);
  await expect.poll(() => box.view().scheduled).toBe(2);
});
