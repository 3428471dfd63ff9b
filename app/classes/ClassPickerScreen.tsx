import { useNavigation } from '@react-navigation/native';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/Button';
import { VStack } from '@/components/common/Stack';
import { ActionBar } from '@/components/ui/ActionBar';
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useMemberships } from '@/stores/classes';
import { useCurrentUser, useIsOnline, useSyncState } from '@/stores/records';
import { useSession } from '@/stores/session';
import { PersonalRecordsSection } from '../settings/PersonalRecordsSection';
import { AddClassButtons } from './AddClassButtons';
import { ClassList } from './ClassList';
import { useOpenClass } from './useOpenClass';

function ClassPickerContent({ hasClasses }: { hasClasses: boolean }): ReactElement {
  const { t } = useTranslation();
  const { sync, userId } = useSession();
  const isOnline = useIsOnline();
  const isLoaded = useSyncState((state) => state.scopes[userId]?.isComplete);
  const openClass = useOpenClass();

  if (hasClasses) {
    return <ClassList onSelect={openClass} />;
  }
  if (isLoaded) {
    return <EmptyState title={t('classes.emptyTitle')} message={t('classes.emptyMessage')} />;
  }
  return isOnline ? (
    <LoadingState />
  ) : (
    <ErrorState message={t('common.errors.network')} onRetry={() => void sync.synchronizeScopes()} />
  );
}

export function ClassPickerScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync } = useSession();
  const user = useCurrentUser();
  const hasClasses = useMemberships().length > 0;

  const footer = (
    <ActionBar>
      <VStack gap="sm" fills>
        <AddClassButtons isMainAction={!hasClasses} />
      </VStack>
    </ActionBar>
  );
  return (
    <Screen
      title={t('classes.pickerTitle')}
      caption={user ? t('classes.greeting', { name: user.displayName }) : t('common.appName')}
      headerAccessory={
        <IconButton
          variant="outline"
          icon={SlidersHorizontal}
          label={t('shell.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      footer={footer}
      isNarrow
    >
      <ScrollContent onRefresh={sync.synchronizeScopes}>
        {!hasClasses && <PersonalRecordsSection />}
        <ClassPickerContent hasClasses={hasClasses} />
      </ScrollContent>
    </Screen>
  );
}
