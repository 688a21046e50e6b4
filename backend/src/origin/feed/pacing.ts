import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@afterglow/core/time';
import pLimit from 'p-limit';

/** The most of a node's time that one feed's playlists may take. */
const SHARE = 1 / 5;

/** The share is reckoned over this long, so a feed that is merely being opened never waits. */
const SPAN_MS = 3 * SECOND;

export type Paced = <Result>(work: () => Result) => Promise<Result>;

/** Parsing holds up the whole node, so a feed with huge playlists waits for its next turn. */
export function createPacer(stopped: AbortSignal): Paced {
  const inTurn = pLimit(1);
  let restedAt = 0;

  return (work) =>
    inTurn(async () => {
      const waitMs = restedAt - SPAN_MS - performance.now();
      if (waitMs > 0) await sleep(waitMs, null, { signal: stopped });
      const began = performance.now();
      try {
        return work();
      } finally {
        restedAt = Math.max(restedAt, began) + (performance.now() - began) / SHARE;
      }
    });
}
