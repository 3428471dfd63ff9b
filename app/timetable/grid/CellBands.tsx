import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Lesson, LessonChange } from '@/domain/timetable/lesson';
import { useTheme } from '@/stores/theme';
import { getChangeTone } from '../lessonText';
import { gridStyles } from './gridLayout';
import { GridText } from './GridText';

/** `detailed` has room for full names, `regular` for one word, `narrow` for a short word, `tiny` for three letters. */
export type CellSize = 'detailed' | 'regular' | 'narrow' | 'tiny';

function Band({ label, tone }: { label: string; tone: 'primary' | 'warning' | 'danger' }): ReactElement {
  return (
    <View style={[styles.band, { backgroundColor: useTheme()[tone] }]}>
      <GridText weight="semibold" tone="onPrimary" style={gridStyles.smallText}>
        {label}
      </GridText>
    </View>
  );
}

/** A cell too small for its room and teacher shows the new one in the band. */
function getChangeLabel(t: TFunction, lesson: Lesson, { kind }: LessonChange, size: CellSize): string {
  if (size === 'detailed') {
    return t(`timetable.changes.${kind}`);
  }
  const hasNewValue = (kind === 'room' || kind === 'teacher') && !['', lesson.planned?.[kind]].includes(lesson[kind]);
  return hasNewValue && size !== 'tiny' ? lesson[kind] : t(`timetable.bands.${size}.${kind}`);
}

export function CellBands({
  lesson,
  hasExam,
  size,
}: {
  lesson: Lesson;
  hasExam: boolean;
  size: CellSize;
}): ReactElement {
  const { t } = useTranslation();
  const { change } = lesson;
  return (
    <>
      {hasExam && <Band tone="primary" label={t(size === 'tiny' ? 'timetable.bands.tiny.exam' : 'tasks.types.exam')} />}
      {change && <Band tone={getChangeTone(change)} label={getChangeLabel(t, lesson, change, size)} />}
    </>
  );
}

const styles = StyleSheet.create({ band: { paddingVertical: 1 } });
