import type { RequestListener } from 'node:http';
import type { Clock } from '@afterglow/core/time';

/** Small beside the age that a node's view of a channel may have anyway. */
const KEPT_MS = 50;

/** A channel's viewers all ask for the same few files, so each answer is worked out once for many. */
export function createRecentAnswers(clock: Clock) {
  const answers = new Map<string, { answer: RequestListener; madeAt: number }>();
  return {
    get(key: string) {
      const recent = answers.get(key);
      // The timer can be late, and the clock can jump.
      return recent && Math.abs(clock.now() - recent.madeAt) < KEPT_MS ? recent.answer : undefined;
    },
    keep(key: string, answer: RequestListener) {
      if (answers.size === 0) setTimeout(() => answers.clear(), KEPT_MS);
      answers.set(key, { answer, madeAt: clock.now() });
      return answer;
    },
  };
}
