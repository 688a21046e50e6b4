import { stringify } from 'node:querystring';
import { REFUSAL_STATUS } from '@afterglow/core/api/refusals';
import { fillPath } from '@afterglow/core/api/route';
import { DAY, HOUR, toIso } from '@afterglow/core/time';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { z } from 'zod';
import { useBackend } from '../../../test/support/backend';
import { addHousehold } from '../../../test/support/households';
import { valuesNear } from '../../../test/support/json-schema';
import { addChannels, addPrograms } from '../../../test/support/listings';
import { addTitle } from '../../../test/support/titles';
import { addDecoder } from '../../src/decoders/registry';

const RUNS_PER_ROUTE = Number(process.env.FUZZ_RUNS ?? 40);

const backend = useBackend();
let household, known, idsByResource;

beforeAll(async () => {
  household = await addHousehold(backend);
  const { api, pin } = household;
  await addChannels(backend, { id: 'one' });
  const showing = (hours) => ({
    channelId: 'one',
    title: 'Quiz',
    seriesId: 'quiz',
    start: Date.now() + hours * HOUR,
  });
  const programId = (await addPrograms(backend, ...[-2, 0, 2].map(showing))).map(({ id }) => id);
  const decoder = await addDecoder(backend.platform, household.id, { name: 'Den', tuners: 1 });
  await addTitle(backend, { id: 'film' });
  await addTitle(backend, { id: 'series', kind: 'series' });
  await addTitle(backend, { id: 'episode', seriesId: 'series', season: 1, episode: 1 });

  const made = async (path, body) => [(await api.post(path, body)).body.id];
  const coming = { decoderId: decoder.id, programId: programId[2] };
  idsByResource = {
    channels: ['one'],
    programs: programId,
    decoders: [decoder.id],
    titles: ['film', 'series', 'episode'],
    recordings: await made('/recordings', { ...coming, kind: 'series' }),
    'series-rules': (await api.get('/series-rules')).body.map(({ id }) => id),
    reminders: await made(`/decoders/${decoder.id}/tune`, coming),
  };
  known = {
    programId,
    decoderId: [decoder.id],
    channelId: ['one'],
    channels: ['one', 'one,one,none'],
    episodeId: ['episode', 'film'],
    entitlementId: await made('/titles/film/buy', { pin }),
    username: [household.login.username, ...'abcdefgh'],
    replace: [[], idsByResource.recordings, true],
    pin: [pin],
    code: ['12345678'],
    from: [toIso(Date.now())],
    to: [toIso(Date.now() + DAY)],
  };
});

const escape = (value) => encodeURIComponent(asText(value));
const asText = (value) =>
  (typeof value === 'string' ? value : String(JSON.stringify(value))).toWellFormed();

function callsOf(route) {
  const values = { ...known, id: idsByResource[route.path.split('/')[1]] };
  const near = (schema) =>
    schema ? valuesNear(z.toJSONSchema(schema, { io: 'input' }), values) : fc.constant(undefined);
  return fc
    .tuple(near(route.params), near(route.query), near(route.body))
    .map(([params, query, body]) => {
      const search = Object.entries(query ?? {}).map(([name, value]) => [
        asText(name),
        [value].flat().map(asText),
      ]);
      const path = fillPath(route.path, (name) => escape(params?.[name]));
      return { url: `${path}?${stringify(Object.fromEntries(search))}`, body };
    });
}

function expectOrderly({ status, body }) {
  expect(status).not.toBe(500);
  if (status >= 400) expect(status).toBe(REFUSAL_STATUS[body.code]);
}

test('every route answers or refuses whatever its schema, and near misses of it, can give', async () => {
  for (const route of backend.routes) {
    const takesInput = route.params ?? route.query ?? route.body;
    await fc.assert(
      fc.asyncProperty(callsOf(route), async ({ url, body }) => {
        expectOrderly(await household.api[route.method](url, body));
      }),
      { numRuns: takesInput ? RUNS_PER_ROUTE : 1 },
    );
  }
  expect(backend.logLines.filter((line) => JSON.parse(line).level >= 50)).toEqual([]);
});

test('any file name under a real grant is served or refused', async () => {
  const streams = await Promise.all(
    ['/channels/one', '/titles/film'].map((of) => household.api.get(`${of}/stream`)),
  );
  const folder = fc.constantFrom(...streams.map(({ body }) => new URL('.', body.url).href));
  const name = fc.string({
    unit: fc.constantFrom(
      '/',
      '.',
      '%',
      '%00',
      '..%2f',
      '?',
      'v0',
      'index',
      'init-',
      '9',
      '.ts',
      '.mp4',
      '.m3u8',
      'master',
    ),
  });
  await fc.assert(
    fc.asyncProperty(folder, name, async (base, file) =>
      expectOrderly(await household.api.get(base + file)),
    ),
  );
  expect(backend.logLines.join()).not.toContain('could not serve media');
});
