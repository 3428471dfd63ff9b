import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { suppressClick } from '@/components/common/clickSuppression/suppressClick';
import { Icon } from '@/components/common/Icon';
import { HStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { DURATION_MS, RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/stores/theme';

const ACTIVATION_OFFSET = 12;
const TOGGLE_OFFSET = 80;
const MAX_OFFSET = 140;

interface SwipeToToggleProps {
  isDone: boolean;
  onToggle: () => void;
  children: ReactNode;
}

/** Grows with the swipe instead of lying under the row, which is translucent. */
function SwipeAction({ isDone, offset }: { isDone: boolean; offset: SharedValue<number> }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const widthStyle = useAnimatedStyle(() => ({ width: offset.get() }));
  return (
    <Animated.View
      aria-hidden
      style={[styles.action, { backgroundColor: isDone ? theme.primary : theme.success }, widthStyle]}
    >
      <HStack style={styles.actionContent}>
        <Icon icon={isDone ? Undo2 : Check} tone="onPrimary" />
        <Text weight="medium" tone="onPrimary" numberOfLines={1}>
          {t(isDone ? 'tasks.markOpen' : 'tasks.markDone')}
        </Text>
      </HStack>
    </Animated.View>
  );
}

/** Toggles the done status when the row is released after a swipe to the right. */
export function SwipeToToggle({ isDone, onToggle, children }: SwipeToToggleProps): ReactElement {
  const [isSwiping, setIsSwiping] = useState(false);
  const offset = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const gesture = usePanGesture({
    activeOffsetX: ACTIVATION_OFFSET,
    failOffsetY: [-ACTIVATION_OFFSET, ACTIVATION_OFFSET],
    onActivate: () => {
      scheduleOnRN(setIsSwiping, true);
    },
    onUpdate: ({ translationX }) => {
      offset.set(clamp(translationX, 0, MAX_OFFSET));
    },
    onDeactivate: ({ translationX, canceled }) => {
      scheduleOnRN(suppressClick);
      if (!canceled && translationX >= TOGGLE_OFFSET) {
        scheduleOnRN(onToggle);
      }
      offset.set(
        withTiming(
          0,
          { duration: DURATION_MS.regular },
          (isFinished) => isFinished && scheduleOnRN(setIsSwiping, false),
        ),
      );
    },
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        {isSwiping && <SwipeAction isDone={isDone} offset={offset} />}
        <Animated.View style={rowStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: RADIUS.control, overflow: 'hidden' },
  action: { position: 'absolute', top: 0, bottom: 0, left: 0, justifyContent: 'center', overflow: 'hidden' },
  actionContent: { width: MAX_OFFSET, paddingLeft: SPACING.lg },
});
