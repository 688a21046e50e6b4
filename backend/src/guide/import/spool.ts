import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { detached } from '../../imports/text';

const MAX_WAITING_LENGTH = 2_000_000;

interface Pile {
  size: number;
  waiting: string[];
  written: { position: number; length: number }[];
}

/** Sorts items into piles in a temporary file, so that only one pile need be in memory at a time. */
export async function createSpool<Item>() {
  const name = path.join(tmpdir(), `afterglow-${randomUUID()}`);
  const file = await open(name, 'ax+', 0o600);
  // An open file needs no name, and without one not even a killed process leaves it behind.
  await unlink(name);

  const piles = new Map<string, Pile>();
  let [waitingLength, fileLength] = [0, 0];

  return {
    keys: () => [...piles.keys()],
    pileCount: () => piles.size,

    /** Returns the pile's size so far, in characters. */
    add(key: string, item: Item): number {
      let pile = piles.get(key);
      if (!pile) piles.set(detached(key), (pile = { size: 0, waiting: [], written: [] }));
      const json = JSON.stringify(item);
      pile.waiting.push(json);
      waitingLength += json.length;
      return (pile.size += json.length);
    },

    async drain() {
      if (waitingLength < MAX_WAITING_LENGTH) return;
      waitingLength = 0;
      const blocks = [...piles.values()]
        .filter(({ waiting }) => waiting.length > 0)
        .map(({ waiting, written }) => {
          const block = Buffer.from(waiting.splice(0).join());
          written.push({ position: fileLength, length: block.length });
          fileLength += block.length;
          return block;
        });
      await file.appendFile(Buffer.concat(blocks));
    },

    async read(key: string): Promise<Item[]> {
      const { written = [], waiting = [] } = piles.get(key) ?? {};
      const blocks = await Promise.all(
        written.map(async ({ position, length }) => {
          const { buffer } = await file.read(Buffer.allocUnsafe(length), 0, length, position);
          return buffer.toString();
        }),
      );
      return JSON.parse(`[${[...blocks, ...waiting].join()}]`) as Item[];
    },

    close: () => file.close(),
  };
}
