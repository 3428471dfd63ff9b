import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { Icon } from '@/components/common/Icon';
import { HStack, VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { findHolidayCountdown } from '@/domain/holidays';
import { getHolidayName, getNextSchoolDay } from '@/domain/schoolCalendar';
import { useDateFormat } from '@/locales/useDateFormat';
import { useLocale } from '@/locales/useLocale';
import type { Schemas } from '@/services/api/types';
import { useTheme } from '@/stores/theme';
import { useToday } from '@/stores/time';
import { getHolidayColors } from './holidayStyle';

/** The running or next school holidays. Renders nothing past the end of the holiday data. */
export function CountdownCard({ calendar }: { calendar: Schemas['SchoolCalendar'] }): ReactElement | null {
  const { t } = useTranslation();
  const locale = useLocale();
  const formatDate = useDateFormat();
  const today = useToday();
  const { color, fillColor } = getHolidayColors(useTheme());
  const countdown = findHolidayCountdown(calendar, today);
  if (!countdown) {
    return null;
  }

  const { holiday, hasBegun, dayCount, schoolDayCount } = countdown;
  const firstSchoolDay = getNextSchoolDay(calendar, holiday.endDate);
  const note = hasBegun
    ? firstSchoolDay && t('holidays.schoolResumes', { date: formatDate(firstSchoolDay.date, 'longDay') })
    : t('holidays.schoolDaysLeft', { count: schoolDayCount });
  return (
    <Card style={{ borderColor: color, backgroundColor: fillColor }}>
      <HStack gap="md">
        <VStack gap="xs" fills>
          <HStack gap="row">
            <Icon icon={TreePalm} color={color} size={18} />
            <Text weight="medium" color={color}>
              {t(hasBegun ? 'holidays.running' : 'holidays.next')}
            </Text>
          </HStack>
          <Text variant="title">{getHolidayName(holiday, locale)}</Text>
          <Text variant="secondary" tone="textMuted">
            {formatDate(holiday.startDate, 'shortDay')} – {formatDate(holiday.endDate, 'shortDay')}
          </Text>
        </VStack>
        <VStack gap="none" isCentered>
          <Text variant="hero" color={color}>
            {dayCount}
          </Text>
          <Text variant="caption" tone="textMuted">
            {t(hasBegun ? 'holidays.daysLeft' : 'holidays.daysToGo', { count: dayCount })}
          </Text>
        </VStack>
      </HStack>
      {note !== undefined && (
        <>
          <Divider />
          <Text variant="secondary">{note}</Text>
        </>
      )}
    </Card>
  );
}
