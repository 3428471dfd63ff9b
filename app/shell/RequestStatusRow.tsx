import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Spinner } from '@/components/common/Spinner';
import { EmptyRow } from '@/components/ui/EmptyRow';
import { getErrorMessage } from './errorMessages';
import type { RequestState } from './useRequest';

/** The loading and error states of a section. Renders nothing once `request` has succeeded. */
export function RequestStatusRow({ request }: { request: RequestState<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  const { isLoading, error, retry } = request;
  if (isLoading) {
    return <Spinner />;
  }
  if (error === undefined) {
    return null;
  }
  return (
    <EmptyRow icon={CloudOff} message={getErrorMessage(error)} action={{ label: t('common.retry'), onPress: retry }} />
  );
}
