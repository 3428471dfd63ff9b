import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/Button';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { ActionBar } from '@/components/ui/ActionBar';
import { BackButton } from '@/components/ui/BackButton';
import { Screen } from '@/components/ui/Screen';
import { getSchoolYear } from '@/domain/schoolCalendar';
import { useActiveClass, useSchool } from '@/stores/classes';
import { useToday } from '@/stores/time';
import { ClassSwitcher } from '../classes/ClassSwitcher';
import { HolidayList } from './HolidayList';

export function HolidaysScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { role, schoolClass } = useActiveClass();
  const school = useSchool(schoolClass.schoolId);
  const [schoolYear, setSchoolYear] = useState(getSchoolYear(today));

  const footer = (
    <ActionBar>
      <BackButton />
      <SegmentedControl
        label={t('holidays.schoolYear')}
        options={[getSchoolYear(today), getSchoolYear(today, 1)].map((value) => ({ value, label: value }))}
        value={schoolYear}
        onChange={setSchoolYear}
      />
      {role === 'admin' && (
        <IconButton
          variant="primary"
          icon={Plus}
          label={t('holidays.add')}
          onPress={() => navigation.navigate('NewSchoolFreeDay')}
        />
      )}
    </ActionBar>
  );
  return (
    <Screen
      title={t('holidays.title')}
      caption={school && t(`classes.federalStates.${school.federalState}`)}
      headerAccessory={<ClassSwitcher />}
      footer={footer}
    >
      <HolidayList key={schoolYear} schoolYear={schoolYear} />
    </Screen>
  );
}
