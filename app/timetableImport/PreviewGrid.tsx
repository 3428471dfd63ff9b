import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { groupItems } from '@/domain/grouping';
import { listPeriods } from '@/domain/timetable/periodTimes';
import { WEEKDAYS } from '@/domain/timetable/week';
import { joinPhrases } from '@/locales/joinPhrases';
import { useDateFormat } from '@/locales/useDateFormat';
import type { Schemas } from '@/services/api/types';
import { useSubjectsById } from '@/stores/subjects';
import { CELL_GAP, gridStyles } from '../timetable/grid/gridLayout';
import { PeriodLabel } from '../timetable/grid/PeriodLabel';
import { SlotTile } from '../timetable/grid/SlotTile';
import { WeekdayHeader } from '../timetable/grid/WeekdayHeader';
import { formatWeekday } from '../timetable/lessonText';

/** A compact week of the lessons that a file holds. */
export function PreviewGrid({
  preview: { courses, periodTimes },
}: {
  preview: Schemas['TimetablePreview'];
}): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const subjectsById = useSubjectsById();
  const slots = courses.flatMap((course) => course.slots.map((slot) => ({ ...slot, course })));
  const slotsByCell = groupItems(slots, ({ weekday, period }) => `${weekday}/${period}`);
  const periods = listPeriods(1, Math.max(...slots.map(({ period }) => period)));

  function renderCell(weekday: number, period: number): ReactElement {
    const tiles = slotsByCell.get(`${weekday}/${period}`)?.map(({ course, weekType }) => {
      const subject = subjectsById[course.subjectId ?? ''];
      const weekLetter = weekType !== 'all' && weekType;
      const title = joinPhrases(weekLetter, subject?.shortName ?? course.planName);
      return { subject, title, label: joinPhrases(subject?.name ?? course.name, weekLetter) };
    });
    if (!tiles) {
      return <View key={weekday} style={gridStyles.column} />;
    }
    const position = `${formatWeekday(formatDate, weekday, 'weekday')}, ${t('timetable.periods.single', { period })}`;
    const cellLabel = joinPhrases(position, ...tiles.map(({ label }) => label));
    return (
      <View key={weekday} accessible role="img" aria-label={cellLabel} style={[gridStyles.column, styles.cell]}>
        {tiles.map(({ subject, title }, index) => (
          <SlotTile key={index} subject={subject} title={title} isSmall />
        ))}
      </View>
    );
  }

  return (
    <View>
      <WeekdayHeader />
      {periods.map((period) => (
        <View key={period} style={[gridStyles.row, styles.period]}>
          <View style={gridStyles.gutter}>
            <PeriodLabel period={period} time={periodTimes?.[period - 1]} />
          </View>
          {WEEKDAYS.map((weekday) => renderCell(weekday, period))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ period: { minHeight: 42, marginBottom: CELL_GAP }, cell: { gap: 2 } });
