import Cloud from 'lucide-react-native/icons/cloud';
import { useTranslation } from 'react-i18next';
import { useNextcloudLink } from '@/stores/nextcloud';
import type { MenuItem } from '../more/menuItem';
import { useIsStudent } from '../navigation/conditions';

export function useNextcloudMenuItems(): MenuItem[] {
  const { t } = useTranslation();
  const link = useNextcloudLink();
  const isStudent = useIsStudent();

  function getSubtitle(): string {
    if (!link) {
      return t('nextcloud.caption');
    }
    return link.needsRelink
      ? t('nextcloud.needsRelink')
      : t('nextcloud.connectedTo', { host: new URL(link.serverUrl).host });
  }

  // Parents attach no files, but one who linked an account as a member must be able to unlink it.
  if (!isStudent && !link) {
    return [];
  }
  return [{ group: 'account', screen: 'Nextcloud', icon: Cloud, title: t('nextcloud.title'), subtitle: getSubtitle() }];
}
