import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DURATION_MS } from '@/constants/layout';

const ACTIVATION_OFFSET = 16;
const STEP_OFFSET = 60;
const DRAG_RATIO = 0.3;

interface WeekSwipeProps {
  onStep: (weekOffset: number) => void;
  children: ReactNode;
}

/** A swipe to the left shows the next week, and one to the right the previous week. */
export function WeekSwipe({ onStep, children }: WeekSwipeProps): ReactElement {
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const gesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_OFFSET, ACTIVATION_OFFSET],
    failOffsetY: [-ACTIVATION_OFFSET, ACTIVATION_OFFSET],
    onUpdate: ({ translationX }) => {
      offset.set(translationX * DRAG_RATIO);
    },
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled && Math.abs(translationX) >= STEP_OFFSET) {
        scheduleOnRN(onStep, translationX < 0 ? 1 : -1);
      }
      offset.set(withTiming(0, { duration: DURATION_MS.fast }));
    },
  });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View collapsable={false} style={[styles.content, dragStyle]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
