import { useState } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import { usePanGesture, usePinchGesture, useSimultaneousGestures, useTapGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DURATION_MS } from '@/constants/layout';

const MAX_SCALE = 6;
const TOGGLED_SCALE = 2.5;

interface Zoom {
  gesture: ReturnType<typeof useSimultaneousGestures>;
  contentStyle: AnimatedStyle<ViewStyle>;
  onFrameLayout: (event: LayoutChangeEvent) => void;
  isZoomed: boolean;
  toggleZoom: () => void;
}

/** Limits an offset, in unscaled points, so that the scaled image leaves no gap at an edge of the frame. */
function clampOffset(offset: number, imageEdge: number, frameEdge: number, scale: number): number {
  'worklet';
  const maxOffset = Math.max(0, (Math.min(imageEdge, frameEdge) - frameEdge / scale) / 2);
  return clamp(offset, -maxOffset, maxOffset);
}

/** Pinch, pan and double tap for an image that is fitted into a frame. */
export function useZoom(aspectRatio: number): Zoom {
  const [isZoomed, setIsZoomed] = useState(false);
  const frame = useSharedValue({ width: 0, height: 0 });
  const offset = useSharedValue({ x: 0, y: 0 });
  const scale = useSharedValue(1);

  const visibleOffset = useDerivedValue(() => {
    const { width, height } = frame.get();
    return {
      x: clampOffset(offset.get().x, height * aspectRatio, width, scale.get()),
      y: clampOffset(offset.get().y, width / aspectRatio, height, scale.get()),
    };
  });

  function toggleZoom(x = 0, y = 0): void {
    if (!isZoomed) {
      offset.set({ x, y });
    }
    scale.set(withTiming(isZoomed ? 1 : TOGGLED_SCALE, { duration: DURATION_MS.regular }));
    setIsZoomed(!isZoomed);
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    },
    onDeactivate: () => {
      scheduleOnRN(setIsZoomed, scale.get() > 1);
    },
  });
  const pan = usePanGesture({
    // An image that fits leaves horizontal swipes to the back gesture.
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      const { x, y } = visibleOffset.get();
      offset.set({ x: x + changeX / scale.get(), y: y + changeY / scale.get() });
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: ({ x, y }) => {
      scheduleOnRN(toggleZoom, frame.get().width / 2 - x, frame.get().height / 2 - y);
    },
  });

  return {
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    contentStyle: useAnimatedStyle(() => {
      const { x, y } = visibleOffset.get();
      return { transform: [{ scale: scale.get() }, { translateX: x }, { translateY: y }] };
    }),
    onFrameLayout: ({ nativeEvent: { layout } }) => frame.set({ width: layout.width, height: layout.height }),
    isZoomed,
    toggleZoom: () => toggleZoom(),
  };
}
