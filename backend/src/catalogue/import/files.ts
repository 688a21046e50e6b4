import { createReadStream } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { storeImage } from '../../platform/images';
import { Refusal } from '../../platform/refusal';
import type { Storage } from '../../platform/storage';
import { reuseVideo, sha256Of } from '../videos';
import { encodeVideo } from './encode';

const MAX_PICTURE_MB = 50;

/** Stores the files that a sheet names, each once however many rows name it. */
export function sheetFiles(
  storage: Storage,
  folder: string,
  onEncoding: (fraction: number) => void,
) {
  function eachOnce<Stored>(store: (file: string, bytes: number) => Promise<Stored>) {
    const results = new Map<string, Promise<Stored>>();
    async function storeNamed(name: string) {
      const file = path.resolve(folder, name.replaceAll('\\', '/'));
      const found = await stat(file).catch(() => null);
      if (!found?.isFile()) throw new Refusal('invalid_request', `There is no file ${name}`);
      return store(file, found.size).catch((error: unknown) => {
        throw error instanceof Refusal
          ? new Refusal(error.code, `${name}: ${error.message}`)
          : error;
      });
    }
    return (name: string) => {
      const result = results.get(name) ?? storeNamed(name);
      results.set(name, result);
      return result;
    };
  }

  const picture = (box: { width: number; height: number }) =>
    eachOnce(async (file, bytes) => {
      if (bytes === 0) throw new Refusal('invalid_request', 'The file is empty');
      if (bytes > MAX_PICTURE_MB * 1e6) {
        throw new Refusal('too_large', `A picture may be ${MAX_PICTURE_MB} MB at most`);
      }
      return storeImage(storage.media, await readFile(file), box);
    });

  return {
    poster: picture({ width: 600, height: 900 }),
    backdrop: picture({ width: 1600, height: 900 }),
    video: eachOnce(async (file) => {
      const id = (await sha256Of(createReadStream(file))).slice(0, 32);
      return (await reuseVideo(storage.db, id)) ?? encodeVideo(storage, id, file, onEncoding);
    }),
  };
}
