import type { ReactNode } from 'react';

/** Phones detach unfocused screens on their own. The browser's implementation is in `ScreenVisibility.web.tsx`. */
export function ScreenVisibility({ children }: { children: ReactNode }): ReactNode {
  return children;
}
