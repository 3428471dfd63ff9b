import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type DimensionValue } from 'react-native';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useHasLargeText } from '@/components/common/useLayout';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/constants/layout';
import type { Schemas } from '@/services/api/types';
import { useWeatherDescription } from './useWeatherDescription';
import { formatTemperature, getWeatherIcon } from './weatherDisplay';

const MAX_COLUMN_COUNT = 7;
const MAX_LARGE_TEXT_COLUMN_COUNT = 4;

function HourColumn({ weather, width }: { weather: Schemas['WeatherHour']; width: DimensionValue }): ReactElement {
  const { t } = useTranslation();
  const describeWeather = useWeatherDescription();
  const time = `${weather.hour}:00`;
  const percent = weather.precipitationProbability;
  const probability = percent === null ? '–' : t('weather.percent', { percent });
  const label = `${describeWeather(time, weather)}, ${t('weather.rainProbability')} ${probability}`;
  return (
    <VStack accessible role="img" aria-label={label} gap="xs" isCentered style={{ width }}>
      <Text variant="caption" tone="textMuted">
        {time}
      </Text>
      <Icon icon={getWeatherIcon(weather)} />
      <Text weight="medium">{formatTemperature(weather)}</Text>
      <Text variant="caption" tone="textMuted">
        {probability}
      </Text>
    </VStack>
  );
}

export function HourlyForecast({ hours }: { hours: Schemas['WeatherHour'][] }): ReactElement {
  const { t } = useTranslation();
  const maxColumnCount = useHasLargeText() ? MAX_LARGE_TEXT_COLUMN_COUNT : MAX_COLUMN_COUNT;
  const rowCount = Math.ceil(hours.length / maxColumnCount);
  const columnPercent = Math.floor(100 / Math.ceil(hours.length / rowCount));
  return (
    <Section title={t('weather.atSchool')} note={t('weather.withRainProbability')}>
      <Card style={styles.card}>
        {hours.map((weather) => (
          <HourColumn key={weather.hour} weather={weather} width={`${columnPercent}%`} />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0, rowGap: SPACING.md },
});
