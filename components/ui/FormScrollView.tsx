import type { ReactElement, ReactNode } from 'react';
import { CONTROL_HEIGHT, SPACING } from '@/constants/layout';
import { KeyboardAwareScrollView } from '../common/keyboard/keyboardViews';
import { scrollStyles } from './ScrollContent';

// The action bar sits on top of the keyboard.
const KEYBOARD_CLEARANCE = CONTROL_HEIGHT + 2 * SPACING.xl;

/**
 * Scrolls the caret of the focused field into view as the keyboard opens and as the user types.
 * It adds an inset of the keyboard's height, so its container must not shrink for the keyboard as well.
 */
export function FormScrollView({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={scrollStyles.content}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
