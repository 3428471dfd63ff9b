import { useIsFocused } from '@react-navigation/native';
import type { CSSProperties, ReactNode } from 'react';

const VISIBLE_STYLE: CSSProperties = { position: 'absolute', inset: 0, display: 'flex', flexDirection: 'column' };
// Unlike `display: none`, this keeps the layout, so lists need not measure and render again on return.
const HIDDEN_STYLE: CSSProperties = { ...VISIBLE_STYLE, visibility: 'hidden' };

/** A browser stacks the tabs, so an inactive one would show through and take keyboard focus. */
export function TabVisibility({ children }: { children: ReactNode }): ReactNode {
  return <div style={useIsFocused() ? VISIBLE_STYLE : HIDDEN_STYLE}>{children}</div>;
}
