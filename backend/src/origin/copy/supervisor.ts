import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from '../../platform/logger';
import { backoffMs } from '../feed/backoff';
import { FeedFault } from '../feed/client';

/** Answers with the pause that should follow. Work that runs for long calls `recovered` early. */
type Work = (recovered: () => void) => Promise<number>;

/** Keeps named tasks going: one that fails is tried again, ever more slowly, and logged once. */
export function createSupervisor(log: Logger) {
  const stopping = new AbortController();
  const { signal } = stopping;
  setMaxListeners(0, signal);
  const faults = new Map<string, string>();
  const running: Promise<void>[] = [];

  async function supervise(task: string, work: Work) {
    let failures = 0;
    function recovered() {
      if (faults.delete(task)) log.info({ task }, 'copying has recovered');
      failures = 0;
    }
    function failed(err: unknown) {
      const fault = err instanceof FeedFault ? err.message : 'The copy could not be stored';
      if (!signal.aborted && faults.get(task) !== fault) log.warn({ err, task }, 'copying failed');
      faults.set(task, fault);
      return backoffMs(++failures);
    }

    while (!signal.aborted) {
      const pauseMs = await work(recovered).then((ms) => (recovered(), ms), failed);
      await sleep(pauseMs, null, { signal }).catch(() => null);
    }
  }

  return {
    signal,
    /** What is wrong with each failing task, in words for the operator. */
    faults: faults as ReadonlyMap<string, string>,
    repeat: (task: string, work: Work) => void running.push(supervise(task, work)),
    async stop() {
      stopping.abort();
      await Promise.all(running);
    },
  };
}
