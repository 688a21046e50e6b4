import { DAY, MINUTE, toIso } from '@afterglow/core/time';
import { beforeEach, expect, test, vi } from 'vitest';
import { createAlerts } from '../../src/alerts/alerts';
import { ApiError } from '../../src/api/ApiError';
import { startI18n } from '../../src/i18n/startI18n';
import { useAlertStore } from '../../src/store/alerts';
import { useSession } from '../../src/store/session';

const disk = vi.hoisted(() => new Map());
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getItem: async (key) => disk.get(key) ?? null,
    setItem: async (key, value) => void disk.set(key, value),
  },
}));

startI18n();

const EIGHT = Date.parse('2027-01-15T20:00:00+01:00');

let now, guide, system, alerts;

/** Holds waiting notifications and shows them on time, as a phone does with the app closed. */
function phoneSystem() {
  return {
    allowed: true,
    waiting: [],
    shown: [],
    checkAccess: async () => ({ allowed: system.allowed, punctual: true }),
    show: async (notification) => void system.shown.push(notification),
    schedule: async (notifications) => void (system.waiting = notifications),
    waitingIds: async () => system.waiting.map(({ id }) => id),
  };
}

function waitUntil(moment) {
  now = moment;
  system.shown.push(...system.waiting.filter(({ at }) => at <= now));
  system.waiting = system.waiting.filter(({ at }) => at > now);
}

async function askGuide(_route, { params }) {
  if (!guide) throw new ApiError('unreachable');
  if (!guide.has(params.id)) throw new ApiError('refused', { code: 'not_found', message: '' });
  return guide.get(params.id);
}

const putInGuide = (id, start) =>
  guide.set(id, { id, title: id, channelId: 'one', start: toIso(start) }).get(id);
const setAlert = (id, start) => alerts.set(putInGuide(id, start), 'One');
const shownBodies = () => system.shown.map(({ body }) => body);

beforeEach(() => {
  now = EIGHT - 60 * MINUTE;
  guide = new Map();
  system = phoneSystem();
  useAlertStore.setState({ alerts: [] });
  useSession.setState({ userId: null });
  alerts = createAlerts({
    device: { notifications: system },
    api: { call: askGuide },
    clock: { now: () => now },
  });
});

test('an alert shows once, two minutes before the start, however often it is set', async () => {
  await Promise.all([setAlert('quiz', EIGHT), setAlert('quiz', EIGHT)]);
  expect(system.waiting).toMatchObject([
    { title: 'quiz', channelId: 'one', at: EIGHT - 2 * MINUTE },
  ]);

  waitUntil(EIGHT - MINUTE);
  await alerts.reconcile();

  expect(system.shown).toHaveLength(1);
  expect(alerts.list()).toMatchObject([{ state: 'fired' }]);
});

test('an alert for a program that starts in a minute shows at once', async () => {
  await setAlert('quiz', now + MINUTE);
  expect([system.shown.length, system.waiting.length]).toEqual([1, 0]);
});

test('an alert that the system is late with shows when the app opens', async () => {
  await setAlert('quiz', EIGHT);
  now = EIGHT;
  await alerts.reconcile();
  expect([system.shown.length, system.waiting.length]).toEqual([1, 0]);
});

test('nothing is saved without permission, or when the system will not take it', async () => {
  system.allowed = false;
  expect(await setAlert('quiz', EIGHT)).toBe(false);

  system.allowed = true;
  system.schedule = () => Promise.reject(new Error('No room'));
  await expect(setAlert('quiz', EIGHT)).rejects.toThrow('No room');
  expect(alerts.list()).toEqual([]);
});

test('of 70 alerts all are kept, and the nearest 50 are with the system', async () => {
  for (let slot = 69; slot >= 0; slot--) await setAlert(`p${slot}`, EIGHT + slot * 30 * MINUTE);
  const range = (from, length) => Array.from({ length }, (_, index) => `p${from + index}`);
  expect(alerts.list()).toHaveLength(70);
  expect(await system.waitingIds()).toEqual(range(0, 50));

  waitUntil(EIGHT + 50.5 * 30 * MINUTE);
  await alerts.reconcile();

  expect(await system.waitingIds()).toEqual(range(51, 19));
  expect(alerts.list().filter(({ reason }) => reason)).toMatchObject([
    { id: 'p50', reason: 'missed' },
  ]);
});

test('an alert follows a moved program, and the viewer is told once', async () => {
  await setAlert('quiz', EIGHT);
  putInGuide('quiz', EIGHT + 20 * MINUTE);

  await Promise.all([alerts.reconcile(), alerts.reconcile()]);

  expect(system.waiting).toMatchObject([{ at: EIGHT + 18 * MINUTE }]);
  expect(shownBodies()).toEqual([expect.stringMatching(/^Moved to/)]);
});

test('an alert that has shown shows again if its program is then put off', async () => {
  await setAlert('quiz', EIGHT);
  waitUntil(EIGHT);
  putInGuide('quiz', EIGHT + 20 * MINUTE);
  await alerts.reconcile();
  expect(system.waiting).toMatchObject([{ at: EIGHT + 18 * MINUTE }]);
});

test('an alert for a removed program is cancelled, and the viewer is told', async () => {
  await setAlert('quiz', EIGHT);
  guide.clear();

  await alerts.reconcile();

  expect(system.waiting).toEqual([]);
  expect(shownBodies()).toEqual(['No longer in the guide. Your alert is cancelled.']);
  expect(alerts.list()).toMatchObject([{ state: 'cancelled', reason: 'left_guide' }]);
});

test('an alert stands while the guide cannot be reached', async () => {
  await setAlert('quiz', EIGHT);
  guide = null;
  await alerts.reconcile();
  expect(await system.waitingIds()).toEqual(['quiz']);
});

test("one account's alerts rest while another is signed in", async () => {
  const signInAs = (userId) => (useSession.setState({ userId }), alerts.reconcile());
  await signInAs('nora');
  await setAlert('quiz', EIGHT);

  await signInAs('emil');
  await alerts.remove('quiz');
  expect([alerts.list(), system.waiting]).toEqual([[], []]);

  await signInAs('nora');
  expect(await system.waitingIds()).toEqual(['quiz']);
});

test('one unreadable stored alert costs no others, and old ones are forgotten', async () => {
  await setAlert('quiz', EIGHT);
  disk.set('afterglow.alerts', disk.get('afterglow.alerts').replace('[', '[{"id":7},'));
  await useAlertStore.persist.rehydrate();
  expect(alerts.list()).toMatchObject([{ id: 'quiz' }]);

  waitUntil(EIGHT + 8 * DAY);
  await alerts.reconcile();
  expect(alerts.list()).toEqual([]);
});
