import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DURATION_MS } from '@/constants/layout';
import { suppressClick } from '../common/clickSuppression/suppressClick';

const ACTIVATION_OFFSET = 16;
const PAGE_OFFSET = 56;
const DRAG_RESISTANCE = 0.3;

interface SwipeToPageProps {
  /** Receives 1 after a swipe to the left, and -1 after one to the right. */
  onPage: (pageOffset: number) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function SwipeToPage({ onPage, style, children }: SwipeToPageProps): ReactElement {
  const offset = useSharedValue(0);
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const gesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_OFFSET, ACTIVATION_OFFSET],
    failOffsetY: [-ACTIVATION_OFFSET, ACTIVATION_OFFSET],
    onUpdate: ({ translationX }) => {
      offset.set(translationX * DRAG_RESISTANCE);
    },
    onDeactivate: ({ translationX, canceled }) => {
      scheduleOnRN(suppressClick);
      if (!canceled && Math.abs(translationX) >= PAGE_OFFSET) {
        scheduleOnRN(onPage, -Math.sign(translationX));
        // The new page settles in from the opposite side.
        offset.set(-offset.get());
      }
      offset.set(withTiming(0, { duration: DURATION_MS.regular }));
    },
  });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View collapsable={false} style={[style, contentStyle]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
