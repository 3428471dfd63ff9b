import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '@/components/common/Touchable';
import { TOUCH_TARGET_SIZE } from '@/constants/layout';
import { groupItems } from '@/domain/grouping';
import { getLessonPhase } from '@/domain/timetable/daySummary';
import { isLessonCancelled, type Lesson, type Timetable } from '@/domain/timetable/lesson';
import { findTaskLesson } from '@/domain/timetable/lessonTasks';
import { clusterLessons, type LessonCluster } from '@/domain/timetable/week';
import { useTasks } from '@/stores/tasks';
import type { DatedPeriods } from '../lesson/ParallelLessonsSheet';
import { buildCellContent, formatCellLabel, getCellSize, type CellContent } from './cellContent';
import { CourseCountCell } from './CourseCountCell';
import { getCellFrame, gridStyles } from './gridLayout';
import { LessonCell } from './LessonCell';

const MAX_NARROW_LANE_COUNT = 2;

interface DayColumnProps {
  date: string;
  weekdayName: string;
  lessons: Lesson[];
  subjectsById: Timetable['subjectsById'];
  /** Undefined unless `date` is today, so that the other days do not render every minute. */
  now: Date | undefined;
  periodCount: number;
  width: number;
  onOpenLesson: (lesson: Lesson) => void;
  onOpenCluster: (periods: DatedPeriods) => void;
}

export const DayColumn = memo(function DayColumn({
  date,
  weekdayName,
  lessons,
  subjectsById,
  now,
  periodCount,
  width,
  onOpenLesson,
  onOpenCluster,
}: DayColumnProps): ReactElement {
  const { t } = useTranslation();
  const dueTasks = useTasks({ startDate: date, endDate: date });
  const tasksByLesson = groupItems(dueTasks, (task) => findTaskLesson(lessons, task));
  const dayPeriods = { firstPeriod: 1, lastPeriod: periodCount };

  function getContent(lesson: Lesson, laneCount: number): CellContent {
    return buildCellContent(t, {
      lesson,
      weekdayName,
      subject: subjectsById[lesson.subjectId ?? ''],
      tasks: tasksByLesson.get(lesson) ?? [],
      size: getCellSize(width / laneCount),
      isRunning: now !== undefined && !isLessonCancelled(lesson) && getLessonPhase(lesson, now) === 'running',
    });
  }

  function renderCluster(cluster: LessonCluster): ReactElement | ReactElement[] {
    const laneCount = cluster.lanes.length;
    const cells = cluster.lanes.flatMap((lane, laneIndex) =>
      lane.map((lesson) => ({ lesson, laneIndex, content: getContent(lesson, laneCount) })),
    );
    if (laneCount === 1 || width / laneCount >= TOUCH_TARGET_SIZE) {
      return cells.map(({ lesson, laneIndex, content }) => (
        <LessonCell
          key={lesson.id}
          content={content}
          frame={getCellFrame(lesson, dayPeriods, laneIndex, laneCount)}
          onPress={() => onOpenLesson(lesson)}
        />
      ));
    }

    // The lanes are narrower than a touch target, so the whole cluster is one.
    const frame = getCellFrame(cluster, dayPeriods);
    const handlePress = (): void => onOpenCluster({ ...cluster, date });
    if (laneCount > MAX_NARROW_LANE_COUNT) {
      return (
        <CourseCountCell
          key={cluster.firstPeriod}
          cluster={cluster}
          weekdayName={weekdayName}
          frame={frame}
          onPress={handlePress}
        />
      );
    }
    const label = formatCellLabel(cells.map(({ content }) => content));
    return (
      <Touchable key={cluster.firstPeriod} label={label} onPress={handlePress} style={{ ...frame, marginTop: 0 }}>
        {cells.map(({ lesson, laneIndex, content }) => (
          <LessonCell key={lesson.id} content={content} frame={getCellFrame(lesson, cluster, laneIndex, laneCount)} />
        ))}
      </Touchable>
    );
  }

  return <View style={gridStyles.column}>{clusterLessons(lessons).flatMap(renderCluster)}</View>;
});
