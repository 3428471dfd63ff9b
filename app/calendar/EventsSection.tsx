import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyRow } from '@/components/ui/EmptyRow';
import { Section } from '@/components/ui/Section';
import { listEventsOnDate } from '@/domain/events';
import { useDateFormat } from '@/locales/useDateFormat';
import { useEvents } from '@/stores/events';
import { EventRow } from './EventRow';

/** The events of one day, for the Overview. */
export function EventsSection({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const allEvents = useEvents();
  const events = useMemo(() => listEventsOnDate(allEvents, date), [allEvents, date]);
  return (
    <Section title={t('calendar.events')}>
      {events.map((event) => (
        <EventRow key={event.id} event={event} date={date} />
      ))}
      {events.length === 0 && (
        <EmptyRow icon={CalendarDays} message={t('calendar.noEventsOn', { weekday: formatDate(date, 'weekday') })} />
      )}
    </Section>
  );
}
