import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { onlyRow, type Database } from '../platform/database';
import { programsTitled } from './queries';
import { programs } from './tables';

/** For more titles than this, reading the whole guide is quicker than looking each one up. */
const MAX_LOOK_UPS = 2000;

async function loadTitles(db: Database) {
  const { rows } = await db.execute<{ titles: string[] }>(
    sql`select to_json(array(select distinct ${programs.foldedTitle} from ${programs})) as titles`,
  );
  return onlyRow(rows).titles;
}

/** Looks through an edition's titles in memory, since a trigram index would slow every import. */
export function createSearch(db: Database) {
  const titlesIn = new LRUCache<string, string[]>({
    max: 1,
    ignoreFetchAbort: true,
    fetchMethod: () => loadTitles(db),
  });

  return async (edition: string, foldedWords: string[], now: number) => {
    const titles = await titlesIn.forceFetch(edition);
    const found = titles.filter((title) => foldedWords.every((word) => title.includes(word)));
    return programsTitled(db, foldedWords, now, found.length <= MAX_LOOK_UPS ? found : undefined);
  };
}
