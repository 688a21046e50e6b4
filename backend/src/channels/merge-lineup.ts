import { groupBy, only } from '@afterglow/core/collections';
import { foldText } from '@afterglow/core/text';
import type { Warn } from '../imports/warnings';
import type { LineupEntry } from './m3u';
import type { ChannelRow } from './tables';

type Listed = Pick<LineupEntry, 'name' | 'guideId' | 'guideShiftMin' | 'url'>;

const pathOf = (url: string) => URL.parse(url)?.pathname || url;

/** Ways to know a channel again, surest first. Hosts, names and order all change over time. */
const CLUES: ((listed: Listed) => unknown[] | null)[] = [
  ({ name, url }) => [name, url],
  ({ guideId, name }) => [guideId, name],
  ({ guideId, url }) => [guideId, url],
  ({ guideId, url }) => [guideId, pathOf(url)],
  ({ guideId, guideShiftMin }) => (guideId ? [guideId, guideShiftMin] : null),
  ({ name }) => [name.toLowerCase()],
];

const asListed = (row: ChannelRow): Listed => ({
  name: row.listedName ?? row.name,
  guideId: row.listedGuideId,
  guideShiftMin: row.guideShiftMin,
  url: row.feedUrl,
});

function recognise(stored: ChannelRow[], entries: LineupEntry[]) {
  const known = new Map<LineupEntry, ChannelRow>();
  const missing = new Set(stored);
  for (const clueOf of CLUES) {
    const rows = groupBy(stored, (row) => clueOf(asListed(row))?.join('\n'));
    for (const [clue, alike] of groupBy(entries, (entry) => clueOf(entry)?.join('\n'))) {
      // A clue that fits several channels tells nothing.
      const [entry, row] = [only(alike), only(rows.get(clue))];
      if (clue && entry && row && !known.has(entry) && missing.delete(row)) known.set(entry, row);
    }
  }
  return { known, missing: [...missing] };
}

const slugOf = (text: string) => (foldText(text).match(/[a-z0-9]+/g) ?? []).join('-').slice(0, 60);

function claimId({ guideId, name }: LineupEntry, taken: Set<string>) {
  const slugs = [slugOf(guideId ?? ''), slugOf(name)].filter(Boolean);
  const stem = slugs.find((slug) => !taken.has(slug)) ?? slugs.at(-1) ?? 'channel';
  let id = stem;
  for (let suffix = 2; taken.has(id); suffix++) id = `${stem}-${suffix}`;
  taken.add(id);
  return id;
}

/** The columns that a line-up decides, for each of its entries, and the channels it leaves out. */
export function mergeLineup(stored: ChannelRow[], entries: LineupEntry[], warn: Warn) {
  const { known, missing } = recognise(stored, entries);
  const takenIds = new Set(stored.map(({ id }) => id));
  const takenNumbers = new Set(missing.map(({ number }) => number));
  const numbers = new Map<LineupEntry, number>();

  function grantNumbers(
    wishOf: (entry: LineupEntry, row?: ChannelRow) => number | null | undefined,
  ) {
    for (const entry of entries) {
      const wish = wishOf(entry, known.get(entry));
      if (wish == null || numbers.has(entry) || takenNumbers.has(wish)) continue;
      numbers.set(entry, wish);
      takenNumbers.add(wish);
    }
  }
  grantNumbers((_entry, row) => (row?.pinned.includes('number') ? row.number : null));
  grantNumbers((entry) => entry.number);
  grantNumbers((_entry, row) => row?.number);
  let highestNumber = Math.max(0, ...takenNumbers);

  const merged = entries.map((entry) => {
    const row = known.get(entry);
    const number = numbers.get(entry) ?? ++highestNumber;
    if (entry.number !== null && entry.number !== number && !row?.pinned.includes('number')) {
      warn('number-taken', `"${entry.name}" is number ${number}, since ${entry.number} is taken`);
    }
    const columns = {
      id: row?.id ?? claimId(entry, takenIds),
      number,
      name: row?.pinned.includes('name') ? row.name : entry.name,
      guideId: row?.pinned.includes('guideId') ? row.guideId : entry.guideId,
      guideShiftMin: entry.guideShiftMin,
      group: entry.group,
      feedUrl: entry.url,
      feedHeaders: entry.headers,
      listedName: entry.name,
      listedGuideId: entry.guideId,
    };
    return { row, columns, logoUrl: entry.logoUrl };
  });
  return { merged, missing };
}
