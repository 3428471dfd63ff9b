import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Icon } from '@/components/common/Icon';
import { HStack, VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useHasLargeText } from '@/components/common/useLayout';
import { BORDER_WIDTH, SPACING } from '@/constants/layout';
import type { RouteStop } from '@/domain/weather';
import { useTheme } from '@/stores/theme';
import { useWeatherDescription } from './useWeatherDescription';
import { formatTemperature, getWeatherIcon } from './weatherDisplay';

interface RouteStopsProps {
  stops: RouteStop[];
  tone: 'text' | 'onSummaryCard';
}

/** The stops of the school day from left to right, joined by a dashed line. Large text gets two columns instead. */
export function RouteStops({ stops, tone }: RouteStopsProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const describeWeather = useWeatherDescription();
  const hasLargeText = useHasLargeText();
  return (
    <HStack gap="xs" wraps style={styles.stops}>
      {stops.map(({ name, weather }, index) => (
        <Fragment key={name}>
          {index > 0 && !hasLargeText && (
            <View aria-hidden style={styles.connector}>
              <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
                <Line x1="0" x2="100%" y1="50%" y2="50%" stroke={theme[tone]} strokeDasharray="3 3" />
              </Svg>
            </View>
          )}
          <VStack
            accessible
            role="img"
            aria-label={describeWeather(t(`weather.stops.${name}`), weather)}
            gap="none"
            isCentered
            style={hasLargeText && styles.column}
          >
            <HStack gap="xs">
              <Icon icon={getWeatherIcon(weather)} tone={tone} size={24} />
              <Text weight="medium" tone={tone}>
                {formatTemperature(weather)}
              </Text>
            </HStack>
            <Text variant="caption" tone={tone}>
              {t(`weather.stops.${name}`)}
            </Text>
          </VStack>
        </Fragment>
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({
  stops: { alignItems: 'flex-start' },
  column: { flexBasis: '45%', flexGrow: 1 },
  connector: { flex: 1, height: BORDER_WIDTH, marginTop: SPACING.md, opacity: 0.5 },
});
