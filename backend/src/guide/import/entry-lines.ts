import type { GuideEntry } from '@afterglow/core/guide/timeline';
import { SECOND } from '@afterglow/core/time';

// Entries wait on disk as tab-separated lines, which are quicker to write and read than JSON.
// Their texts have no control characters, so nothing needs escaping.

export const toLine = (entry: GuideEntry) =>
  [
    entry.start / SECOND,
    entry.stop && entry.stop / SECOND,
    entry.title,
    entry.synopsis,
    entry.episodeTitle,
    entry.category,
    entry.season,
    entry.episode,
    entry.part,
    entry.contentId,
    entry.publishedSeriesId,
    entry.isFilm,
    entry.sharesSlot,
  ].join('\t');

export function fromLine(line: string): GuideEntry {
  const cells = line.split('\t');
  return {
    start: Number(cells[0]) * SECOND,
    stop: cells[1] ? Number(cells[1]) * SECOND : null,
    title: cells[2] ?? '',
    synopsis: cells[3] ?? '',
    episodeTitle: cells[4] || null,
    category: cells[5] || null,
    season: cells[6] ? Number(cells[6]) : null,
    episode: cells[7] ? Number(cells[7]) : null,
    part: Number(cells[8]),
    contentId: cells[9] || null,
    publishedSeriesId: cells[10] || null,
    isFilm: cells[11] === 'true',
    sharesSlot: cells[12] === 'true',
  };
}
