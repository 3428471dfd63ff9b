import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '../more/menuItem';

export function useTrashMenuItems(): MenuItem[] {
  const { t } = useTranslation();
  return [
    {
      group: 'class',
      screen: 'RecentlyDeleted',
      icon: Trash2,
      title: t('sync.recentlyDeleted'),
      subtitle: t('sync.recentlyDeletedCaption'),
    },
  ];
}
