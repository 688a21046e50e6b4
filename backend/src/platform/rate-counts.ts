import { randomUUID } from 'node:crypto';
import { MINUTE, SECOND } from '@afterglow/core/time';
import { LRUCache } from 'lru-cache';
import { announce, type Announcements } from './announcements';
import { startLoop } from './loop';
import type { Storage } from './storage';

const RATES_COUNTED = 'rates';

/** A caller below this share of a limit is not announced, so ordinary traffic causes no query. */
const NOTABLE_SHARE = 0.01;

// Together they keep an announcement within its size.
const MAX_ANNOUNCED = 80;
const MAX_KEY_LENGTH = 60;

/** What one node has counted in the minute since it first saw the caller. */
interface Tally {
  hits: number;
  /** On this process's monotonic clock. */
  endsAt: number;
}

interface Report {
  from: string;
  counts: [key: string, hits: number, msLeft: number][];
}

interface RateLimit {
  count(address: string): void;
  /** On all nodes, as far as this one has heard. All of it has run out after `msLeft`. */
  usageOf(address: string): { hits: number; msLeft: number };
}

export interface RateCounts {
  perMinute(name: string, allowed: number): RateLimit;
  stop(): Promise<void>;
}

/**
 * Counts in memory, so that no caller waits for the database or can flood it. Once a second a
 * node announces its totals, which also makes up for a lost announcement and informs a new node.
 */
export function startRateCounts({ db, log }: Storage, announcements: Announcements): RateCounts {
  const ownId = randomUUID();
  const notable = new Set<string>();
  const talliesByNode = new LRUCache<string, Map<string, Tally>>({
    max: 50_000,
    memoMethod: () => new Map(),
    dispose: (_tallies, key) => notable.delete(key),
  });

  const reports = startLoop(log, 'rate counts', SECOND, async () => {
    const now = performance.now();
    const counts: Report['counts'] = [];
    for (const key of notable) {
      if (counts.length === MAX_ANNOUNCED) break;
      notable.delete(key);
      const own = talliesByNode.peek(key)?.get(ownId);
      if (own && own.endsAt > now) counts.push([key, own.hits, Math.floor(own.endsAt - now)]);
    }
    // To the back of the queue, so that every caller gets a turn.
    for (const [key] of counts) notable.add(key);
    if (counts.length === 0) return;
    await announce(db, RATES_COUNTED, JSON.stringify({ from: ownId, counts } satisfies Report));
  });

  announcements.on(RATES_COUNTED, (detail) => {
    if (detail === null) return;
    const { from, counts } = JSON.parse(detail) as Report;
    if (from === ownId) return;
    for (const [key, hits, msLeft] of counts) {
      talliesByNode.memo(key).set(from, { hits, endsAt: performance.now() + msLeft });
    }
  });

  function perMinute(name: string, allowed: number): RateLimit {
    const keyOf = (address: string) => `${name} ${address}`.slice(0, MAX_KEY_LENGTH);
    return {
      count(address) {
        const [key, now] = [keyOf(address), performance.now()];
        const tallies = talliesByNode.memo(key);
        let own = tallies.get(ownId);
        if (!own || own.endsAt <= now)
          tallies.set(ownId, (own = { hits: 0, endsAt: now + MINUTE }));
        if (++own.hits >= allowed * NOTABLE_SHARE) notable.add(key);
      },
      usageOf(address) {
        const now = performance.now();
        const usage = { hits: 0, msLeft: 0 };
        for (const { hits, endsAt } of talliesByNode.get(keyOf(address))?.values() ?? []) {
          if (endsAt <= now) continue;
          usage.hits += hits;
          usage.msLeft = Math.max(usage.msLeft, endsAt - now);
        }
        return usage;
      },
    };
  }

  return { perMinute, stop: reports.stop };
}
