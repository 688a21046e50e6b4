import { LRUCache } from 'lru-cache';
import type { Database } from '../platform/database';
import { PreparedJson } from '../platform/http/prepared-json';
import { currentEdition } from './edition';

const MAX_BYTES = 64 * 2 ** 20;
const MAX_ANSWERS = 4000;

/** Loads each answer once for an edition of the guide, however many ask for it at once. */
export function createAnswerCache(db: Database) {
  const answers = new LRUCache<string, PreparedJson, () => Promise<unknown>>({
    max: MAX_ANSWERS,
    maxSize: MAX_BYTES,
    sizeCalculation: ({ gzipped }, key) => gzipped.buffer.byteLength + key.length,
    // An answer that is evicted while it loads must still reach those who wait for it.
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context: load }) => PreparedJson.of(await load()),
  });

  return async (question: unknown[], load: (edition: string) => Promise<unknown>) => {
    const edition = await currentEdition(db);
    return answers.forceFetch(JSON.stringify([edition, question]), {
      context: () => load(edition),
    });
  };
}
