import pLimit from 'p-limit';
import { startLoop } from '../../platform/loop';
import type { Storage } from '../../platform/storage';
import type { StoredRun } from '../tables';
import { saveRuns } from './archive';
import type { Lease } from './leases';

const FLUSH_PAUSE_MS = 100;

export interface IndexWriter {
  note(run: StoredRun, lease: Lease): void;
  flush(): Promise<void>;
  stop(): Promise<void>;
}

/**
 * Saves what all of a node's channels have copied in one statement at a time. While the
 * database is away, copying goes on and the index catches up afterwards.
 */
export function startIndexWriter({ db, log }: Storage): IndexWriter {
  const unsaved = new Map<string, StoredRun & Lease>();
  const inTurn = pLimit(1);

  const flush = () =>
    inTurn(async () => {
      const runs = [...unsaved.values()];
      if (runs.length > 0) await saveRuns(db, runs);
      for (const run of runs) if (unsaved.get(run.id) === run) unsaved.delete(run.id);
    });
  const flushes = startLoop(log, 'segment index', FLUSH_PAUSE_MS, flush);

  return {
    note(run, lease) {
      unsaved.set(run.id, { ...run, ...lease, durationsMs: [...run.durationsMs] });
    },
    flush,
    stop: flushes.stop,
  };
}
