import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in the background after the first frame. For the end of a screen, below a phone's viewport. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
