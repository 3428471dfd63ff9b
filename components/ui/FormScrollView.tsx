import type { ReactElement, ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { CONTROL_HEIGHT, SPACING } from '@/constants/layout';
import { scrollStyles } from './ScrollContent';

// The action bar sits between the keyboard and the scroll view.
const KEYBOARD_CLEARANCE = CONTROL_HEIGHT + 2 * SPACING.xl;

/** Scrolls the caret of the focused field into view as the keyboard opens and as the user types. */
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
