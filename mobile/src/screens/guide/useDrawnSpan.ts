import { useMemo } from 'react';
import { TICK_MS, TICK_WIDTH, type Span } from './timeAxis';
import { useScrollStep } from './useScrollStep';
import type { TimeScroll } from './useTimeScroll';

/** The last tick at or before the left edge of the view. */
export const useLeftTick = ({ axis, offset }: TimeScroll) =>
  axis.from + useScrollStep(offset, TICK_WIDTH) * TICK_MS;

/** What is in view, and at least one tick more on either side. */
export function useDrawnSpan(scroll: TimeScroll): Span {
  const tick = useLeftTick(scroll);
  const { viewMs } = scroll;
  return useMemo(() => ({ from: tick - TICK_MS, to: tick + viewMs + 2 * TICK_MS }), [tick, viewMs]);
}
