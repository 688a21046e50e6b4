import { memo, useDeferredValue, type ComponentType, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useTuner } from './tuning/TunerContext';
import type { Viewing } from './tuning/viewing';

/** Renders changes to its children in the background, so that a new picture never waits for them. */
export function AfterPicture({ children }: { children: ReactNode }) {
  return useDeferredValue(children);
}

interface Props {
  part: ComponentType<{ viewing: Viewing }>;
}

/** Gives a part the channel being watched, without holding up that channel's picture. */
export const AboutChannel = memo(function AboutChannel({ part: Part }: Props) {
  const viewing = useStore(useTuner().store, (state) => state.described);
  return <AfterPicture>{viewing && <Part viewing={viewing} />}</AfterPicture>;
});
