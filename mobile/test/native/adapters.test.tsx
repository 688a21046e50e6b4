import { createHash, randomBytes } from 'node:crypto';
import { HOUR, MINUTE } from '@afterglow/core/time';
import { render, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { transferFilm } from '../../src/downloads/transfer';
import { startI18n } from '../../src/i18n/startI18n';
import { createNativeDevice } from '../../src/native/nativeDevice';
import { disk } from './doubles/disk';
import { configureFirebase } from './doubles/firebase';
import { tray } from './doubles/notifee';
import { isAndroid, keychain, radio } from './doubles/system';
import { askFromWatch } from './doubles/watch';

jest.useFakeTimers();
startI18n();
globalThis.fetch = jest.fn();

const firebase = configureFirebase();
const { crashReports, files, network, notifications, Picture, secrets, watch } =
  createNativeDevice('https://tv.example.com');

const settle = () => jest.advanceTimersByTimeAsync(0);

test('React Native runs as the platform that was asked for', () => {
  expect(Platform.OS).toBe(process.env.PHONE ?? 'ios');
});

describe('secrets', () => {
  test('stay on this phone, and can be used while it is in a pocket', async () => {
    await secrets.write('tokens', 'ø');
    expect(await secrets.read('tokens')).toBe('ø');
    expect([...keychain.entries.values()]).toMatchObject([
      { accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly', storage: 'KeystoreAESGCM_NoAuth' },
    ]);
    await secrets.remove('tokens');
    expect(await secrets.read('tokens')).toBeNull();
  });

  test('do not seem absent while the keychain is locked', async () => {
    keychain.locked = true;
    await expect(secrets.read('tokens')).rejects.toThrow('Locked');
  });
});

describe('the network', () => {
  test('is reported once for each real change, and no outside address is probed', async () => {
    const heard = [];
    const stop = network.onChange((connection) => heard.push(connection));
    await network.current();
    radio.join('wifi', { ipAddress: '192.168.1.2', strength: 40 });
    radio.join('wifi', { ipAddress: '10.0.0.2' });
    radio.join('cellular');
    radio.join('none');
    await settle();
    stop();
    expect(heard).toEqual(['wifi', 'cellular', 'none']);
    expect(fetch).not.toHaveBeenCalled();
  });

  test.each([
    ['ethernet', {}, 'wifi'],
    ['vpn', { isConnectionExpensive: true }, 'cellular'],
    ['vpn', { isConnectionExpensive: false }, 'wifi'],
    ['none', null, 'none'],
  ])('is read afresh after a missed move to %s %j', async (type, details, connection) => {
    radio.joinUnnoticed(type, details);
    expect(await network.current()).toBe(connection);
  });
});

describe('a download', () => {
  const film = randomBytes(200_000);
  const sha256 = createHash('sha256').update(film).digest('hex');
  const onProgress = jest.fn();
  const download = () =>
    transferFilm(
      files,
      'film.mp4',
      { url: 'https://tv.example.com/film', bytesTotal: film.length, sha256 },
      { signal: new AbortController().signal, onProgress },
    );

  function serveRange({ Range }) {
    const [first, last] = Range.match(/\d+/g).map(Number);
    const contentRange = `bytes ${first}-${last}/${film.length}`;
    return { status: 206, contentRange, body: film.subarray(first, last + 1) };
  }

  beforeEach(() => {
    Object.assign(disk, { serve: serveRange, freeBytes: 1e9 });
    return files.remove('film.mp4');
  });

  test('ends up whole, in a folder that is not backed up', async () => {
    await download();
    expect(await files.sha256Of('film.mp4')).toBe(sha256);
    expect(Math.max(...onProgress.mock.calls.flat())).toBe(film.length);
    expect(await files.uriOf('film.mp4')).toBe('file:///app/files/downloads/film.mp4');
    expect(disk.leftOutOfBackups).toEqual(isAndroid ? [] : ['file:///app/files/downloads']);
  });

  test('keeps an error page out of the film, and carries on after it', async () => {
    const refusal = { status: 403, body: Buffer.from('Forbidden') };
    disk.serve = jest.fn(() => refusal).mockImplementationOnce(serveRange);
    await expect(download()).rejects.toThrow('403');
    disk.serve = jest.fn(serveRange);
    await download();
    expect(disk.serve).toHaveBeenNthCalledWith(1, { Range: 'bytes=64000-127999' });
    expect(await files.sha256Of('film.mp4')).toBe(sha256);
  });

  test('fails on a full disk, which iOS does not report', async () => {
    disk.freeBytes = 100_000;
    await expect(download()).rejects.toThrow(isAndroid ? 'ENOSPC' : 'could not be written');
  });

  test('is cancelled when the server falls silent', async () => {
    disk.serve = () => undefined;
    await Promise.all([
      expect(download()).rejects.toThrow('canceled'),
      jest.advanceTimersByTimeAsync(MINUTE),
    ]);
    expect(NativeModules.ReactNativeBlobUtil.cancelRequest).toHaveBeenCalledTimes(1);
  });

  test('does not take a failed reading of free space for a full disk', async () => {
    expect(await files.freeBytes()).toBe(1e9);
    disk.freeBytes = null;
    expect(await files.freeBytes()).toBeNull();
  });
});

describe('notifications', () => {
  const alert = (id, at?) => ({ id, at, title: 'Tom & <b>', body: 'Soon', channelId: 'norda-1' });

  test('say what the system allows', async () => {
    Object.assign(tray, { allowsExactAlarms: false, channelBlocked: true });
    expect(await notifications.checkAccess()).toEqual({
      allowed: !isAndroid,
      punctual: !isAndroid,
    });
    Object.assign(tray, { authorizationStatus: -1, channelBlocked: false });
    expect(await notifications.checkAccess()).toMatchObject({ allowed: false });
  });

  test.each([true, false])("follow the server's clock (exact alarms: %s)", async (exact) => {
    tray.allowsExactAlarms = exact;
    tray.waiting = new Map([['dropped', 0]]);
    const now = Date.now() - HOUR;
    await notifications.schedule([alert('later', now + MINUTE), alert('due', now)], now);
    expect(await notifications.waitingIds()).toEqual(['later', 'due']);
    expect(tray.waiting.get('later')).toBe(Date.now() + MINUTE);
  });

  test('keep a title as text, and open its channel once when the tap starts the app', async () => {
    await notifications.show(alert('now'));
    const [notification] = tray.shown;
    expect(notification.title).toBe(isAndroid ? 'Tom &amp; &lt;b>' : 'Tom & <b>');

    const opened = [];
    tray.startedAppWith = { notification };
    notifications.onOpen((channelId) => opened.push(channelId));
    if (!isAndroid) tray.tap(notification);
    await settle();
    expect(opened).toEqual(['norda-1']);
  });
});

test('each request from the watch gets its own answer', async () => {
  watch.answerWith(async (request) => request.toUpperCase());
  expect(await Promise.all([askFromWatch('å'), askFromWatch('b')])).toEqual(['Å', 'B']);
});

test.each(['https://tv.example.com/poster.webp', 'file:///app/files/downloads/poster'])(
  'the picture at %s reaches the native view, and a failure comes back',
  (uri) => {
    const onError = jest.fn();
    render(<Picture uri={uri} fit="contain" onError={onError} />);
    const { props } = screen.UNSAFE_getByType('FastImageView');
    expect(props).toMatchObject({ source: { uri }, resizeMode: 'contain' });
    props.onFastImageError();
    expect(onError).toHaveBeenCalled();
  },
);

describe.each([
  ['a recorded error', crashReports.record],
  ['a crash', firebase.throwUncaught],
  ['an unhandled rejection', firebase.rejectUnhandled],
])('the report of %s', (_name, raise) => {
  const PRIVATE = 'nora@example.com\n    at https://tv.example.com/play/grant/film.mp4';

  async function reportsOf(thrown) {
    raise(thrown);
    await settle();
    return firebase.sent.splice(0);
  }

  test('tells its kind and place, and nothing that it quotes', async () => {
    const reports = await reportsOf(new TypeError(PRIVATE));
    expect(reports[0].message).toBe('TypeError');
    expect(reports[0].frames[0].file).toContain('adapters.test');
    expect(JSON.stringify(reports)).not.toContain('example.com');
  });

  test('leaves out a thrown text', async () => {
    const reports = await reportsOf(PRIVATE);
    expect(reports).not.toEqual([]);
    expect(JSON.stringify(reports)).not.toContain('example.com');
  });
});
