import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/common/Badge';
import { useFontScale } from '@/components/common/fontScale/fontScale';
import { Icon } from '@/components/common/Icon';
import { RowFrame } from '@/components/common/Row';
import { HStack, VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useSurfaceStyles } from '@/components/common/useSurfaceStyles';
import { isLessonCancelled, type Lesson } from '@/domain/timetable/lesson';
import { joinPhrases } from '@/locales/joinPhrases';
import { useDateFormat } from '@/locales/useDateFormat';
import { describeMove, formatTime, getChangeTone } from '../lessonText';
import { useLessonSubject } from '../useLessonSubject';

const TIME_COLUMN_WIDTH = 44;
const MIN_TEXT_WIDTH = 96;

function LessonTimes({ lesson: { time, firstPeriod, lastPeriod } }: { lesson: Lesson }): ReactElement {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const periods = firstPeriod === lastPeriod ? firstPeriod : `${firstPeriod}–${lastPeriod}`;
  return (
    <VStack gap="none" style={{ minWidth: TIME_COLUMN_WIDTH * fontScale }}>
      <Text weight="medium" align="right">
        {time ? formatTime(time.startTime) : periods}
      </Text>
      <Text variant="caption" tone="textMuted" align="right">
        {time ? formatTime(time.endTime) : t('timetable.periods.unit')}
      </Text>
    </VStack>
  );
}

/** Shows the planned room or teacher struck through before the one that replaces it. */
function ChangedValue({ lesson, field }: { lesson: Lesson; field: 'room' | 'teacher' }): ReactElement {
  const plannedValue = lesson.planned?.[field];
  if (!plannedValue || plannedValue === lesson[field] || isLessonCancelled(lesson)) {
    return <>{lesson[field]}</>;
  }
  return (
    <>
      <Text variant="secondary" tone="textMuted" isStruck>
        {plannedValue}
      </Text>{' '}
      {lesson[field]}
    </>
  );
}

export function LessonRow({ lesson, onPress }: { lesson: Lesson; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const fontScale = useFontScale();
  const { dashed } = useSurfaceStyles();
  const { name, color, fillColor, icon } = useLessonSubject(lesson);
  const { change, room, teacher, planned } = lesson;
  const hasRoom = Boolean(room || planned?.room);
  const hasTeacher = Boolean(teacher || planned?.teacher);
  const isCancelled = isLessonCancelled(lesson);
  const contentColor = isCancelled ? undefined : color;
  const note = change ? joinPhrases(describeMove(t, formatDate, change), change.note) : '';
  const frameStyle = isCancelled ? [dashed, styles.cancelled] : { borderColor: color, backgroundColor: fillColor };
  return (
    <HStack>
      <LessonTimes lesson={lesson} />
      <RowFrame label={null} onPress={onPress} style={[styles.frame, frameStyle]}>
        <Icon icon={icon} tone="textMuted" color={contentColor} />
        <HStack gap="xs" fills wraps>
          <VStack gap="none" fills style={{ minWidth: MIN_TEXT_WIDTH * fontScale }}>
            <Text weight="medium" tone="textMuted" color={contentColor} isStruck={isCancelled}>
              {name}
            </Text>
            {(hasRoom || hasTeacher) && (
              <Text variant="secondary" tone="textMuted">
                <ChangedValue lesson={lesson} field="room" />
                {hasRoom && hasTeacher && ' · '}
                <ChangedValue lesson={lesson} field="teacher" />
              </Text>
            )}
          </VStack>
          {change && <Badge label={t(`timetable.changes.${change.kind}`)} tone={getChangeTone(change)} />}
          {note !== '' && (
            <Text variant="caption" numberOfLines={2} style={styles.note}>
              {note}
            </Text>
          )}
        </HStack>
      </RowFrame>
    </HStack>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  note: { width: '100%' },
  cancelled: { backgroundColor: 'transparent' },
});
