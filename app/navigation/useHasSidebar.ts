import { useIsWideLayout } from '@/components/common/useLayout';
import { useHasActiveClass } from './conditions';

export function useHasSidebar(): boolean {
  const isWide = useIsWideLayout();
  return useHasActiveClass() && isWide;
}
