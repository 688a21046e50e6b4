import type { Clock } from '@afterglow/core/time';

/** The backend's time. Every time rule uses this, never the phone's own clock. */
export interface ServerClock extends Clock {
  /** Takes a time that the backend read at some point of a call that has just ended. */
  set(serverMs: number, callTookMs: number): void;
  /** Called when the clock is corrected by enough to see. Returns a function that unsubscribes. */
  onJump(listener: () => void): () => void;
}

// Following smaller differences would make the picture's time jitter.
const VISIBLE_JUMP_MS = 1000;

export function createServerClock(): ServerClock {
  const listeners = new Set<() => void>();
  let offsetMs = 0;
  const now = () => Date.now() + offsetMs;

  return {
    now,
    set(serverMs, callTookMs) {
      const aheadMs = now() - serverMs;
      if (aheadMs > -VISIBLE_JUMP_MS && aheadMs < callTookMs + VISIBLE_JUMP_MS) return;
      offsetMs = serverMs - Date.now();
      for (const listener of listeners) listener();
    },
    onJump(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
