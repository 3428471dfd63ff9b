import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/EmptyState';
import { listChangedLessons } from '@/domain/timetable/dayLessons';
import type { Lesson } from '@/domain/timetable/lesson';
import { useSchoolCalendar } from '@/stores/schoolCalendar';
import { useToday } from '@/stores/time';
import { useTimetable } from '@/stores/timetable';
import { useIsAdmin } from '../navigation/conditions';
import { getErrorMessage } from '../shell/errorMessages';
import { LessonRow } from '../timetable/lesson/LessonRow';
import { ChangeList } from './ChangeList';
import { usePlanTime } from './useSubstitutionCaption';

function NoChangesState(): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  if (usePlanTime() !== undefined) {
    return (
      <EmptyState
        icon={CalendarCheck}
        title={t('substitutions.noChangesTitle')}
        message={t('substitutions.noChangesMessage')}
      />
    );
  }
  const message = t(isAdmin ? 'substitutions.noPlanAdminMessage' : 'substitutions.noPlanMessage');
  return <EmptyState icon={CalendarSync} title={t('substitutions.noPlanTitle')} message={message} />;
}

/** The changed lessons from today on, exactly as the timetable shows them. */
export function UpcomingChanges({ onOpenLesson }: { onOpenLesson: (lesson: Lesson) => void }): ReactElement {
  const today = useToday();
  const timetable = useTimetable();
  const { data: calendar, error, retry } = useSchoolCalendar();
  const lessons = useMemo(
    () => calendar && listChangedLessons(timetable, calendar.schoolDays, today),
    [calendar, timetable, today],
  );
  if (!lessons) {
    return error ? <ErrorState message={getErrorMessage(error)} onRetry={retry} /> : <LoadingState />;
  }
  if (lessons.length === 0) {
    return <NoChangesState />;
  }
  return (
    <ChangeList
      changes={lessons}
      renderChange={(lesson) => <LessonRow lesson={lesson} onPress={() => onOpenLesson(lesson)} />}
    />
  );
}
