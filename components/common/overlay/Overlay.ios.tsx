import { useLayoutEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { OverlayProps } from './types';

/**
 * iOS presents one modal view controller at a time, which would block a dialog opened from a sheet.
 * The overlay covers system pickers, so close a sheet before opening one.
 */
export function Overlay({ children }: OverlayProps): ReactElement {
  // The overlay takes no focus, so the keyboard would stay up for a field behind it.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return <FullWindowOverlay>{children}</FullWindowOverlay>;
}
