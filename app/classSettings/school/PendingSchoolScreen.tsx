import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackBar } from '@/components/ui/ActionBar';
import { ErrorState, LoadingState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useIsOnline } from '@/stores/records';
import { useSession } from '@/stores/session';

/** Replaces a screen that needs the school until the school's first pull has finished. */
export function PendingSchoolScreen({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const { sync } = useSession();
  const isOnline = useIsOnline();
  return (
    <Screen title={title} footer={<BackBar />} isNarrow>
      {isOnline ? (
        <LoadingState />
      ) : (
        <ErrorState message={t('common.errors.network')} onRetry={() => void sync.synchronizeScopes()} />
      )}
    </Screen>
  );
}
