import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState } from '@/components/ui/EmptyState';
import { hasErrorCode } from '@/services/api/errors';
import { getErrorMessage } from '../../shell/errorMessages';

// A retry with the same source would fail again.
const SOURCE_ERROR_CODES = ['invalid_ics', 'ics_url_invalid', 'ics_too_large', 'ics_too_many_events'];

interface PreviewFailureProps {
  error: unknown;
  onRetry: () => void;
  onChooseAnother: () => void;
}

export function PreviewFailure({ error, onRetry, onChooseAnother }: PreviewFailureProps): ReactElement {
  const { t } = useTranslation();
  const errorMessage = getErrorMessage(error);
  if (!SOURCE_ERROR_CODES.some((code) => hasErrorCode(error, code))) {
    return <ErrorState message={errorMessage} onRetry={onRetry} />;
  }
  const texts = hasErrorCode(error, 'invalid_ics')
    ? { title: errorMessage, message: t('calendarExchange.import.invalidMessage') }
    : { title: t('common.errorTitle'), message: errorMessage };
  const action = { label: t('calendarExchange.import.chooseAnother'), onPress: onChooseAnother };
  return <EmptyState {...texts} icon={FileX} showsSubjects={false} action={action} />;
}
