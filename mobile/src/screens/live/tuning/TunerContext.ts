import { createContext, use } from 'react';
import type { Tuner } from './tuner';

export const TunerContext = createContext<Tuner | null>(null);

export function useTuner(): Tuner {
  const tuner = use(TunerContext);
  if (!tuner) throw new Error('useTuner was called outside Live TV');
  return tuner;
}
