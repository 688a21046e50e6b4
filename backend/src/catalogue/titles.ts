import type { Title } from '@afterglow/core/catalogue/contract';
import { toDecimal } from '@afterglow/core/catalogue/money';
import { eq } from 'drizzle-orm';
import type { Database } from '../platform/database';
import { imageUrl } from '../platform/images';
import { orNotFound } from '../platform/refusal';
import { titles, type TitleRow } from './tables';

export const TITLES_CHANGED = 'titles';

export function toTitle(row: TitleRow): Title {
  const offer = (price: number | null) =>
    row.listed && price !== null ? toDecimal(price, row.currency) : null;
  return {
    id: row.id,
    kind: row.kind,
    name: row.name,
    category: row.categories,
    synopsis: row.synopsis,
    year: row.year,
    ageLimit: row.ageLimit,
    posterUrl: imageUrl(row.poster),
    backdropUrl: imageUrl(row.backdrop),
    durationMin: row.durationMin,
    seasonCount: row.seasonCount,
    rentPrice: offer(row.rentPrice),
    buyPrice: offer(row.buyPrice),
    currency: row.currency,
    seriesId: row.seriesId,
    season: row.season,
    episode: row.episode,
  };
}

export async function findTitle(db: Database, id: string): Promise<TitleRow> {
  const [row] = await db.select().from(titles).where(eq(titles.id, id));
  return orNotFound(row, `title: ${id}`);
}

export const episodesOf = (db: Database, seriesId: string) =>
  db
    .select()
    .from(titles)
    .where(eq(titles.seriesId, seriesId))
    .orderBy(titles.season, titles.episode);
