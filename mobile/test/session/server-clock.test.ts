import { HOUR, SECOND } from '@afterglow/core/time';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createServerClock } from '../../src/api/serverClock';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test.each([
  ['a backend that is ahead', HOUR, 50, HOUR],
  ['a backend that is behind', -HOUR, 50, -HOUR],
  ['a quick answer that is 7 s behind', -7 * SECOND, 50, -7 * SECOND],
  ['an answer that spent 7 s on the way', -7 * SECOND, 8 * SECOND, 0],
])('the clock is right after %s', (_case, serverAheadMs, callTookMs, movesByMs) => {
  const clock = createServerClock();
  clock.set(Date.now() + serverAheadMs, callTookMs);
  expect(clock.now() - Date.now()).toBe(movesByMs);
});
