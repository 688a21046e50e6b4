import type { ReactNode } from 'react';
import { useWordsNeedWholeLine } from '../hooks/useWordsNeedWholeLine';

/** A picture beside words that say the same. It makes way for large text. */
export function Ornament({ children }: { children: ReactNode }) {
  return !useWordsNeedWholeLine() && children;
}
