import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { useActiveClass } from '@/stores/classes';
import type { MenuItem } from '../more/menuItem';

export function useClassMenuItems(): MenuItem[] {
  const { t } = useTranslation();
  if (useActiveClass().role === 'parent') {
    return [];
  }
  return [
    {
      group: 'class',
      screen: 'ShareInvite',
      icon: UserPlus,
      title: t('classes.inviteTitle.member'),
      subtitle: t('classes.inviteSubtitle'),
    },
  ];
}
