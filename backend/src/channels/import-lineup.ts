import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import { inNewEdition } from '../guide/edition';
import { recordImport } from '../imports/history';
import type { Source } from '../imports/source';
import { collectWarnings, type Warned } from '../imports/warnings';
import { announce } from '../platform/announcements';
import type { Storage } from '../platform/storage';
import { CHANNELS_CHANGED } from './lineup';
import { fetchLogos } from './logos';
import { readLineup } from './m3u';
import { mergeLineup } from './merge-lineup';
import { channels } from './tables';

/** Channels are given by id. */
export interface LineupReport extends Warned {
  added: string[];
  changed: string[];
  unchanged: string[];
  /** Ours, but not in the file. They stay until the operator withdraws them. */
  missing: string[];
  logos: number;
}

/** Adds and updates channels from an M3U line-up, keeping whatever the operator has set. */
export function importLineup(
  storage: Storage,
  source: Source,
  { logos = true } = {},
): Promise<LineupReport> {
  return recordImport(storage, 'lineup', source, async () => {
    const [warned, warn] = collectWarnings();
    const entries = await readLineup(source, warn);
    const report: LineupReport = {
      added: [],
      changed: [],
      unchanged: [],
      missing: [],
      logos: 0,
      ...warned,
    };

    const listed = await inNewEdition(storage.db, async (tx) => {
      const { merged, missing } = mergeLineup(await tx.select().from(channels), entries, warn);
      report.missing = missing.map(({ id }) => id);
      for (const { row, columns } of merged) {
        if (!row) {
          await tx.insert(channels).values(columns);
          report.added.push(columns.id);
        } else if (isDeepStrictEqual(row, { ...row, ...columns })) {
          report.unchanged.push(row.id);
        } else {
          await tx.update(channels).set(columns).where(eq(channels.id, row.id));
          report.changed.push(row.id);
        }
      }
      await announce(tx, CHANNELS_CHANGED);
      return merged;
    });

    const newLogos = listed.flatMap(({ row, columns: { id }, logoUrl: url }) =>
      url && url !== row?.logoSource && !row?.pinned.includes('logo') ? { id, url } : [],
    );
    if (logos) report.logos = await fetchLogos(storage, newLogos, warn);
    return report;
  });
}
