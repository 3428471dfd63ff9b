import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type CSSProperties, type FocusEvent, type ReactNode } from 'react';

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
  const isFocused = useIsFocused();
  const lastFocusedRef = useRef<HTMLElement>(null);

  // Closing the screen above drops the keyboard focus, and the Tab key would start again at the top.
  useEffect(() => {
    if (isFocused && document.activeElement === document.body) {
      lastFocusedRef.current?.focus({ preventScroll: true });
    }
  }, [isFocused]);

  function handleFocus({ target }: FocusEvent<HTMLElement>): void {
    // Focusing a text field again would open the on-screen keyboard.
    lastFocusedRef.current = target.matches('input, textarea') ? null : target;
  }

  return (
    <div style={isFocused ? VISIBLE_STYLE : HIDDEN_STYLE} onFocus={handleFocus}>
      {children}
    </div>
  );
}
