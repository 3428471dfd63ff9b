import type { ReactNode } from 'react';

export interface OverlayProps {
  label: string;
  /** Called for Android's back button and the Escape key. */
  onClose: () => void;
  children: ReactNode;
}
