import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { SwitchRow } from '@/components/common/SwitchRow';
import { ActionBar } from '@/components/ui/ActionBar';
import { BackButton } from '@/components/ui/BackButton';
import { Hint } from '@/components/ui/Hint';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { useOptionalClassId } from '@/stores/optionalClass';
import { requestPermission } from '@/stores/push/permission';
import {
  useNotificationSettings,
  useUpdateNotificationSettings,
  type NotificationSettings,
} from '@/stores/push/settings';
import { useServices } from '@/stores/services';
import { useSession } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { showErrorToast } from '../shell/errorMessages';
import { useAsyncAction } from '../shell/useAsyncAction';
import { PermissionHint } from './PermissionHint';
import { useAvailableKinds } from './useAvailableKinds';
import { usePermissionRequest } from './usePermissionRequest';

function TestButton({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation();
  const { pushGateway } = useServices();
  const { api } = useSession();
  const { run, isPending } = useAsyncAction(async () => {
    await requestPermission(pushGateway);
    await api.POST('/me/test-notifications', { body: { classId } });
    // Without the permission, the notification itself appears as a toast.
    if ((await pushGateway.getPermission()) === 'granted') {
      showToast({ message: t('notifications.testSent') });
    }
  });
  return (
    <Button
      variant="outline"
      icon={Send}
      label={t('notifications.sendTest')}
      onPress={run}
      isLoading={isPending}
      fills
    />
  );
}

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { pushGateway } = useServices();
  const classId = useOptionalClassId();
  const kinds = useAvailableKinds();
  const settings = useNotificationSettings();
  const updateSettings = useUpdateNotificationSettings();
  const promptForPermission = usePermissionRequest();

  function handleChange(name: keyof NotificationSettings, isOn: boolean): void {
    updateSettings({ [name]: isOn }).catch(showErrorToast);
    if (isOn && name !== 'quietHours') {
      promptForPermission();
    }
  }

  const footer = (
    <ActionBar>
      <BackButton />
      {classId !== null && <TestButton classId={classId} />}
    </ActionBar>
  );
  return (
    <Screen title={t('notifications.title')} caption={t('notifications.caption')} footer={footer} isNarrow>
      <ScrollContent>
        <PermissionHint />
        <Section title={t('notifications.kindsTitle')}>
          {kinds.map((kind) => (
            <SwitchRow
              key={kind}
              label={t(`notifications.kinds.${kind}`)}
              description={t(`notifications.kindDescriptions.${kind}`)}
              isOn={settings[kind]}
              onChange={(isOn) => handleChange(kind, isOn)}
            />
          ))}
        </Section>
        <Section title={t('notifications.nightTitle')}>
          <SwitchRow
            label={t('notifications.quietHours')}
            description={t('notifications.quietHoursDescription')}
            isOn={settings.quietHours}
            onChange={(isOn) => handleChange('quietHours', isOn)}
          />
        </Section>
        <Hint text={t(pushGateway.scheduler ? 'notifications.phoneDelivery' : 'notifications.browserDelivery')} />
      </ScrollContent>
    </Screen>
  );
}
