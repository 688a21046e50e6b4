import { createHash, randomBytes } from 'node:crypto';

const sha256Of = (bytes) => createHash('sha256').update(bytes).digest('hex');

export const film = randomBytes(2_000_000);
export const picture = Buffer.from('A whole picture');
export const licensed = { url: 'film', bytesTotal: film.length, sha256: sha256Of(film) };

/** A folder in memory. `tamper` may change the answer to the request that starts at a byte. */
export function folder(tamper = () => ({})) {
  const stored = new Map();
  const read = (name) => stored.get(name) ?? Buffer.alloc(0);

  async function pieceOf(range, signal) {
    const [start, end] = range.match(/\d+/g).map(Number);
    files.starts.push(start);
    return {
      status: 206,
      contentRange: `bytes ${start}-${end}/${film.length}`,
      body: film.subarray(start, end + 1),
      ...(await files.tamper(start, signal)),
    };
  }

  const files = {
    stored,
    tamper,
    starts: [],
    pictureStatus: 200,
    freeBytes: async () => 1e10,
    uriOf: async (name) => `file:///${name}`,
    sizeOf: async (name) => read(name).length,
    sha256Of: async (name) => sha256Of(read(name)),
    append: async (name, source) => stored.set(name, Buffer.concat([read(name), read(source)])),
    remove: async (name) => stored.delete(name),
    async fetchTo(name, { headers, signal }) {
      const answer = headers
        ? await pieceOf(headers.Range, signal)
        : { status: files.pictureStatus, body: picture };
      stored.set(name, answer.body);
      return answer;
    },
  };
  return files;
}
