import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '@/components/ui/ActionBar';
import { BackButton } from '@/components/ui/BackButton';
import { Hint } from '@/components/ui/Hint';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { canEditEvent } from '@/domain/events';
import { useActiveClass, useSchool } from '@/stores/classes';
import { useEvent } from '@/stores/events';
import { ReminderSection } from '../../reminders/ReminderSection';
import { AuthorshipRows } from '../../sync/AuthorshipRows';
import { UnavailableEventScreen } from '../UnavailableEventScreen';
import { EventActions } from './EventActions';
import { EventCard } from './EventCard';

export function EventDetailScreen({ route }: StaticScreenProps<{ eventId: string }>): ReactElement {
  const { t } = useTranslation();
  const activeClass = useActiveClass();
  const school = useSchool(activeClass.schoolClass.schoolId);
  const event = useEvent(route.params.eventId);
  if (!event || event.deleted) {
    return <UnavailableEventScreen event={event} />;
  }

  const isEditable = canEditEvent(event, activeClass);
  const footer = (
    <ActionBar>
      <BackButton />
      {isEditable && <EventActions event={event} />}
    </ActionBar>
  );
  return (
    <Screen title={t('calendar.event')} caption={school?.name} footer={footer} isNarrow>
      <ScrollContent>
        <EventCard event={event} />
        <ReminderSection targetType="event" targetId={event.id} />
        <Section title={t('calendar.about')}>
          <AuthorshipRows record={event} />
          {event.icsUid && <Hint text={t('calendar.importedHint')} />}
          {!isEditable && activeClass.role !== 'parent' && <Hint text={t('calendar.readOnlyHint')} />}
        </Section>
      </ScrollContent>
    </Screen>
  );
}
