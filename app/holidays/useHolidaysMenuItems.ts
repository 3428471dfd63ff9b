import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '../more/menuItem';
import { useHolidaySummary } from './useHolidaySummary';

export function useHolidaysMenuItems(): MenuItem[] {
  const { t } = useTranslation();
  const title = t('holidays.title');
  const subtitle = useHolidaySummary() ?? t('holidays.menuSubtitle');
  return [{ group: 'mine', screen: 'Holidays', icon: TreePalm, title, subtitle, sidebarLabel: title }];
}
