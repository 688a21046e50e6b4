import { useMemo } from 'react';
import { TICK_MS, TICK_WIDTH, type Span } from './timeAxis';
import { useScrollStep } from './useScrollStep';
import { LEAD, type TimeScroll } from './useTimeScroll';

/** The last tick at or before `x` points into the view. */
const useTickAt = ({ axis, offset }: TimeScroll, x: number) =>
  axis.from + useScrollStep(offset, TICK_WIDTH, x) * TICK_MS;

/** Tells which day is shown. Just after midnight that is today, though the view starts yesterday. */
export const useShownTick = (scroll: TimeScroll) => useTickAt(scroll, LEAD);

/** What is in view, and at least one tick more on either side. */
export function useDrawnSpan(scroll: TimeScroll): Span {
  const tick = useTickAt(scroll, 0);
  const { viewMs } = scroll;
  return useMemo(() => ({ from: tick - TICK_MS, to: tick + viewMs + 2 * TICK_MS }), [tick, viewMs]);
}
