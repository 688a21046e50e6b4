import { GUIDE_REACH_DAYS } from '@afterglow/core/guide/contract';
import { MINUTE } from '@afterglow/core/time';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

/** Epoch milliseconds; includes `from` but not `to`. */
export interface Span {
  from: number;
  to: number;
}

export const TICK_MS = 30 * MINUTE;
export const TICK_WIDTH = 120;
export const POINTS_PER_MS = TICK_WIDTH / TICK_MS;
export const LOGO_COLUMN_WIDTH = 72;

/** The local days that the guide covers. A clock change makes one 23 or 25 hours long. */
export function guideDays(now: number): Span[] {
  const midnight = (daysAhead: number) => startOfDay(addDays(now, daysAhead)).getTime();
  return Array.from({ length: 2 * GUIDE_REACH_DAYS + 1 }, (_, index) => ({
    from: midnight(index - GUIDE_REACH_DAYS),
    to: midnight(index - GUIDE_REACH_DAYS + 1),
  }));
}

export const spanOfAll = (spans: Span[]): Span => ({
  from: Math.min(...spans.map(({ from }) => from)),
  to: Math.max(...spans.map(({ to }) => to)),
});

export const contains = ({ from, to }: Span, moment: number) => moment >= from && moment < to;

/** Counted from the axis's midnight, since some zones are not a whole half hour from UTC. */
export function ticksIn(span: Span, axis: Span): number[] {
  const first = Math.max(0, Math.floor((span.from - axis.from) / TICK_MS));
  const end = Math.ceil((Math.min(span.to, axis.to) - axis.from) / TICK_MS);
  return Array.from({ length: end - first }, (_, index) => axis.from + (first + index) * TICK_MS);
}
