import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '../more/menuItem';
import { useMemberSummary } from './members/useMemberSummary';

export function useClassSettingsMenuItems(): MenuItem[] {
  const { t } = useTranslation();
  const subtitle = useMemberSummary();
  return [
    {
      group: 'class',
      screen: 'ClassSettings',
      icon: Users,
      title: t('classSettings.menuTitle'),
      subtitle,
      sidebarLabel: t('classes.name'),
    },
  ];
}
