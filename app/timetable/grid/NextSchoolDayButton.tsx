import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { getNextSchoolDay } from '@/domain/schoolCalendar';
import { useDateFormat } from '@/locales/useDateFormat';
import { useSchoolCalendar } from '@/stores/schoolCalendar';

/** Opens the week of the first school day after `date`. Renders nothing if none is known. */
export function NextSchoolDayButton({ date }: { date: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useDateFormat();
  const { data: calendar } = useSchoolCalendar();
  const schoolDay = calendar && getNextSchoolDay(calendar, date);
  if (!schoolDay) {
    return null;
  }
  return (
    <Button
      variant="outline"
      label={t('timetable.skipTo', { date: formatDate(schoolDay.date, 'dayAndMonth') })}
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Timetable', params: { date: schoolDay.date } }, { pop: true })
      }
      isCompact
    />
  );
}
