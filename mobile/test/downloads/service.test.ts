import { randomBytes } from 'node:crypto';
import { createLicenseSigner, DOWNLOAD_LICENSE_MS } from '@afterglow/core/catalogue/license';
import { DAY, HOUR, MINUTE, toIso } from '@afterglow/core/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import { film, folder, licensed, picture } from './folder';

vi.mock('@react-native-async-storage/async-storage', () => ({
  default: { getItem: async () => null, setItem: async () => {} },
}));

const signer = createLicenseSigner(randomBytes(32));
const CARD = { name: 'Tallow', seriesId: null, posterUrl: '/poster', backdropUrl: '' };

const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms);

/** Each household's one purchase has the household's id. */
function licenseFor({ entitlementId }, { quality }) {
  const license = signer.sign({
    use: 'download',
    entitlementId,
    titleId: 'tallow',
    householdId: entitlementId,
    issuedAt: toIso(Date.now()),
    expiresAt: toIso(Date.now() + DOWNLOAD_LICENSE_MS),
  });
  return { ...licensed, quality, license, publicKey: signer.publicKey };
}

async function startPhone(files = folder()) {
  vi.resetModules();
  const { createServerClock } = await import('../../src/api/serverClock');
  const { isLicensed } = await import('../../src/downloads/licenses');
  const { startDownloads } = await import('../../src/downloads/startDownloads');
  const { createTitlePlayback } = await import('../../src/screens/titlePlayer/titlePlayback');
  const { findDownload } = await import('../../src/store/downloads');
  const { useSession } = await import('../../src/store/session');
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());

  const keychain = new Map();
  const basics = {
    clock: createServerClock(),
    api: {
      call: async (_route, { params, body }) => (body ? licenseFor(params, body) : { url: 'hls' }),
    },
    device: {
      files,
      backendUrl: '',
      network: { current: async () => 'wifi', onChange() {} },
      secrets: {
        read: async (name) => keychain.get(name) ?? null,
        write: async (name, value) => keychain.set(name, value),
        remove: async (name) => keychain.delete(name),
      },
    },
  };
  const downloads = startDownloads(basics);

  async function changeSession(change) {
    useSession.setState(change);
    await pass();
  }

  return {
    ...{ files, keychain, downloads, changeSession, clock: basics.clock },
    entry: () => findDownload('tallow'),
    mayPlay: () => isLicensed(basics, 'tallow'),
    player: () => createTitlePlayback(basics, 'tallow'),
    async download(householdId = 'ours') {
      await changeSession({ signedIn: true, context: 'away', householdId });
      await downloads.add('tallow', CARD, { id: householdId, householdId });
      await pass();
    },
    async reconnect() {
      await changeSession({ context: 'offline' });
      await changeSession({ context: 'away' });
    },
  };
}

test('a failing download is tried three more times, and Retry carries on from its last byte', async () => {
  const phone = await startPhone(folder((start) => start === 800_000 && { status: 503 }));
  await phone.download();
  await pass(HOUR);
  expect(phone.entry()).toMatchObject({ state: 'failed', bytesDone: 800_000 });
  expect(phone.files.starts.filter((start) => start === 800_000)).toHaveLength(4);

  Object.assign(phone.files, { tamper: () => ({}), starts: [] });
  await phone.downloads.resume('tallow');
  await pass();
  expect(phone.entry().state).toBe('done');
  expect(phone.files.starts[0]).toBe(800_000);
});

test('a finished film that has gone from the disk is fetched again', async () => {
  const phone = await startPhone();
  await phone.download();
  phone.files.stored.delete('tallow.mp4');
  await phone.reconnect();
  expect(phone.files.stored.get('tallow.mp4').equals(film)).toBe(true);
});

test('deleting a download that is under way leaves nothing behind', async () => {
  const hang = (signal) => new Promise((_resolve, reject) => (signal.onabort = reject));
  const phone = await startPhone(folder((start, signal) => start > 0 && hang(signal)));
  await phone.download();
  expect(phone.entry()).toMatchObject({ state: 'downloading', bytesDone: 100_000 });
  await phone.downloads.remove(phone.entry());
  await pass(HOUR);
  expect([phone.entry(), phone.files.stored.size, phone.keychain.size]).toEqual([undefined, 0, 0]);
});

test('a poster that was cut off, or could not be had, is fetched later', async () => {
  const phone = await startPhone();
  phone.files.stored.set('tallow.poster.webp', picture.subarray(0, 4));
  phone.files.pictureStatus = 503;
  await phone.download();
  expect([...phone.files.stored.keys()]).toEqual(['tallow.mp4']);

  phone.files.pictureStatus = 200;
  await phone.reconnect();
  expect(phone.files.stored.get('tallow.poster.webp')).toEqual(picture);
});

test("going online unlocks a new download after the phone's clock has run ahead", async () => {
  const phone = await startPhone();
  await phone.download();
  await phone.changeSession({ context: 'offline' });
  phone.clock.set(Date.now() + 40 * DAY);
  expect(await phone.mayPlay()).toBe(false);

  phone.clock.set(Date.now());
  await phone.reconnect();
  expect(await phone.mayPlay()).toBe(true);
});

test('a download is locked for another household, until that one downloads its own purchase', async () => {
  const phone = await startPhone();
  await phone.download();
  await phone.changeSession({ householdId: 'theirs' });
  expect(await phone.mayPlay()).toBe(false);

  phone.files.starts = [];
  await phone.download('theirs');
  expect(await phone.mayPlay()).toBe(true);
  expect(phone.entry()).toMatchObject({ state: 'done', householdId: 'theirs' });
  expect(phone.files.starts).toEqual([]);
});

test('a stream that breaks goes over to the download that has finished meanwhile', async () => {
  const phone = await startPhone();
  const { playback, start } = phone.player();
  start();
  await pass();
  playback.onProgress({ positionSec: 600, seekableSec: 5400 });
  await phone.download();
  playback.onFailure('network');
  await pass();
  expect(playback.store.getState().opened.source).toMatchObject({ format: 'mp4', startSec: 600 });
});

test('a position is kept until the credits', async () => {
  const { findPosition, savePosition } = await import('../../src/store/positions');
  function isKeptAt(minute, durationMin) {
    const times = { positionSec: minute * 60, durationSec: durationMin * 60 };
    savePosition({ titleId: 'tallow', title: CARD, ...times }, undefined, minute * MINUTE);
    return findPosition('tallow') !== undefined;
  }
  expect([isKeptAt(165, 180), isKeptAt(176, 180)]).toEqual([true, false]);
  expect([isKeptAt(17, 20), isKeptAt(19, 20)]).toEqual([true, false]);
});
