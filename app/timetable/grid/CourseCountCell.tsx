import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Marker } from '@/components/common/Marker';
import { Touchable } from '@/components/common/Touchable';
import { useSurfaceStyles } from '@/components/common/useSurfaceStyles';
import { countChanges } from '@/domain/timetable/lesson';
import type { LessonCluster } from '@/domain/timetable/week';
import { joinPhrases } from '@/locales/joinPhrases';
import { useTheme } from '@/stores/theme';
import { formatPeriods } from '../lessonText';
import { GridText } from './GridText';

interface CourseCountCellProps {
  cluster: LessonCluster;
  weekdayName: string;
  frame: ViewStyle;
  onPress: () => void;
}

/** Counts parallel lessons that do not fit side by side. */
export function CourseCountCell({ cluster, weekdayName, frame, onPress }: CourseCountCellProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { surface } = useSurfaceStyles();
  const lessons = cluster.lanes.flat();
  const changeCount = countChanges(lessons);
  const label = joinPhrases(
    `${lessons.length} ${t('timetable.courses')}`,
    `${weekdayName}, ${formatPeriods(t, cluster)}`,
    changeCount > 0 && t('timetable.changeCount', { count: changeCount }),
  );
  return (
    <Touchable label={label} onPress={onPress} style={[surface, styles.cell, frame]}>
      <GridText variant="body" weight="semibold">
        {lessons.length}
      </GridText>
      <GridText tone="textMuted">{t('timetable.courses')}</GridText>
      {changeCount > 0 && <Marker shape="diamond" color={theme.warning} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({ cell: { alignItems: 'center', justifyContent: 'center' } });
