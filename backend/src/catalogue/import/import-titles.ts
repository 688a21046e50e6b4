import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { sql } from 'drizzle-orm';
import { Refusal } from '../../platform/refusal';
import type { Storage } from '../../platform/storage';
import { allDrafts, saveTitles, type TitleDraft } from '../editing';
import { titles } from '../tables';
import { sweepUnusedVideos } from '../videos';
import { draftFrom } from './draft';
import { sheetFiles } from './files';
import { parseEntry, readSheet, type Entry } from './sheet';

const TITLES_PER_SAVE = 500;

interface Encoding {
  row: number;
  lastRow: number;
  fraction: number;
}

async function withFiles(draft: TitleDraft, entry: Entry, files: ReturnType<typeof sheetFiles>) {
  // Pictures first: a wrong path should not cost an hour of encoding.
  for (const role of ['poster', 'backdrop'] as const) {
    const name = entry[role];
    if (name !== undefined) draft[role] = name && (await files[role](name));
  }
  if (!entry.video) return draft;
  const { id, durationSec } = await files.video(entry.video);
  return { ...draft, videoId: id, durationMin: Math.max(1, Math.round(durationSec / 60)) };
}

const placeOf = ({ seriesId, season, episode }: TitleDraft) =>
  `Season ${season}, episode ${episode} of ${seriesId}`;

/** Refuses the second claim to an id or to a place in a series. */
function claims(unmentioned: TitleDraft[]) {
  const episodes = unmentioned.filter(({ seriesId }) => seriesId);
  const holders = new Map(episodes.map((draft) => [placeOf(draft), draft.id]));
  return (claim: string, row: number) => {
    const holder = holders.get(claim);
    if (holder) throw new Refusal('invalid_request', `${claim} is taken by ${holder}`);
    holders.set(claim, `row ${row}`);
  };
}

/**
 * Adds and updates the titles in a CSV file, whose file paths start from its own folder.
 * A bad row is left out and reported, and every other row is imported.
 */
export async function importTitles(
  storage: Storage,
  csvFile: string,
  onEncoding?: (progress: Encoding) => void,
) {
  const { db } = storage;
  const sheet = await readSheet(path.resolve(csvFile));
  const stored = await allDrafts(db);
  const known = new Map(stored.map((draft) => [draft.id, draft]));
  const mentioned = new Set(sheet.map(({ id }) => id));
  const claim = claims(stored.filter(({ id }) => !mentioned.has(id)));

  const position = { row: 0, lastRow: sheet.at(-1)?.row ?? 0 };
  let lastEncodedRow = 0;
  const files = sheetFiles(storage, path.dirname(csvFile), (fraction) => {
    lastEncodedRow = position.row;
    onEncoding?.({ ...position, fraction });
  });

  const counts = { added: 0, changed: 0, unchanged: 0 };
  const skipped: { row: number; id: string; problem: string }[] = [];
  const unsaved: TitleDraft[] = [];

  async function importRow(entry: Entry, row: number) {
    claim(`The id ${entry.id}`, row);
    const planned = draftFrom(entry, known);
    if (planned.seriesId) claim(placeOf(planned), row);
    const draft = await withFiles(planned, entry, files);
    const before = known.get(draft.id);
    if (isDeepStrictEqual(draft, before)) return 'unchanged';
    known.set(draft.id, draft);
    unsaved.push(draft);
    return before ? 'changed' : 'added';
  }

  const episodesLast = sheet.toSorted((a, b) => Number(!!a.series) - Number(!!b.series));
  for (const { row, ...cells } of episodesLast) {
    position.row = row;
    try {
      counts[await importRow(parseEntry(cells), row)]++;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      skipped.push({ row, id: cells.id ?? '', problem: error.message.replaceAll('\n', '; ') });
    }
    if (unsaved.length >= TITLES_PER_SAVE || lastEncodedRow === row) {
      await saveTitles(db, unsaved.splice(0));
    }
  }
  await saveTitles(db, unsaved);
  // Until this runs, PostgreSQL plans searches for the catalogue as it was before.
  await db.execute(sql`vacuum analyze ${titles}`);
  await sweepUnusedVideos(storage);
  return { ...counts, skipped: skipped.sort((a, b) => a.row - b.row) };
}
