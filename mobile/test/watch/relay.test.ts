import { randomBytes } from 'node:crypto';
import { storeImage } from '@afterglow/backend/platform/images';
import { HOUR } from '@afterglow/core/time';
import {
  FIRST_PAGE,
  MAX_MESSAGE_BYTES,
  WATCH_PATIENCE_MS,
  WatchReply,
} from '@afterglow/core/watch/protocol';
import fc from 'fast-check';
import sharp from 'sharp';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { forThisFile, startTestBackend } from '../../../test/support/backend';
import { connectDecoder } from '../../../test/support/decoders';
import { addHousehold } from '../../../test/support/households';
import { addChannels, addPrograms } from '../../../test/support/listings';
import { createAlerts } from '../../src/alerts/alerts';
import { createApi } from '../../src/api/client';
import { createQueryClient } from '../../src/api/queryClient';
import { createServerClock } from '../../src/api/serverClock';
import { startI18n } from '../../src/i18n/startI18n';
import { startSession } from '../../src/session/startSession';
import { toggleFavouriteChannel } from '../../src/store/settings';
import { startWatchRelay } from '../../src/watch/relay';

vi.mock('@react-native-async-storage/async-storage', () => ({
  default: { getItem: async () => null, setItem: async () => {} },
}));

const backend = forThisFile(startTestBackend);
const queries = createQueryClient({ record: console.error });

const numbered = (prefix, length) => Array.from({ length }, (_, index) => `${prefix}${index}`);

let household, api, answer;

// The phone's services against the real backend, with no screen mounted.
beforeAll(async () => {
  household = await addHousehold(backend, { address: '127.0.0.1' });
  const size = { width: 48, height: 48 };
  const noise = sharp(randomBytes(48 * 48 * 3), { raw: { ...size, channels: 3 } });
  const logo = await storeImage(backend.platform.media, await noise.png().toBuffer(), size);
  await addChannels(backend, ...numbered('c', 30).map((id) => ({ id, logo })));
  const hourly = (title, index) => ({
    title,
    channelId: 'c0',
    start: Date.now() + (index + 1) * HOUR,
  });
  await addPrograms(backend, ...numbered('p', 30).map(hourly));

  startI18n();
  api = createApi(backend.url);
  const device = {
    secrets: { read: async () => null },
    network: { current: async () => 'wifi', onChange() {} },
    watch: { answerWith: (given) => (answer = given) },
  };
  const basics = { device, api, queries, clock: createServerClock() };
  startWatchRelay({ ...basics, session: startSession(basics), alerts: createAlerts(basics) });
});

async function ask(target) {
  const message = await answer(JSON.stringify({ requestId: 'r1', target }));
  expect(Buffer.byteLength(message)).toBeLessThanOrEqual(MAX_MESSAGE_BYTES);
  return WatchReply.parse(JSON.parse(message));
}

async function allRows(target) {
  const { rows, more } = await ask(target);
  return more ? [...rows, ...(await allRows(more))] : rows;
}

/** The target that tapping these titles in turn ends on. */
async function targetOf(...titles) {
  let target = FIRST_PAGE;
  for (const title of titles)
    ({ target } = (await allRows(target)).find((row) => row.title === title));
  return target;
}

test('paging reaches every channel with its logo, favourites first, and every program', async () => {
  toggleFavouriteChannel('c29');
  const channels = await allRows(FIRST_PAGE);
  expect(channels.map(({ title }) => title)).toEqual(['c29', ...numbered('c', 29)]);
  expect(channels.filter(({ logo }) => !logo)).toEqual([]);

  const programs = await allRows(await targetOf('c0'));
  expect(programs.map(({ title }) => title)).toEqual(numbered('p', 30));
});

test.each([
  ['Record', '/recordings', 'scheduled'],
  ['Auto-switch', '/reminders', 'pending'],
])('%s and its undo bear repeating', async (action, path, state) => {
  const stored = async () =>
    (await household.api.get(path)).body.filter((one) => one.state === state);
  const twice = async (target) => [await ask(target), await ask(target)];
  await connectDecoder(backend, household.id, { name: action });
  await connectDecoder(backend, household.id);
  queries.clear();

  const set = await twice(await targetOf('c0', 'p0', action, action));
  expect(set).toMatchObject([{ tone: 'success' }, set[0]]);
  expect(await stored()).toHaveLength(1);

  const undone = await twice(set[0].rows[0].target);
  expect(undone).toMatchObject([{ tone: 'success' }, undone[0]]);
  expect(await stored()).toEqual([]);
});

test('an auto-switch whose answer was lost shows as set', async () => {
  await connectDecoder(backend, household.id, { name: 'Attic' });
  queries.clear();
  // With time standing still, no list is fetched again merely for its age.
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(vi.useRealTimers);
  const [page, action] = [
    await targetOf('c0', 'p2'),
    await targetOf('c0', 'p2', 'Auto-switch', 'Attic'),
  ];
  const losing = api.http.interceptors.response.use((response) =>
    response.config.method === 'post' ? Promise.reject(new Error('Lost')) : response,
  );
  onTestFinished(() => api.http.interceptors.response.eject(losing));

  expect((await ask(action)).tone).toBe('error');
  expect((await ask(page)).rows.map(({ title }) => title)).toContain('Auto-switch set');
});

test('while the backend is down, the watch is told so', async () => {
  const target = await targetOf('c0', 'p1', 'Alert');
  await backend.restart(async () => {
    expect(await ask(target)).toMatchObject({
      tone: 'error',
      text: expect.stringContaining('cannot be reached'),
    });
  });
});

test('when the backend hangs, the phone answers before the watch gives up', async () => {
  const hanging = api.http.interceptors.request.use(() => new Promise(() => {}));
  onTestFinished(() => api.http.interceptors.request.eject(hanging));

  vi.useFakeTimers({ toFake: ['setTimeout'] });
  const reply = ask(FIRST_PAGE);
  vi.advanceTimersByTime(WATCH_PATIENCE_MS - 1).useRealTimers();

  expect((await reply).text).toContain('taking too long');
});

test('a message that the phone cannot read gets an error in reply', async () => {
  const target = fc.oneof(fc.json(), fc.string({ minLength: 1 }));
  const message = fc.oneof(
    target,
    target.map((text) => JSON.stringify({ requestId: 'r1', target: text })),
  );
  await fc.assert(
    fc.asyncProperty(message, async (text) => {
      expect(WatchReply.parse(JSON.parse(await answer(text))).tone).toBe('error');
    }),
  );
});
