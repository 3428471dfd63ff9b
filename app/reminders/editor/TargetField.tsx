import CalendarDays from 'lucide-react-native/icons/calendar-days';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import { useMemo, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ErrorText } from '@/components/common/ErrorText';
import { EmptyRow } from '@/components/ui/EmptyRow';
import { SelectField } from '@/components/ui/SelectField';
import { getSubjectStyle } from '@/components/ui/subjectStyle';
import { compareText } from '@/domain/compareText';
import { buildReminderTarget, type ReminderTarget } from '@/domain/reminders';
import { joinPhrases } from '@/locales/joinPhrases';
import { useDateFormat } from '@/locales/useDateFormat';
import { useEvents } from '@/stores/events';
import { useSubjectsById } from '@/stores/subjects';
import { useDoneTaskIds, useTasks } from '@/stores/tasks';
import { useTheme } from '@/stores/theme';
import { useToday } from '@/stores/time';
import { getEventStyle } from '../../calendar/eventStyle';
import type { ReminderFormValues } from './reminderFormValues';

// The sheet is not virtualized. A later item gets its reminder from its own detail screen.
const MAX_OPTION_COUNT = 60;

interface TargetFieldProps {
  control: Control<ReminderFormValues>;
  targetType: 'task' | 'event';
}

function useUpcomingTargets(targetType: TargetFieldProps['targetType']): ReminderTarget[] {
  const today = useToday();
  const tasks = useTasks({ startDate: today });
  const doneTaskIds = useDoneTaskIds(tasks.map(({ id }) => id));
  const events = useEvents();
  const items = targetType === 'task' ? tasks : events;
  return useMemo(
    () =>
      items
        .map(buildReminderTarget)
        .filter(({ id, date }) => date >= today && !doneTaskIds.has(id))
        .sort((first, second) => compareText(first.date, second.date))
        .slice(0, MAX_OPTION_COUNT),
    [doneTaskIds, items, today],
  );
}

export function TargetField({ control, targetType }: TargetFieldProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const formatDate = useDateFormat();
  const subjectsById = useSubjectsById();
  const targets = useUpcomingTargets(targetType);
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: 'targetId',
    rules: {
      validate: (targetId) => targets.some(({ id }) => id === targetId) || t(`reminders.targetRequired.${targetType}`),
    },
  });

  if (targets.length === 0) {
    return (
      <>
        <EmptyRow
          icon={targetType === 'task' ? SquareCheckBig : CalendarDays}
          message={t(`reminders.noTargets.${targetType}`)}
        />
        <ErrorText message={error?.message} />
      </>
    );
  }
  const options = targets.map(({ id, title, date, subjectId, eventVisibility }) => {
    const subject = subjectsById[subjectId ?? ''];
    const { icon, color } = eventVisibility ? getEventStyle(theme, eventVisibility) : getSubjectStyle(theme, subject);
    const description = joinPhrases(subject?.name, formatDate(date, 'shortDay'));
    return { value: id, label: title, description, icon, iconColor: color };
  });
  return (
    <SelectField
      label={t(`reminders.targetTypes.${targetType}`)}
      options={options}
      value={value}
      onChange={onChange}
      errorMessage={error?.message}
    />
  );
}
