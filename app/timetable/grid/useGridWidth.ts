import { useWindowDimensions } from 'react-native';
import { useIsWideLayout } from '@/components/common/useLayout';
import { SIDEBAR_WIDTH, SPACING } from '@/constants/layout';

/** The width of a grid that fills a Screen. It is calculated, because measuring would render every cell twice. */
export function useGridWidth(): number {
  const { width } = useWindowDimensions();
  return useIsWideLayout() ? width - SIDEBAR_WIDTH - 2 * SPACING.xl : width - 2 * SPACING.md;
}
