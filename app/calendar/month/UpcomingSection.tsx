import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/Section';
import { listUpcomingEntries } from '@/domain/upcomingEntries';
import { useEvents } from '@/stores/events';
import { useTasks } from '@/stores/tasks';
import { ExamRow } from '../../tasks/ExamRow';
import { useOpenTask } from '../../tasks/useOpenTask';
import { EventRow } from '../EventRow';

/** The next few exams and events after `date`. Renders nothing if there are none. */
export function UpcomingSection({ date }: { date: string }): ReactElement | null {
  const { t } = useTranslation();
  const openTask = useOpenTask();
  const exams = useTasks({ type: 'exam', startDate: date });
  const events = useEvents();
  const entries = useMemo(() => listUpcomingEntries(exams, events, date), [date, events, exams]);
  if (entries.length === 0) {
    return null;
  }
  return (
    <Section title={t('calendar.upcoming')}>
      {entries.map((entry) =>
        'dueDate' in entry ? (
          <ExamRow key={entry.id} task={entry} onOpen={openTask} />
        ) : (
          <EventRow key={entry.id} event={entry} />
        ),
      )}
    </Section>
  );
}
