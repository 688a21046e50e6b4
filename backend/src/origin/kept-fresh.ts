import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@afterglow/core/time';
import type { Logger } from '../platform/logger';
import { backoffMs } from './feed/backoff';
import { sequenceAfter, type Run, type Timeline } from './timeline/runs';

/** How long callers wait for a reload before they make do with what was loaded before. */
const PATIENCE_MS = 3 * SECOND;

/** What nobody has asked for in this long is too old to make do with. */
const UNWATCHED_MS = 15 * SECOND;

/**
 * A value that is loaded when asked for, at most once in `maxAgeMs` however many ask. While its
 * source fails or hangs, the last good value is given and reloads back off.
 */
export function keptFresh<Value>(
  log: Logger,
  maxAgeMs: number,
  load: (previous?: Value) => Promise<Value>,
): () => Promise<Value> {
  let latest: Value | undefined;
  let answer: Promise<Value>;
  let dueAt = 0;
  let failures = 0;

  async function reload() {
    dueAt = Infinity;
    try {
      latest = await load(latest);
      failures = 0;
      dueAt = performance.now() + maxAgeMs;
    } catch (err) {
      if (++failures === 1) log.warn({ err }, 'could not bring a channel up to date');
      dueAt = performance.now() + backoffMs(failures);
      if (latest === undefined) throw err;
    }
    return latest;
  }

  return () => {
    const overdueMs = performance.now() - dueAt;
    if (overdueMs < 0) return answer;
    if (latest === undefined || overdueMs > UNWATCHED_MS) return (answer = reload());
    return (answer = Promise.race([sleep(PATIENCE_MS, latest, { ref: false }), reload()]));
  };
}

const TIMELINE_MAX_AGE_MS = 400;

export function keptFreshTimeline<T extends Timeline<Run>>(
  log: Logger,
  load: (previous?: T) => Promise<T>,
) {
  const current = keptFresh(log, TIMELINE_MAX_AGE_MS, load);
  return async (expecting = -1) => {
    const timeline = await current();
    const newest = timeline.runs.at(-1);
    if (!newest || expecting < sequenceAfter(newest)) return timeline;
    await sleep(TIMELINE_MAX_AGE_MS + 10);
    return current();
  };
}
