import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, rm, stat, statfs, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { MediaStore } from './media-store';

function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT' || error.code === 'ENOTDIR') return null;
  throw error;
}

export function createFolderStore(folder: string): MediaStore {
  const root = path.resolve(folder);

  function fileOf(key: string) {
    const file = path.join(root, key);
    if (!file.startsWith(root + path.sep)) throw new Error('The key leads out of the media store');
    return file;
  }

  return {
    async put(key, content) {
      const file = fileOf(key);
      const partial = `${file}.${randomUUID()}.partial`;
      await mkdir(path.dirname(file), { recursive: true });
      try {
        await writeFile(partial, content, { flush: true });
        await rename(partial, file);
      } catch (error) {
        await rm(partial, { force: true });
        throw error;
      }
    },
    read: async (key) => readFile(fileOf(key)).catch(nullIfMissing),
    size: async (key) => stat(fileOf(key)).then(({ size }) => size, nullIfMissing),
    stream: async (key, range) => (await open(fileOf(key))).createReadStream(range),
    removeFolder: async (key) => rm(fileOf(key), { recursive: true, force: true }),
    space: () =>
      statfs(root).then(
        ({ bavail, blocks, bsize }) => ({ freeBytes: bavail * bsize, sizeBytes: blocks * bsize }),
        nullIfMissing,
      ),
  };
}
