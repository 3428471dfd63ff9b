import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/common/Badge';
import { Icon } from '@/components/common/Icon';
import { RowFrame } from '@/components/common/Row';
import { VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { findCurrentOrNextLesson, getLessonPhase } from '@/domain/timetable/daySummary';
import { countChanges, type Lesson } from '@/domain/timetable/lesson';
import type { PeriodTime } from '@/domain/timetable/periodTimes';
import { useNow, useToday } from '@/stores/time';
import { useLessons } from '@/stores/timetable';
import { formatTime } from '../lessonText';
import { useLessonSubject } from '../useLessonSubject';

function LessonStatus({ lesson, time }: { lesson: Lesson; time: PeriodTime }): ReactElement {
  const { t } = useTranslation();
  const isRunning = getLessonPhase(lesson, useNow()) === 'running';
  const { name } = useLessonSubject(lesson);
  const subject = lesson.room === '' ? name : t('timetable.today.inRoom', { subject: name, room: lesson.room });
  return (
    <Text variant="secondary">
      {isRunning
        ? t('timetable.today.running', { subject, time: formatTime(time.endTime) })
        : t('timetable.today.upcoming', { subject, time: formatTime(time.startTime) })}
    </Text>
  );
}

/** Names a single change, and counts several. */
function ChangeStatus({ lesson, changeCount }: { lesson: Lesson; changeCount: number }): ReactElement {
  const { t } = useTranslation();
  const { name } = useLessonSubject(lesson);
  return (
    <Text variant="caption" weight="semibold" tone="warning">
      {changeCount === 1 && lesson.change
        ? t(`timetable.today.changes.${lesson.change.kind}`, { subject: name })
        : t('timetable.changeCount', { count: changeCount })}
    </Text>
  );
}

/** Shows on a school day until the last lesson ends, or would have ended if all are cancelled. */
export function TodayRow({ onPress }: { onPress: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const lessons = useLessons(useToday());
  const lesson = findCurrentOrNextLesson(lessons, now);
  const changedLesson = lessons.find(({ change }) => change);
  if (!lesson?.time) {
    return null;
  }
  return (
    <RowFrame label={null} onPress={onPress}>
      <Badge label={t('common.today')} />
      <VStack gap="none" fills>
        {lesson.change?.kind === 'cancelled' ? (
          <Text variant="secondary">{t('timetable.deviations.allCancelled')}</Text>
        ) : (
          <LessonStatus lesson={lesson} time={lesson.time} />
        )}
        {changedLesson && <ChangeStatus lesson={changedLesson} changeCount={countChanges(lessons)} />}
      </VStack>
      <Icon icon={ChevronRight} size={18} />
    </RowFrame>
  );
}
