import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateTimeInput } from '@/components/common/dateTimeInput/DateTimeInput';
import { ErrorText } from '@/components/common/ErrorText';
import { FORM_ROW_HEIGHT } from '@/components/common/FormRow';
import { HStack, VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { BORDER_WIDTH, RADIUS, TOUCH_TARGET_SIZE } from '@/constants/layout';
import {
  findIntervalError,
  formatClockTime,
  parseClockTime,
  type PeriodInterval,
} from '@/domain/timetable/periodTimes';
import { createThemedStyles } from '@/stores/theme';

const MIN_SHOWN_BREAK_MINUTES = 10;

interface PeriodTimeRowProps {
  period: number;
  interval: PeriodInterval;
  previousInterval: PeriodInterval | undefined;
  onStartChange: (minutes: number) => void;
  onEndChange: (minutes: number) => void;
}

export function PeriodTimeRow({
  period,
  interval,
  previousInterval,
  onStartChange,
  onEndChange,
}: PeriodTimeRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const intervalError = findIntervalError(interval, previousInterval);
  const breakMinutes = previousInterval ? interval.startMinutes - previousInterval.endMinutes : 0;
  return (
    <VStack gap="xs">
      {breakMinutes >= MIN_SHOWN_BREAK_MINUTES && (
        <Text variant="caption" tone="textMuted" align="center">
          {t('timetable.times.break', { minutes: breakMinutes })}
        </Text>
      )}
      <HStack gap="none" style={styles.row}>
        <Text weight="medium" align="center" tone={intervalError ? 'danger' : 'text'} style={styles.period}>
          {period}
        </Text>
        <View style={styles.time}>
          <DateTimeInput
            mode="time"
            label={t('timetable.times.startOf', { period })}
            value={formatClockTime(interval.startMinutes)}
            onChange={(time) => onStartChange(parseClockTime(time))}
          />
        </View>
        <View style={styles.time}>
          <DateTimeInput
            mode="time"
            label={t('timetable.times.endOf', { period })}
            value={formatClockTime(interval.endMinutes)}
            onChange={(time) => onEndChange(parseClockTime(time))}
          />
        </View>
      </HStack>
      <ErrorText message={intervalError && t(`timetable.times.errors.${intervalError}`)} />
    </VStack>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { backgroundColor: theme.surface, borderRadius: RADIUS.control },
  period: { width: TOUCH_TARGET_SIZE },
  time: {
    flex: 1,
    minHeight: FORM_ROW_HEIGHT,
    flexDirection: 'row',
    borderLeftWidth: BORDER_WIDTH,
    borderColor: theme.primary,
  },
}));
