import { createBatcher } from '../../platform/batching';
import type { Database } from '../../platform/database';
import type { StoredRun } from '../tables';
import { storedRuns, type WantedRuns } from './archive';

/** On a busy node, reads gather for this long between statements. On a quiet one, none waits. */
const GATHER_MS = 15;

export type IndexReader = (wanted: WantedRuns) => Promise<StoredRun[]>;

/** Reads the index for all of a node's watched tracks in one statement at a time. */
export function createIndexReader(db: Database): IndexReader {
  const reads = createBatcher((wanted: WantedRuns[]) => storedRuns(db, wanted), GATHER_MS);
  return async (runs) => (await reads.ask(runs)) ?? [];
}
