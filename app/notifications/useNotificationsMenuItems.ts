import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { joinPhrases } from '@/locales/joinPhrases';
import { useNotificationPermission } from '@/stores/push/permission';
import { useNotificationSettings } from '@/stores/push/settings';
import type { MenuItem } from '../more/menuItem';
import { useAvailableKinds } from './useAvailableKinds';

export function useNotificationsMenuItems(): MenuItem[] {
  const { t } = useTranslation();
  const kinds = useAvailableKinds();
  const settings = useNotificationSettings();
  const isGranted = useNotificationPermission() === 'granted';
  const summary = joinPhrases(
    t('notifications.menuSubtitle', {
      enabledCount: kinds.filter((kind) => settings[kind]).length,
      totalCount: kinds.length,
    }),
    settings.quietHours && t('notifications.menuQuietHours'),
  );
  return [
    {
      group: 'account',
      screen: 'NotificationSettings',
      icon: BellRing,
      title: t('notifications.title'),
      subtitle: isGranted ? summary : t('notifications.menuOff'),
    },
  ];
}
