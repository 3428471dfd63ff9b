import { useNavigation } from '@react-navigation/native';
import { getISOWeek } from 'date-fns/getISOWeek';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/common/Button';
import { HStack } from '@/components/common/Stack';
import { Touchable } from '@/components/common/Touchable';
import { useIsSmallPhone } from '@/components/common/useLayout';
import { useSurfaceStyles } from '@/components/common/useSurfaceStyles';
import { ActionBar } from '@/components/ui/ActionBar';
import { FORM_MAX_WIDTH } from '@/constants/layout';
import { parsePlainDate } from '@/domain/plainDate';
import { findWeekType, getDefaultWeekStart } from '@/domain/timetable/week';
import { useDateFormat } from '@/locales/useDateFormat';
import { useSchoolCalendar } from '@/stores/schoolCalendar';
import { useToday } from '@/stores/time';
import { useIsAdmin } from '../navigation/conditions';
import { GridText } from './grid/GridText';
import { formatSchoolWeek } from './lessonText';

interface WeekBarProps {
  weekStart: string;
  onStep: (weekOffset: number) => void;
  onReset: () => void;
}

export function WeekBar({ weekStart, onStep, onReset }: WeekBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const isSmallPhone = useIsSmallPhone();
  const { outline } = useSurfaceStyles();
  const { data: calendar } = useSchoolCalendar();
  const isDefaultWeek = weekStart === getDefaultWeekStart(useToday());
  const dateRange = formatSchoolWeek(useDateFormat(), weekStart);
  const weekType = calendar && findWeekType(calendar, weekStart);
  const weekName = weekType
    ? t(`timetable.weekTypes.${weekType}`)
    : t('timetable.calendarWeek', { week: getISOWeek(parsePlainDate(weekStart)) });

  const title = (
    <GridText variant={isSmallPhone ? 'caption' : 'body'} weight="medium" adjustsFontSizeToFit>
      {dateRange}
    </GridText>
  );
  return (
    <ActionBar>
      <HStack fills style={styles.controls}>
        <IconButton icon={ChevronLeft} label={t('timetable.previousWeek')} onPress={() => onStep(-1)} />
        {isDefaultWeek ? (
          <View style={styles.week}>
            {title}
            <GridText tone="textMuted">{weekName}</GridText>
          </View>
        ) : (
          <Touchable label={`${dateRange}, ${t('timetable.toToday')}`} onPress={onReset} style={[outline, styles.week]}>
            {title}
            <GridText weight="semibold" adjustsFontSizeToFit>
              {t('timetable.toToday')}
            </GridText>
          </Touchable>
        )}
        <IconButton icon={ChevronRight} label={t('timetable.nextWeek')} onPress={() => onStep(1)} />
        {isAdmin && (
          <IconButton
            variant="primary"
            icon={Pencil}
            label={t('timetable.edit')}
            onPress={() => navigation.navigate('TimetableEditor')}
          />
        )}
      </HStack>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  controls: { maxWidth: FORM_MAX_WIDTH, marginHorizontal: 'auto' },
  week: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
