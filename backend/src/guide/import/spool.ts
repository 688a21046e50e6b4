import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { detached } from '../../imports/text';

/** Lines wait until they make blocks worth reading back, however the file mixes its piles. */
const BLOCK_LENGTH = 30_000;
const MAX_WAITING_LENGTH = 4_000_000;

interface Pile {
  size: number;
  waiting: string[];
  written: { position: number; length: number }[];
}

/** Sorts lines into piles in a temporary file, so that only one pile need be in memory at a time. */
export async function createSpool() {
  const name = path.join(tmpdir(), `afterglow-${randomUUID()}`);
  const file = await open(name, 'ax+', 0o600);
  // An open file needs no name, and without one not even a killed process leaves it behind.
  await unlink(name);

  const piles = new Map<string, Pile>();
  const waitingPiles: Pile[] = [];
  let [waitingLength, fileLength] = [0, 0];
  let appending = Promise.resolve();

  return {
    keys: () => [...piles.keys()],
    pileCount: () => piles.size,

    /** Returns the pile's size so far, in characters. */
    add(key: string, line: string): number {
      let pile = piles.get(key);
      if (!pile) piles.set(detached(key), (pile = { size: 0, waiting: [], written: [] }));
      if (pile.waiting.push(line) === 1) waitingPiles.push(pile);
      waitingLength += line.length;
      return (pile.size += line.length);
    },

    async drain() {
      if (waitingLength <= Math.min(MAX_WAITING_LENGTH, BLOCK_LENGTH * waitingPiles.length)) return;
      waitingLength = 0;
      const blocks = waitingPiles.splice(0).map(({ waiting, written }) => {
        const block = Buffer.from(waiting.splice(0).join('\n'));
        written.push({ position: fileLength, length: block.length });
        fileLength += block.length;
        return block;
      });
      await appending;
      appending = file.appendFile(Buffer.concat(blocks));
      // Reading goes on meanwhile. A failure is thrown by the next `drain` or `read`.
      appending.catch(() => {});
    },

    async read(key: string): Promise<string[]> {
      await appending;
      const { written = [], waiting = [] } = piles.get(key) ?? {};
      const blocks = await Promise.all(
        written.map(async ({ position, length }) => {
          const { buffer } = await file.read(Buffer.allocUnsafe(length), 0, length, position);
          return buffer.toString().split('\n');
        }),
      );
      return ([] as string[]).concat(...blocks, waiting);
    },

    close: () => file.close(),
  };
}
