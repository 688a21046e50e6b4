import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { getFreeDiskStorage } from 'react-native-device-info';
import type { Files } from '../platform/files';

export function createNativeFiles(): Files {
  const { fs } = BlobUtil;
  const folder = `${fs.dirs.DocumentDir}/downloads`;
  let prepared: Promise<void> | undefined;

  async function prepare() {
    if (!(await fs.exists(folder))) await fs.mkdir(folder);
    // On Android the manifest keeps the folder out of backups.
    if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(folder);
  }

  async function pathOf(name: string) {
    await (prepared ??= prepare().catch((error: unknown) => {
      prepared = undefined;
      throw error;
    }));
    return `${folder}/${name}`;
  }

  return {
    async freeBytes() {
      const bytes = await getFreeDiskStorage('important');
      // A failed reading is -1 on Android and 0 on iOS.
      return bytes > 0 ? bytes : null;
    },
    async sizeOf(name) {
      const path = await pathOf(name);
      return (await fs.exists(path)) ? Number((await fs.stat(path)).size) : 0;
    },
    sha256Of: async (name) => fs.hash(await pathOf(name), 'sha256'),
    uriOf: async (name) => `file://${await pathOf(name)}`,
    async fetchTo(name, { url, headers, signal, onProgress }) {
      const path = await pathOf(name);
      if (signal.aborted) throw new Error('The transfer was cancelled');
      const task = BlobUtil.config({ path }).fetch('GET', url, headers);
      signal.addEventListener('abort', () => void task.cancel());
      const answer = (await task.progress({ interval: 250 }, onProgress)).info();
      const received = Object.entries(answer.headers as Record<string, string>);
      const contentRange = received.find(([header]) => header.toLowerCase() === 'content-range');
      return { status: answer.status, contentRange: contentRange?.[1] ?? null };
    },
    async append(name, sourceName) {
      await fs.appendFile(await pathOf(name), await pathOf(sourceName), 'uri');
    },
    async remove(name) {
      const path = await pathOf(name);
      if (await fs.exists(path)) await fs.unlink(path);
    },
  };
}
