import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/common/Row';
import { useNotificationSettings } from '@/stores/push/settings';
import { PermissionHint } from '../notifications/PermissionHint';

/** Warns when reminders would not be notified, because of the user's own setting or the system's permission. */
export function DeliveryHint(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useNotificationSettings().reminder) {
    return <PermissionHint />;
  }
  return (
    <Row
      icon={BellOff}
      title={t('reminders.switchedOffTitle')}
      subtitle={t('reminders.switchedOffMessage')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
}
