import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSurfaceStyles } from '@/components/common/useSurfaceStyles';
import { SPACING } from '@/constants/layout';
import { findWeekType, listWeekDates } from '@/domain/timetable/week';
import { useDateFormat } from '@/locales/useDateFormat';
import { useSchoolCalendar } from '@/stores/schoolCalendar';
import { useToday } from '@/stores/time';
import { gridStyles } from './gridLayout';
import { GridText } from './GridText';

export function WeekHeader({ weekStart, markedDate }: { weekStart: string; markedDate: string }): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const { primary, outline } = useSurfaceStyles();
  const today = useToday();
  const { data: calendar } = useSchoolCalendar();
  const weekType = calendar && findWeekType(calendar, weekStart);
  return (
    <View style={gridStyles.row}>
      <View style={gridStyles.gutter}>
        {weekType && (
          <View style={[outline, styles.weekType]}>
            <GridText variant="secondary" weight="semibold">
              {weekType}
            </GridText>
          </View>
        )}
      </View>
      {listWeekDates(weekStart).map((date) => {
        const tone = date === markedDate ? 'onPrimary' : 'text';
        return (
          <View key={date} style={[gridStyles.column, styles.day, date === markedDate && primary]}>
            <GridText tone={tone}>{date === today ? t('common.today') : formatDate(date, 'shortWeekday')}</GridText>
            <GridText variant="body" weight="medium" tone={tone}>
              {formatDate(date, 'dayOfMonth')}
            </GridText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { alignItems: 'center', paddingVertical: SPACING.xs },
  weekType: { minWidth: 26, paddingVertical: 3 },
});
