import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { useHasLargeText } from '@/components/common/useLayout';
import { Section } from '@/components/ui/Section';
import { useDateFormat } from '@/locales/useDateFormat';
import { unwrapData } from '@/services/api/apiClient';
import type { Schemas } from '@/services/api/types';
import { requestConfirmation } from '@/stores/dialog';
import { useCurrentUser } from '@/stores/records';
import { useSession } from '@/stores/session';
import { RequestStatusRow } from '../../shell/RequestStatusRow';
import { useAsyncAction } from '../../shell/useAsyncAction';
import { useRequest } from '../../shell/useRequest';

function DeviceRow({ session, onEnded }: { session: Schemas['DeviceSession']; onEnded: () => void }): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const formatDate = useDateFormat();
  const hasLargeText = useHasLargeText();
  const name = session.deviceName ?? t('settings.unknownDevice');
  const endAction = useAsyncAction(async () => {
    if (
      await requestConfirmation({
        title: t('settings.endSessionTitle', { name }),
        message: t('settings.endSessionMessage'),
        confirmLabel: t('settings.endSession'),
      })
    ) {
      await api.DELETE('/me/sessions/{id}', { params: { path: { id: session.id } } });
      onEnded();
    }
  });
  return (
    <Row
      icon={MonitorSmartphone}
      title={name}
      subtitle={
        session.current
          ? t('settings.thisDevice')
          : t('settings.lastUsed', { date: formatDate(session.lastUsedAt, 'dayAndMonth') })
      }
      trailingControl={
        !session.current && (
          <Button
            variant="outline"
            label={t('auth.signOut')}
            icon={hasLargeText ? LogOut : undefined}
            hidesLabel={hasLargeText}
            onPress={endAction.run}
            isLoading={endAction.isPending}
            isCompact
          />
        )
      }
    />
  );
}

export function DevicesSection(): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  // A password change ends other sessions and raises the profile's revision, which reloads the list.
  const profileRevision = String(useCurrentUser()?.revision);
  const request = useRequest(profileRevision, () => unwrapData(api.GET('/me/sessions')));
  return (
    <Section title={t('settings.devices')}>
      <RequestStatusRow request={request} />
      {request.data?.sessions.map((session) => (
        <DeviceRow key={session.id} session={session} onEnded={request.retry} />
      ))}
    </Section>
  );
}
