import type { ReactNode } from 'react';

export interface StickyFooterProps {
  /** The distance from the footer to the bottom of the window, which the keyboard covers. */
  bottomInset: number;
  children: ReactNode;
}
