import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

/** On a screen narrower than this, measured in the viewer's text size, words need the whole line. */
const NARROWEST_WITH_ORNAMENT = 220;

/** A picture beside words that say the same. It makes way when large text would break mid-word. */
export function Ornament({ children }: { children: ReactNode }) {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= NARROWEST_WITH_ORNAMENT && children;
}
