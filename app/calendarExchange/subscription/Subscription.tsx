import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/EmptyState';
import { unwrapData } from '@/services/api/apiClient';
import { useActiveClass } from '@/stores/classes';
import { requestConfirmation } from '@/stores/dialog';
import { useSession } from '@/stores/session';
import { getErrorMessage } from '../../shell/errorMessages';
import { useAsyncAction } from '../../shell/useAsyncAction';
import { useRequest } from '../../shell/useRequest';
import { CaldavLogin } from './CaldavLogin';
import { SetupSteps } from './SetupSteps';
import { SubscriptionCard } from './SubscriptionCard';

const SUBSCRIPTION_PATH = '/classes/{classId}/calendar-subscription';

/** The user's secret calendar URL. It is fetched each time, and never stored on the device. */
export function Subscription(): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const { classId } = useActiveClass();
  const options = { params: { path: { classId } } };
  const { data, error, isLoading, retry } = useRequest(classId, () => unwrapData(api.GET(SUBSCRIPTION_PATH, options)));

  const createAction = useAsyncAction(() => api.PUT(SUBSCRIPTION_PATH, options).then(retry));
  const revokeAction = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('calendarExchange.subscription.revokeTitle'),
      message: t('calendarExchange.subscription.revokeMessage'),
      confirmLabel: t('calendarExchange.subscription.revokeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await api.DELETE(SUBSCRIPTION_PATH, options);
      retry();
    }
  });

  if (!data) {
    return isLoading ? <LoadingState /> : <ErrorState message={getErrorMessage(error)} onRetry={retry} />;
  }
  if (!data.subscription) {
    return (
      <EmptyState
        icon={CalendarSync}
        title={t('calendarExchange.subscription.emptyTitle')}
        message={t('calendarExchange.subscription.emptyMessage')}
      >
        <Button
          label={t('calendarExchange.subscription.create')}
          onPress={createAction.run}
          isLoading={createAction.isPending}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <SubscriptionCard icsUrl={data.subscription.icsUrl} />
      <SetupSteps />
      <CaldavLogin login={data.subscription.caldav} />
      <Button
        variant="danger"
        label={t('calendarExchange.subscription.revoke')}
        onPress={revokeAction.run}
        isLoading={revokeAction.isPending}
      />
    </>
  );
}
