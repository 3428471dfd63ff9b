import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { VStack } from '@/components/common/Stack';
import { useIsWideLayout } from '@/components/common/useLayout';
import { ActionBar } from '@/components/ui/ActionBar';
import { BackButton } from '@/components/ui/BackButton';
import { ListDetailLayout } from '@/components/ui/Columns';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/Section';
import { SectionedList, type ListSection } from '@/components/ui/SectionedList';
import { listRemindersInState } from '@/domain/reminders';
import type { Schemas } from '@/services/api/types';
import { useReminders } from '@/stores/reminders';
import { useSession } from '@/stores/session';
import { DeliveryHint } from './DeliveryHint';
import { NextReminderCard } from './NextReminderCard';
import { ReminderRow } from './ReminderRow';

function ReminderList({ sections }: { sections: ListSection<Schemas['Reminder']>[] }): ReactElement {
  const { t } = useTranslation();
  const { sync } = useSession();
  return (
    <SectionedList
      sections={sections}
      renderItem={(reminder, sectionKey) =>
        sectionKey === 'next' ? <NextReminderCard reminder={reminder} /> : <ReminderRow reminder={reminder} />
      }
      emptyState={<EmptyState icon={Bell} title={t('reminders.emptyTitle')} message={t('reminders.emptyMessage')} />}
      onRefresh={sync.synchronizeScopes}
    />
  );
}

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const reminders = useReminders();
  const scheduledReminders = useMemo(() => listRemindersInState(reminders, 'scheduled'), [reminders]);

  const nextHeader = (
    <VStack gap="none">
      <DeliveryHint />
      <SectionHeader title={t('reminders.next')} />
    </VStack>
  );
  const scheduledSections = [
    { key: 'next', header: nextHeader, items: scheduledReminders.slice(0, 1) },
    { key: 'later', header: <SectionHeader title={t('reminders.later')} />, items: scheduledReminders.slice(1) },
  ];
  const finishedSections = (['sent', 'cancelled'] as const).map((state) => ({
    key: state,
    header: <SectionHeader title={t(`reminders.states.${state}`)} note={t('reminders.retention')} />,
    items: listRemindersInState(reminders, state),
  }));
  const hasTwoColumns = isWide && scheduledReminders.length > 0 && scheduledReminders.length < reminders.length;

  const footer = (
    <ActionBar>
      <BackButton />
      <Button icon={Plus} label={t('reminders.newTitle')} onPress={() => navigation.navigate('NewReminder')} fills />
    </ActionBar>
  );
  return (
    <Screen
      title={t('reminders.title')}
      caption={t('reminders.caption', {
        scheduled: t('reminders.scheduledCount', { count: scheduledReminders.length }),
      })}
      footer={footer}
      isNarrow={!hasTwoColumns}
    >
      {hasTwoColumns ? (
        <ListDetailLayout detail={<ReminderList sections={finishedSections} />}>
          <ReminderList sections={scheduledSections} />
        </ListDetailLayout>
      ) : (
        <ReminderList sections={[...scheduledSections, ...finishedSections]} />
      )}
    </Screen>
  );
}
