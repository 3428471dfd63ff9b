import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/common/Row';
import type { HolidayEntry } from '@/domain/holidays';
import { countDaysBetween } from '@/domain/plainDate';
import { joinPhrases } from '@/locales/joinPhrases';
import { formatDateRange, useDateFormat } from '@/locales/useDateFormat';
import { useTheme } from '@/stores/theme';
import { getHolidayColors, HOLIDAY_ICONS } from './holidayStyle';

interface HolidayRowProps {
  holiday: HolidayEntry;
  isFilled: boolean;
  onPress?: () => void;
  trailingControl?: ReactNode;
}

export function HolidayRow({ holiday, isFilled, ...rowProps }: HolidayRowProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const { color, fillColor } = getHolidayColors(useTheme());
  const { kind, name, startDate, endDate } = holiday;
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  const subtitle =
    dayCount === 1
      ? joinPhrases(formatDate(startDate, 'shortDay'), t(`holidays.kinds.${kind}`))
      : joinPhrases(formatDateRange(formatDate, startDate, endDate), t('holidays.dayCount', { count: dayCount }));
  return (
    <Row
      {...rowProps}
      icon={HOLIDAY_ICONS[kind]}
      iconColor={color}
      title={name}
      subtitle={subtitle}
      style={[{ borderColor: color }, isFilled && { backgroundColor: fillColor }]}
    />
  );
}
