import type { Season, TitleDetail } from '@afterglow/core/catalogue/contract';
import { soldAs } from '@afterglow/core/catalogue/entitlements';
import { groupBy } from '@afterglow/core/collections';
import type { Database } from '../platform/database';
import { Refusal } from '../platform/refusal';
import { historyOf } from './entitlements';
import type { TitleRow } from './tables';
import { episodesOf, findTitle, toTitle } from './titles';

/** An episode without pictures of its own shows those of its series. */
const withArtOf = (series: TitleRow, row: TitleRow) =>
  toTitle({
    ...row,
    poster: row.poster ?? series.poster,
    backdrop: row.backdrop ?? series.backdrop,
  });

async function seasonsOf(db: Database, series: TitleRow): Promise<Season[]> {
  const bySeason = groupBy(await episodesOf(db, series.id), ({ season }) => season ?? 1);
  return [...bySeason].map(([number, rows]) => ({
    number,
    episodes: rows.map((row) => withArtOf(series, row)),
  }));
}

export async function titleDetail(
  db: Database,
  id: string,
  householdId: string | null,
): Promise<TitleDetail> {
  const row = await findTitle(db, id);
  const sold = row.seriesId ? await findTitle(db, row.seriesId) : row;
  const history = householdId ? await historyOf(db, householdId, soldAs(row)) : [];
  if (!sold.listed && history.length === 0)
    throw new Refusal('not_found', 'This title is not on offer');
  return {
    ...withArtOf(sold, row),
    directors: row.directors,
    cast: row.cast,
    series: row.seriesId ? toTitle(sold) : null,
    seasons: sold.kind === 'series' ? await seasonsOf(db, sold) : [],
    lastRentalEnd: history.findLast(({ type }) => type === 'rent')?.expiresAt ?? null,
  };
}
