import { createHash } from 'node:crypto';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { emitsEvents, isAndroid } from './system';

export const disk = {
  files: new Map(),
  leftOutOfBackups: [],
  freeBytes: 50e9,
  /** Gives `{ status, contentRange, body }` for a request's headers, or nothing to stall. */
  serve: () => undefined,
};

function write(path, bytes) {
  if (disk.freeBytes >= bytes.length) disk.files.set(path, bytes);
  // iOS does not look at what became of a write.
  else if (isAndroid) throw new Error('ENOSPC');
}

function download({ path }, taskId, _method, _url, headers, _body, finish) {
  const answer = disk.serve(headers);
  if (!answer) return;
  try {
    // Whatever the status.
    write(path, answer.body);
  } catch {
    return finish('Download interrupted.');
  }
  const size = String(answer.body.length);
  DeviceEventEmitter.emit('ReactNativeBlobUtilProgress', { taskId, written: size, total: size });
  // Over HTTP/2, Android keeps the lower case of the wire.
  const name = isAndroid ? 'content-range' : 'Content-Range';
  finish(null, 'path', path, { status: answer.status, headers: { [name]: answer.contentRange } });
}

NativeModules.ReactNativeBlobUtil = {
  ...emitsEvents,
  getConstants: () => ({ DocumentDir: '/app/files' }),
  exists: (path, answer) => answer(disk.files.has(path), false),
  stat: (path, answer) => answer(null, { size: String(disk.files.get(path).length) }),
  unlink: (path, answer) => answer(disk.files.delete(path) ? null : 'ENOENT'),
  hash: async (path, algorithm) => createHash(algorithm).update(disk.files.get(path)).digest('hex'),
  async mkdir(path) {
    if (disk.files.has(path)) throw new Error('EEXIST');
    disk.files.set(path, 'folder');
  },
  async writeFile(path, encoding, data, _transform, append) {
    const kept = (append && disk.files.get(path)) || Buffer.alloc(0);
    write(
      path,
      Buffer.concat([kept, encoding === 'uri' ? disk.files.get(data) : Buffer.from(data)]),
    );
  },
  excludeFromBackupKey: async (url) => void disk.leftOutOfBackups.push(url),
  fetchBlob: (...request) => void Promise.resolve().then(() => download(...request)),
  fetchBlobForm() {},
  enableProgressReport() {},
  cancelRequest: jest.fn(),
};

NativeModules.RNDeviceInfo = {
  ...emitsEvents,
  getFreeDiskStorage: async () => disk.freeBytes ?? (isAndroid ? -1 : 0),
};
