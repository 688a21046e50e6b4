import { foldText } from '@afterglow/core/text';
import { getTableColumns, inArray, sql } from 'drizzle-orm';
import { announce } from '../platform/announcements';
import type { Database } from '../platform/database';
import { upsertRows } from '../platform/json-rows';
import { preferIndexes } from '../platform/look-ups';
import { titles, type TitleRow } from './tables';
import { TITLES_CHANGED } from './titles';

const { searchName, categoryKeys, seasonCount, withdrawn, listed, arrival, ...draftColumns } =
  getTableColumns(titles);

/** What the operator states about a title. The other columns follow from it. */
export type TitleDraft = Pick<TitleRow, keyof typeof draftColumns>;

export const BLANK_DRAFT: Omit<TitleDraft, 'id' | 'kind' | 'name' | 'currency'> = {
  categories: [],
  synopsis: '',
  year: null,
  ageLimit: null,
  directors: [],
  cast: [],
  poster: null,
  backdrop: null,
  videoId: null,
  durationMin: 0,
  rentPrice: null,
  buyPrice: null,
  seriesId: null,
  season: null,
  episode: null,
  featured: false,
};

export const allDrafts = (db: Database): Promise<TitleDraft[]> =>
  db.select(draftColumns).from(titles);

const overEpisodes = (total: string) =>
  sql.raw(`(select ${total} from titles episode where episode.series_id = titles.id)`);

/** Adds or replaces titles. A series must come before its episodes. */
export async function saveTitles(db: Database, drafts: TitleDraft[]) {
  if (drafts.length === 0) return;
  const rows = drafts.map((draft) => ({
    searchName: ` ${foldText(draft.name)}`,
    categoryKeys: draft.categories.map(foldText),
    ...draft,
  }));
  const series = drafts.flatMap(({ kind, id, seriesId }) =>
    kind === 'series' ? id : (seriesId ?? []),
  );
  await db.transaction(async (tx) => {
    await preferIndexes(tx);
    await upsertRows(tx, titles, { ...draftColumns, searchName, categoryKeys }, rows);
    await tx
      .update(titles)
      .set({
        seasonCount: overEpisodes('count(distinct episode.season)'),
        durationMin: overEpisodes('coalesce(sum(episode.duration_min), 0)'),
      })
      .where(inArray(titles.id, [...new Set(series)]));
    await announce(tx, TITLES_CHANGED);
  });
}
