import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import type { OverlayProps } from './types';

export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
