import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { useCurrentUser } from '@/stores/records';
import { SignOutButton } from '../auth/SignOutButton';
import { MenuSection } from '../more/MenuSection';
import { useNextcloudMenuItems } from '../nextcloud/useNextcloudMenuItems';
import { useNotificationsMenuItems } from '../notifications/useNotificationsMenuItems';
import { useTrashMenuItems } from '../trash/useTrashMenuItems';
import { usePersonalMenuItems } from './usePersonalMenuItems';
import { useSettingsMenuItems } from './useSettingsMenuItems';

/** Gives a user without a class, and so without the More tab, control over their account and data. */
export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const personalItems = usePersonalMenuItems();
  const accountItems = [
    ...useNotificationsMenuItems(),
    ...useNextcloudMenuItems(),
    ...useTrashMenuItems(),
    ...useSettingsMenuItems(),
  ];
  return (
    <DetailScreen title={t('shell.settings')} caption={user?.displayName}>
      <MenuSection group="mine" items={personalItems} />
      <MenuSection group="account" items={accountItems} />
      <SignOutButton />
    </DetailScreen>
  );
}
