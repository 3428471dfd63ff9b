import { useDeferredValue, type ReactElement, type ReactNode } from 'react';

const FIRST_FRAME_ROW_COUNT = 6;

/** Mounts `children` in the background after the first frame. For the end of a screen, below a phone's viewport. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}

/** Defers all but the first rows of a bounded list. Use SectionedList for an unbounded one. */
export function DeferredRows({ children }: { children: ReactElement[] }): ReactNode {
  return useDeferredValue(true, false) ? children : children.slice(0, FIRST_FRAME_ROW_COUNT);
}
