import { useNavigation } from '@react-navigation/native';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyRow } from '@/components/ui/EmptyRow';
import { Section } from '@/components/ui/Section';
import { sortByDueDate } from '@/domain/tasks';
import { useDateFormat } from '@/locales/useDateFormat';
import { useDoneTaskIds, useTasks } from '@/stores/tasks';
import { useIsStudent } from '../navigation/conditions';
import { HomeworkRow } from '../tasks/HomeworkRow';
import { useOpenTask } from '../tasks/useOpenTask';

export function HomeworkSection({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useDateFormat();
  const isStudent = useIsStudent();
  const openTask = useOpenTask();
  const homework = sortByDueDate(useTasks({ type: 'homework', startDate: date, endDate: date }));
  const doneCount = useDoneTaskIds(homework.map(({ id }) => id)).size;

  const progress = t('overview.doneCount', { doneCount, totalCount: homework.length });
  const addAction = {
    label: t('common.add'),
    onPress: () => navigation.navigate('NewTask', { type: 'homework', dueDate: date }),
  };
  return (
    <Section title={t('overview.homeworkDue')} note={isStudent && homework.length > 0 ? progress : undefined}>
      {homework.map((task) => (
        <HomeworkRow key={task.id} task={task} onOpen={openTask} />
      ))}
      {homework.length === 0 && (
        <EmptyRow
          icon={SquareCheckBig}
          message={t('overview.nothingDue', { weekday: formatDate(date, 'weekday') })}
          action={isStudent ? addAction : undefined}
        />
      )}
    </Section>
  );
}
