import { useDeferredValue, type ReactNode } from 'react';

/** Renders changes to its children in the background, so that a new picture never waits for them. */
export function AfterPicture({ children }: { children: ReactNode }) {
  return useDeferredValue(children);
}
