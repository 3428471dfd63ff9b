import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Marker } from '@/components/common/Marker';
import { Touchable } from '@/components/common/Touchable';
import { useSurfaceStyles } from '@/components/common/useSurfaceStyles';
import { TOUCH_TARGET_SIZE } from '@/constants/layout';
import { groupItems } from '@/domain/grouping';
import { getLessonPhase } from '@/domain/timetable/daySummary';
import { countChanges, isTakingPlace, type Lesson } from '@/domain/timetable/lesson';
import { findTaskLesson } from '@/domain/timetable/lessonTasks';
import { clusterLessons, type LessonCluster } from '@/domain/timetable/week';
import { joinPhrases } from '@/locales/joinPhrases';
import { useDateFormat } from '@/locales/useDateFormat';
import type { Schemas } from '@/services/api/types';
import { useTheme } from '@/stores/theme';
import { useNow } from '@/stores/time';
import type { DatedPeriods } from '../lesson/ParallelLessonsSheet';
import { formatPeriods } from '../lessonText';
import { getCellSize } from './cellContent';
import { getCellFrame, gridStyles } from './gridLayout';
import { GridText } from './GridText';
import { LessonCell } from './LessonCell';

const MAX_LANES_AT_ANY_WIDTH = 2;

interface DayColumnProps {
  date: string;
  lessons: Lesson[];
  dueTasks: Schemas['Task'][];
  periodCount: number;
  width: number;
  onOpenLesson: (lesson: Lesson) => void;
  onOpenCluster: (periods: DatedPeriods) => void;
}

/** Stands for more parallel lessons than fit side by side. */
function ClusterCell({
  date,
  cluster,
  onPress,
}: {
  date: string;
  cluster: LessonCluster;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const formatDate = useDateFormat();
  const { surface } = useSurfaceStyles();
  const lessons = cluster.lanes.flat();
  const changeCount = countChanges(lessons);
  const label = joinPhrases(
    `${lessons.length} ${t('timetable.courses')}`,
    `${formatDate(date, 'weekday')}, ${formatPeriods(t, cluster)}`,
    changeCount > 0 && t('timetable.changeCount', { count: changeCount }),
  );
  return (
    <Touchable label={label} onPress={onPress} style={[surface, styles.cluster]}>
      <GridText variant="body" weight="semibold">
        {lessons.length}
      </GridText>
      <GridText tone="textMuted">{t('timetable.courses')}</GridText>
      {changeCount > 0 && <Marker shape="diamond" color={theme.warning} />}
    </Touchable>
  );
}

export const DayColumn = memo(function DayColumn({
  date,
  lessons,
  dueTasks,
  periodCount,
  width,
  onOpenLesson,
  onOpenCluster,
}: DayColumnProps): ReactElement {
  const now = useNow();
  const tasksByLesson = groupItems(dueTasks, (task) => findTaskLesson(lessons, task));

  function renderCluster(cluster: LessonCluster): ReactElement | ReactElement[] {
    const laneCount = cluster.lanes.length;
    if (laneCount > MAX_LANES_AT_ANY_WIDTH && width / laneCount < TOUCH_TARGET_SIZE) {
      return (
        <View key={cluster.firstPeriod} style={getCellFrame(cluster, periodCount)}>
          <ClusterCell date={date} cluster={cluster} onPress={() => onOpenCluster({ ...cluster, date })} />
        </View>
      );
    }
    return cluster.lanes.flatMap((lane, laneIndex) =>
      lane.map((lesson) => (
        <View key={lesson.id} style={getCellFrame(lesson, periodCount, laneIndex, laneCount)}>
          <LessonCell
            lesson={lesson}
            tasks={tasksByLesson.get(lesson) ?? []}
            size={getCellSize(width / laneCount)}
            isRunning={isTakingPlace(lesson) && getLessonPhase(lesson, now) === 'running'}
            onPress={() => onOpenLesson(lesson)}
          />
        </View>
      )),
    );
  }

  return <View style={gridStyles.column}>{clusterLessons(lessons).flatMap(renderCluster)}</View>;
});

const styles = StyleSheet.create({ cluster: { flex: 1, alignItems: 'center', justifyContent: 'center' } });
