import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Marker } from '@/components/common/Marker';
import { HStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { BORDER_WIDTH, SPACING } from '@/constants/layout';
import type { Schemas } from '@/services/api/types';
import { createThemedStyles, useTheme } from '@/stores/theme';
import { getHolidayColors } from '../../holidays/holidayStyle';
import { useIsStudent } from '../../navigation/conditions';
import { getEventStyle } from '../eventStyle';

function LegendItem({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <HStack gap="xs">
      {children}
      <Text variant="caption" tone="textMuted">
        {label}
      </Text>
    </HStack>
  );
}

export function Legend(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const visibilities: Schemas['Event']['visibility'][] = useIsStudent()
    ? ['class', 'school', 'private']
    : ['class', 'school'];
  return (
    <HStack aria-hidden gap="none" isCentered wraps style={styles.legend}>
      <LegendItem label={t('calendar.legend.exam')}>
        <Marker shape="diamond" color={theme.textMuted} />
      </LegendItem>
      {visibilities.map((visibility) => {
        const { shape, color } = getEventStyle(theme, visibility);
        return (
          <LegendItem key={visibility} label={t(`calendar.legend.${visibility}`)}>
            <Marker shape={shape} color={color} />
          </LegendItem>
        );
      })}
      <LegendItem label={t('calendar.legend.holidays')}>
        <View style={styles.band} />
      </LegendItem>
    </HStack>
  );
}

const useStyles = createThemedStyles((theme) => ({
  legend: { columnGap: SPACING.md, paddingVertical: SPACING.xs },
  band: {
    width: SPACING.lg,
    height: 10,
    borderRadius: 2,
    borderWidth: BORDER_WIDTH,
    borderColor: getHolidayColors(theme).color,
    backgroundColor: getHolidayColors(theme).fillColor,
  },
}));
