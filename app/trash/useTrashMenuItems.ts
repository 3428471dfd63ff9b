import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '../more/menuItem';
import { useIsStudent } from '../navigation/conditions';

export function useTrashMenuItems(): MenuItem[] {
  const { t } = useTranslation();
  const item: MenuItem = {
    group: 'class',
    screen: 'RecentlyDeleted',
    icon: Trash2,
    title: t('sync.recentlyDeleted'),
    subtitle: t('sync.recentlyDeletedCaption'),
  };
  return useIsStudent() ? [item] : [];
}
