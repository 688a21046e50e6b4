import { setTimeout as sleep } from 'node:timers/promises';
import type { Database } from '../../platform/database';
import type { StoredRun } from '../tables';
import { storedRuns, type WantedRuns } from './archive';

/** On a busy node, reads gather for this long between statements. On a quiet one, none waits. */
const GATHER_MS = 15;

export type IndexReader = (wanted: WantedRuns) => Promise<StoredRun[]>;

/** Reads the index for all of a node's watched tracks in one statement at a time. */
export function createIndexReader(db: Database): IndexReader {
  let nextTurn: Promise<unknown> = Promise.resolve();
  let gathering: { wanted: WantedRuns[]; answers: Promise<StoredRun[][]> } | undefined;

  function gather() {
    const wanted: WantedRuns[] = [];
    const answers = nextTurn.then(() => {
      gathering = undefined;
      return storedRuns(db, wanted);
    });
    nextTurn = Promise.allSettled([answers]).then(() => sleep(GATHER_MS));
    return { wanted, answers };
  }

  return async (runs) => {
    const { wanted, answers } = (gathering ??= gather());
    const position = wanted.push(runs) - 1;
    return (await answers)[position] ?? [];
  };
}
