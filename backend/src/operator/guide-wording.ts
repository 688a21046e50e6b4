import type { ImportRow } from '../imports/tables';
import { table } from './command';

/** `recent` is newest first, and always includes the last good import. */
export function wordGuideImports(recent: Pick<ImportRow, 'finishedAt' | 'source' | 'failure'>[]) {
  if (recent.length === 0) return ['No guide has been imported. Add one with: guide follow FILE'];
  const lastGood = recent.find(({ failure }) => failure === null);
  return [
    `Last good import of the guide: ${lastGood?.finishedAt.toISOString() ?? 'none'}.`,
    table(
      ['Finished', 'Source', 'Outcome'],
      recent.map(({ finishedAt, source, failure }) => [
        finishedAt.toISOString(),
        source,
        failure ?? 'Imported',
      ]),
    ),
  ];
}
