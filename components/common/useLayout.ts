import { useWindowDimensions } from 'react-native';
import { LARGE_FONT_SCALE, REGULAR_PHONE_MIN_WIDTH, WIDE_LAYOUT_MIN_WIDTH } from '@/constants/layout';
import { useFontScale } from './fontScale/fontScale';

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}

export function useHasLargeText(): boolean {
  return useFontScale() >= LARGE_FONT_SCALE;
}

export function useIsSmallPhone(): boolean {
  return useWindowDimensions().width < REGULAR_PHONE_MIN_WIDTH;
}
