import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HStack, VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useSurfaceStyles } from '@/components/common/useSurfaceStyles';
import { useSubjectStyle } from '@/components/ui/subjectStyle';
import { LARGE_FONT_SCALE } from '@/constants/layout';
import { groupItems } from '@/domain/grouping';
import { listPeriods } from '@/domain/timetable/periodTimes';
import { WEEKDAYS } from '@/domain/timetable/week';
import { joinPhrases } from '@/locales/joinPhrases';
import { useDateFormat } from '@/locales/useDateFormat';
import type { Schemas } from '@/services/api/types';
import { useSubjectsById } from '@/stores/subjects';
import { formatTime, formatWeekday } from '../timetable/lessonText';

const GRID_TEXT = { align: 'center', numberOfLines: 1, maxFontSizeMultiplier: LARGE_FONT_SCALE } as const;

type Course = Schemas['ImportedCourse'];

interface LessonTileProps {
  course: Course;
  weekType: Course['slots'][number]['weekType'];
  /** The weekday and period, for screen readers. */
  positionLabel: string;
}

function LessonTile({ course, weekType, positionLabel }: LessonTileProps): ReactElement {
  const { surface } = useSurfaceStyles();
  const subject = useSubjectsById()[course.subjectId ?? ''];
  const { color, fillColor } = useSubjectStyle(subject);
  const week = weekType !== 'all' && weekType;
  return (
    <View
      accessible
      role="img"
      aria-label={joinPhrases(positionLabel, subject?.name ?? course.name, week)}
      style={[surface, styles.tile, { borderColor: color, backgroundColor: fillColor }]}
    >
      <Text {...GRID_TEXT} variant="caption" weight="semibold" color={color}>
        {joinPhrases(week, subject?.shortName ?? course.planName)}
      </Text>
    </View>
  );
}

/** A compact week of the lessons that a file holds. */
export function PreviewGrid({
  preview: { courses, periodTimes },
}: {
  preview: Schemas['TimetablePreview'];
}): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const lessons = courses.flatMap((course) => course.slots.map((slot) => ({ ...slot, course })));
  const lessonsByCell = groupItems(lessons, ({ weekday, period }) => `${weekday}/${period}`);
  const periods = listPeriods(1, Math.max(...lessons.map(({ period }) => period)));

  return (
    <VStack gap="xs">
      <HStack gap="xs">
        <View style={styles.periodLabel} />
        {WEEKDAYS.map((weekday) => (
          <Text {...GRID_TEXT} key={weekday} variant="caption" style={styles.cell}>
            {formatWeekday(formatDate, weekday, 'shortWeekday')}
          </Text>
        ))}
      </HStack>
      {periods.map((period) => (
        <HStack key={period} gap="xs" style={styles.row}>
          <View style={styles.periodLabel}>
            <Text {...GRID_TEXT} variant="secondary" weight="medium">
              {period}
            </Text>
            {periodTimes && (
              <Text {...GRID_TEXT} variant="caption" tone="textMuted" maxFontSizeMultiplier={1}>
                {formatTime(periodTimes[period - 1]?.startTime ?? '')}
              </Text>
            )}
          </View>
          {WEEKDAYS.map((weekday) => (
            <View key={weekday} style={styles.cell}>
              {lessonsByCell.get(`${weekday}/${period}`)?.map(({ course, weekType }, index) => (
                <LessonTile
                  key={index}
                  course={course}
                  weekType={weekType}
                  positionLabel={t('timetableImport.position', {
                    weekday: formatWeekday(formatDate, weekday, 'weekday'),
                    period,
                  })}
                />
              ))}
            </View>
          ))}
        </HStack>
      ))}
    </VStack>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 42, alignItems: 'stretch' },
  periodLabel: { width: 36, justifyContent: 'center' },
  cell: { flex: 1, gap: 2 },
  tile: { flexGrow: 1, justifyContent: 'center', padding: 2 },
});
