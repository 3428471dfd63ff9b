import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyRow } from '@/components/ui/EmptyRow';
import { Section } from '@/components/ui/Section';
import { listEventsBeforeDate, listEventsOnDate } from '@/domain/events';
import { useDateFormat } from '@/locales/useDateFormat';
import { useEvents } from '@/stores/events';
import { useNow } from '@/stores/time';
import { EventRow } from './EventRow';

/** The events of `date` and those still to come before it, for the Overview. */
export function EventsSection({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const allEvents = useEvents();
  const events = useMemo(() => listEventsOnDate(allEvents, date), [allEvents, date]);
  const now = useNow();
  const earlierEvents = useMemo(() => listEventsBeforeDate(allEvents, now, date), [allEvents, date, now]);
  return (
    <Section title={t('calendar.events')}>
      {earlierEvents.map((event) => (
        <EventRow key={event.id} event={event} />
      ))}
      {events.map((event) => (
        <EventRow key={event.id} event={event} date={earlierEvents.length === 0 ? date : undefined} />
      ))}
      {events.length === 0 && (
        <EmptyRow icon={CalendarDays} message={t('calendar.noEventsOn', { weekday: formatDate(date, 'weekday') })} />
      )}
    </Section>
  );
}
