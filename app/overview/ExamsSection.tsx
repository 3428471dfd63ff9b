import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyRow } from '@/components/ui/EmptyRow';
import { Section } from '@/components/ui/Section';
import { getExamPreviewEndDate, sortByDueDate } from '@/domain/tasks';
import { useDateFormat } from '@/locales/useDateFormat';
import { useTasks } from '@/stores/tasks';
import { useToday } from '@/stores/time';
import { ExamRow } from '../tasks/ExamRow';
import { useOpenTask } from '../tasks/useOpenTask';

export function ExamsSection({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const today = useToday();
  const openTask = useOpenTask();
  const endDate = getExamPreviewEndDate(today, date);
  const exams = sortByDueDate(useTasks({ type: 'exam', startDate: today, endDate }));
  return (
    <Section
      title={
        endDate === date ? t('overview.examsUntil', { date: formatDate(date, 'dayAndMonth') }) : t('overview.exams')
      }
    >
      {exams.map((task) => (
        <ExamRow key={task.id} task={task} onOpen={openTask} />
      ))}
      {exams.length === 0 && <EmptyRow icon={GraduationCap} message={t('overview.noExams')} />}
    </Section>
  );
}
