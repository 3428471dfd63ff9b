import { useIsFocused } from '@react-navigation/native';
import type { CSSProperties, ReactNode } from 'react';

const VISIBLE_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  contain: 'strict',
  // The navigator toggles this inherited property on an ancestor, which would restyle every descendant.
  pointerEvents: 'auto',
};

// `display: none` would drop layout and scroll offsets, and `content-visibility` makes a list's measurements slow.
const HIDDEN_STYLE: CSSProperties = { ...VISIBLE_STYLE, visibility: 'hidden' };

/** A browser stacks the mounted screens, so an unfocused one would show through and take keyboard focus. */
export function ScreenVisibility({ children }: { children: ReactNode }): ReactNode {
  return <div style={useIsFocused() ? VISIBLE_STYLE : HIDDEN_STYLE}>{children}</div>;
}
