import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Tuner } from './tuner';
import type { Viewing } from './viewing';

export const TunerContext = createContext<Tuner | null>(null);

export function useTuner(): Tuner {
  const tuner = use(TunerContext);
  if (!tuner) throw new Error('useTuner was called outside Live TV');
  return tuner;
}

/** The channel being watched, for a part whose parent need not render when it changes. */
export function useViewing(): Viewing {
  const viewing = useStore(useTuner().store, (state) => state.current?.viewing);
  if (!viewing) throw new Error('useViewing was called before a channel was chosen');
  return viewing;
}
