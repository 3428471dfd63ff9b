import type { ReactElement } from 'react';
import { FullWindowOverlay } from 'react-native-screens';
import type { OverlayProps } from './types';

/** iOS presents one modal view controller at a time, which would block a dialog or system picker opened from a sheet. */
export function Overlay({ children }: OverlayProps): ReactElement {
  return <FullWindowOverlay>{children}</FullWindowOverlay>;
}
