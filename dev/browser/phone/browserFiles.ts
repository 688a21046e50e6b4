import type { Files } from '../../../mobile/src/platform/files';

const folder = () => navigator.storage.getDirectory();

const read = async (name: string) => (await (await folder()).getFileHandle(name)).getFile();

async function openForWriting(name: string, keepExistingData: boolean) {
  const handle = await (await folder()).getFileHandle(name, { create: true });
  return handle.createWritable({ keepExistingData });
}

const ifMissing =
  <Value>(value: Value) =>
  (error: DOMException) => {
    if (error.name !== 'NotFoundError') throw error;
    return value;
  };

const sizeOf = (name: string) => read(name).then(({ size }) => size, ifMissing(0));

/** The phone's private folder, played by the browser's private file system. */
export const browserFiles: Files = {
  sizeOf,
  async freeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  async sha256Of(name) {
    const digest = await crypto.subtle.digest('SHA-256', await (await read(name)).arrayBuffer());
    return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join(
      '',
    );
  },
  uriOf: (name) => read(name).then(URL.createObjectURL, ifMissing('')),
  async fetchTo(name, { url, headers, signal, onProgress }) {
    const response = await fetch(url, { headers, signal, cache: 'no-store' });
    let received = 0;
    const counter = new TransformStream<Uint8Array>({
      transform(chunk, controller) {
        onProgress((received += chunk.length));
        controller.enqueue(chunk);
      },
    });
    await response.body?.pipeThrough(counter).pipeTo(await openForWriting(name, false));
    return { status: response.status, contentRange: response.headers.get('content-range') };
  },
  async append(name, sourceName) {
    const position = await sizeOf(name);
    const file = await openForWriting(name, true);
    await file.write({ type: 'write', position, data: await read(sourceName) });
    await file.close();
  },
  remove: async (name) => (await folder()).removeEntry(name).catch(ifMissing(undefined)),
};
