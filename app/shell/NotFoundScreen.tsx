import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useResetToStart } from '@/components/ui/BackButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const resetToStart = useResetToStart();
  return (
    <Screen>
      <EmptyState
        icon={Compass}
        title={t('shell.notFoundTitle')}
        message={t('shell.notFoundMessage')}
        action={{ label: t('shell.toStart'), onPress: resetToStart }}
      />
    </Screen>
  );
}
