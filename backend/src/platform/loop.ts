import { SECOND } from '@afterglow/core/time';
import type { Logger } from './logger';

const RETRY_MS = 2 * SECOND;

export interface Loop {
  /** Runs the work now, or once more after the round in progress. */
  wake(): void;
  /** Waits for the round in progress. */
  stop(): Promise<void>;
}

/** Repeats work with a pause before each round. Rounds never overlap; a failed one is retried. */
export function startLoop(
  log: Logger,
  name: string,
  pauseMs: number,
  work: () => Promise<unknown>,
): Loop {
  let timer = setTimeout(wake, pauseMs);
  let round: Promise<void> | null = null;
  let wokenMeanwhile = false;
  let stopped = false;

  function finish(nextPauseMs: number) {
    round = null;
    if (!stopped) timer = setTimeout(wake, nextPauseMs);
  }

  function wake() {
    wokenMeanwhile = round !== null;
    if (round || stopped) return;
    clearTimeout(timer);
    round = work().then(
      () => finish(wokenMeanwhile ? 0 : pauseMs),
      (err: unknown) => {
        log.warn({ err, loop: name }, 'background work failed and will be retried');
        finish(Math.min(pauseMs, RETRY_MS));
      },
    );
  }

  return {
    wake,
    async stop() {
      stopped = true;
      clearTimeout(timer);
      await round;
    },
  };
}
