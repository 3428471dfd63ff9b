import type { TFunction } from 'i18next';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/common/Badge';
import { Icon } from '@/components/common/Icon';
import { RowFrame } from '@/components/common/Row';
import { VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { findCurrentOrNextLesson, getLessonPhase, isUntimedDayRunning } from '@/domain/timetable/daySummary';
import { countChanges, isLessonCancelled, type Lesson } from '@/domain/timetable/lesson';
import type { PeriodTime } from '@/domain/timetable/periodTimes';
import { useNow, useToday } from '@/stores/time';
import { useLessons } from '@/stores/timetable';
import { formatPeriods, formatTime } from '../lessonText';
import { useLessonSubject } from '../useLessonSubject';

/** `activeLessons` must be in period order. */
function describePeriodRange(t: TFunction, activeLessons: Lesson[]): string {
  const [firstLesson] = activeLessons;
  if (!firstLesson) {
    return t('timetable.deviations.allCancelled');
  }
  const lastPeriod = Math.max(...activeLessons.map((lesson) => lesson.lastPeriod));
  return formatPeriods(t, { firstPeriod: firstLesson.firstPeriod, lastPeriod });
}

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
  const activeLessons = lessons.filter((candidate) => !isLessonCancelled(candidate));
  if (!lesson && !isUntimedDayRunning(lessons, now)) {
    return null;
  }
  return (
    <RowFrame label={null} onPress={onPress}>
      <Badge label={t('common.today')} />
      <VStack gap="none" fills>
        {lesson?.time && activeLessons.length > 0 ? (
          <LessonStatus lesson={lesson} time={lesson.time} />
        ) : (
          <Text variant="secondary">{describePeriodRange(t, activeLessons)}</Text>
        )}
        {changedLesson && <ChangeStatus lesson={changedLesson} changeCount={countChanges(lessons)} />}
      </VStack>
      <Icon icon={ChevronRight} size={18} />
    </RowFrame>
  );
}
