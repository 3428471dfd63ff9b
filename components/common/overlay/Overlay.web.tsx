import { useEffect, useState, type ReactElement } from 'react';
import { Modal } from 'react-native';
import type { OverlayProps } from './types';

export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
  // Modal also restores the focus, but records it only after a field with `autoFocus` has taken it.
  const [openingElement] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      if (openingElement instanceof HTMLElement && document.activeElement === document.body) {
        openingElement.focus({ preventScroll: true });
      }
    },
    [openingElement],
  );
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
