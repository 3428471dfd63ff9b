import { useNavigation } from '@react-navigation/native';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/common/Row';
import { getSchoolYear } from '@/domain/schoolCalendar';
import { useActiveClass } from '@/stores/classes';
import { useToday } from '@/stores/time';

/** Reminds an admin to start the new school year, from 1 August until it has been started. */
export function SchoolYearEndedRow(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role, schoolClass } = useActiveClass();
  const currentYear = getSchoolYear(useToday());
  if (role !== 'admin' || schoolClass.schoolYear >= currentYear) {
    return null;
  }
  return (
    <Row
      icon={CalendarSync}
      title={t('classSettings.newYear.title')}
      subtitle={t('classSettings.newYear.reminder', { schoolYear: schoolClass.schoolYear })}
      onPress={() => navigation.navigate('NewSchoolYear')}
    />
  );
}
