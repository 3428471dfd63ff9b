import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/common/Row';
import { useNotificationPermission } from '@/stores/push/permission';
import { useServices } from '@/stores/services';
import { useTheme } from '@/stores/theme';
import { showErrorToast } from '../shell/errorMessages';
import { usePermissionRequest } from './usePermissionRequest';

/** Says why this device shows no notifications and leads to the remedy. Renders nothing once they are allowed. */
export function PermissionHint(): ReactElement | null {
  const { t } = useTranslation();
  const { warning } = useTheme();
  const { openSystemSettings } = useServices().pushGateway;
  const permission = useNotificationPermission();
  const requestPermission = usePermissionRequest();

  if (permission === undefined || permission === 'granted') {
    return null;
  }
  if (permission === 'requestable') {
    return (
      <Row
        icon={BellRing}
        title={t('notifications.permission.requestableTitle')}
        subtitle={t('notifications.permission.requestable')}
        onPress={requestPermission}
      />
    );
  }
  const reason = permission === 'denied' && !openSystemSettings ? 'deniedInBrowser' : permission;
  return (
    <Row
      icon={BellOff}
      iconColor={warning}
      style={{ borderColor: warning }}
      title={t('notifications.permission.deniedTitle')}
      subtitle={t(`notifications.permission.${reason}`)}
      onPress={openSystemSettings && (() => void openSystemSettings().catch(showErrorToast))}
    />
  );
}
