import type { ReactNode } from 'react';

/** Phones detach inactive tabs on their own. The browser's implementation is in `TabVisibility.web.tsx`. */
export function TabVisibility({ children }: { children: ReactNode }): ReactNode {
  return children;
}
