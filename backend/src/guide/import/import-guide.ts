import { toIso } from '@afterglow/core/time';
import { fetchLogos } from '../../channels/logos';
import { recordImport } from '../../imports/history';
import type { Source } from '../../imports/source';
import { collectWarnings, type Warned } from '../../imports/warnings';
import { queriesOn } from '../../platform/database';
import type { Storage } from '../../platform/storage';
import { inNewEdition } from '../edition';
import { applyGuide } from './apply-guide';
import { withGuideFile, type ReadOptions } from './guide-file';

export interface ImportOptions extends ReadOptions {
  /** Whether to fetch the guide's logos for channels that have none. On by default. */
  logos?: boolean;
}

export interface GuideReport extends Warned {
  added: number;
  changed: number;
  removed: number;
  unchanged: number;
  /** Skipped, since they ended over a week ago. */
  tooOld: number;
  /** How many of our channels the guide has programs for. */
  channels: number;
  until: string;
  logos: number;
}

/** Imports an XMLTV guide, all or nothing. It touches only the channels and hours that it covers. */
export function importGuide(
  storage: Storage,
  source: Source,
  options: ImportOptions = {},
): Promise<GuideReport> {
  const [warned, warn] = collectWarnings();
  return recordImport(storage, 'guide', source, () =>
    withGuideFile(source, options, warn, async (guide) => {
      // COPY needs the transaction's own connection.
      const connection = await storage.pool.connect();
      const { counts, missingLogos } = await inNewEdition(queriesOn(connection), (tx) =>
        applyGuide(tx, connection, { storage, guide, warn, onProgress: options.onProgress }),
      ).finally(() => connection.release());
      const logos = options.logos === false ? 0 : await fetchLogos(storage, missingLogos, warn);
      return { ...counts, until: toIso(guide.latestMoment), logos, ...warned };
    }),
  );
}
