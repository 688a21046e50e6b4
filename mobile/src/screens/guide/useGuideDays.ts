import { startOfDay } from 'date-fns/startOfDay';
import { useMemo } from 'react';
import { guideDays } from './timeAxis';

export function useGuideDays(now: number) {
  const today = startOfDay(now).getTime();
  return useMemo(() => guideDays(today), [today]);
}
