import type { Storefront, Title } from '@afterglow/core/catalogue/contract';
import { MINUTE } from '@afterglow/core/time';
import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Database } from '../platform/database';
import type { Platform } from '../platform/feature';
import { browseTitles } from './browse';
import { titles } from './tables';
import { TITLES_CHANGED } from './titles';

const HERO_LENGTH = 5;
const ROW_LENGTH = 15;
const CATEGORY_ROWS = 12;
const MAX_CATEGORIES = 100;
/** About as many cards as a phone shows before a row is scrolled. */
const CARDS_IN_VIEW = 3;

async function largestCategories(db: Database): Promise<string[]> {
  const { rows } = await db.execute<{ name: string }>(sql`
    select min(category.name collate "C") as name
    from ${titles}, unnest(${titles.categories}, ${titles.categoryKeys}) as category(name, key)
    where ${titles.listed}
    group by category.key
    order by count(*) desc, category.key
    limit ${MAX_CATEGORIES}`);
  return rows.map(({ name }) => name);
}

/** A title that is featured, or has led a row, goes to the end of the rows below. */
function withFreshLeads(hero: Title[], rows: Storefront['rows']): Storefront['rows'] {
  const leads = new Set(hero.map(({ id }) => id));
  const hasLed = ({ id }: Title) => Number(leads.has(id));
  return rows.map((row) => {
    const sorted = row.titles.toSorted((a, b) => hasLed(a) - hasLed(b));
    for (const { id } of sorted.slice(0, CARDS_IN_VIEW)) leads.add(id);
    return { ...row, titles: sorted };
  });
}

async function buildStorefront(db: Database): Promise<Storefront> {
  const categories = await largestCategories(db);
  const featured = await browseTitles(db, { featured: true, limit: HERO_LENGTH });
  const newest = await browseTitles(db, { limit: ROW_LENGTH });
  const rows: Storefront['rows'] = newest.length > 0 ? [{ category: null, titles: newest }] : [];
  for (const category of categories.slice(0, CATEGORY_ROWS)) {
    rows.push({ category, titles: await browseTitles(db, { category, limit: ROW_LENGTH }) });
  }
  const hero = featured.length > 0 ? featured : newest.slice(0, HERO_LENGTH);
  return { hero, categories, rows: withFreshLeads(hero, rows) };
}

/** The storefront is the same for everyone, so it is built once for each edition of the titles. */
export function cachedStorefront({ db, announcements }: Platform): () => Promise<Storefront> {
  const editions = new LRUCache<number, Storefront>({
    max: 2,
    ttl: MINUTE,
    allowStale: true,
    ignoreFetchAbort: true,
    fetchMethod: () => buildStorefront(db),
  });
  let edition = 0;
  announcements.on(TITLES_CHANGED, () => edition++);
  return () => editions.forceFetch(edition);
}
