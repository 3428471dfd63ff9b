import type { ReactNode } from 'react';
import type { StickyFooterProps } from './types';

/** A browser resizes or pans the page for its on-screen keyboard, which moves the footer with it. */
export function StickyFooter({ children }: StickyFooterProps): ReactNode {
  return children;
}
