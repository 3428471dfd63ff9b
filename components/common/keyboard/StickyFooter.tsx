import type { ReactElement } from 'react';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/stores/theme';
import { KeyboardStickyView } from './keyboardViews';
import type { StickyFooterProps } from './types';

/** Moves up with the keyboard. It then lies over the content, so a background fades in behind it. */
export function StickyFooter({ bottomInset, children }: StickyFooterProps): ReactElement {
  const styles = useStyles();
  const { progress } = useReanimatedKeyboardAnimation();
  const opacityStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <Animated.View style={[styles.background, opacityStyle]} />
      {children}
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((theme) => ({
  // Extends across the horizontal padding of the screen.
  background: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -SPACING.md,
    right: -SPACING.md,
    backgroundColor: theme.surfaceRaised,
  },
}));
