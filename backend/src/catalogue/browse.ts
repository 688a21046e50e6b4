import type { Title, TitleFilter } from '@afterglow/core/catalogue/contract';
import { foldText } from '@afterglow/core/text';
import { and, arrayContains, asc, desc, eq, like, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../platform/database';
import { titles } from './tables';
import { toTitle } from './titles';

interface Query extends TitleFilter {
  featured?: true;
  offset?: number;
  limit: number;
}

const ORDERS = {
  newest: [sql`${titles.year} desc nulls last`, sql`${titles.arrival} desc nulls last`],
  name: [asc(titles.searchName), asc(titles.id)],
};

// pg_trgm's default of 0.5 misses two swapped letters in the middle of a word.
const MIN_LIKENESS = 0.3;

async function select(db: Database, query: Query, order: SQL[], match?: SQL): Promise<Title[]> {
  const { kind, category, featured, offset = 0, limit } = query;
  const rows = await db
    .select()
    .from(titles)
    .where(
      and(
        sql`${titles.listed}`,
        kind && eq(titles.kind, kind),
        featured && eq(titles.featured, true),
        category ? arrayContains(titles.categoryKeys, [foldText(category)]) : undefined,
        match,
      ),
    )
    .orderBy(...order)
    .offset(offset)
    .limit(limit);
  return rows.map(toTitle);
}

// One or two Latin letters lie inside most names, so they count only at the start of a word.
const patternFor = (word: string) => (/^\w{1,2}$/.test(word) ? `% ${word}%` : `%${word}%`);

function selectContaining(db: Database, query: Query, term: string) {
  const everyWord = term.split(' ').map((word) => like(titles.searchName, patternFor(word)));
  const bestFirst = [` ${term}`, ` ${term}%`, `% ${term}%`].map((pattern) =>
    desc(like(titles.searchName, pattern)),
  );
  return select(db, query, [...bestFirst, ...ORDERS.newest], and(...everyWord));
}

function selectResembling(db: Database, query: Query, term: string) {
  return db.transaction(async (tx) => {
    await tx.execute(
      sql`select set_config('pg_trgm.strict_word_similarity_threshold', ${MIN_LIKENESS}, true)`,
    );
    const nearestFirst = sql`${term} <<<-> ${titles.searchName}`;
    const isNear = sql`${term} <<% ${titles.searchName}`;
    return select(tx, query, [nearestFirst, ...ORDERS.newest], isNear);
  });
}

/** Names that hold every word typed or, when there are none, names that resemble them. */
async function search(db: Database, query: Query, term: string): Promise<Title[]> {
  if (term === '') return [];
  const page = await selectContaining(db, query, term);
  if (page.length > 0) return page;
  const earlier = query.offset
    ? await selectContaining(db, { ...query, offset: 0, limit: 1 }, term)
    : [];
  return earlier.length > 0 ? [] : selectResembling(db, query, term);
}

export function browseTitles(db: Database, query: Query): Promise<Title[]> {
  if (query.q !== undefined) return search(db, query, foldText(query.q));
  return select(db, query, ORDERS[query.sort ?? 'newest']);
}
