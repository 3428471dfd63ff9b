import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Spinner } from '@/components/common/Spinner';
import { HStack, VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useWeatherAvailability } from '@/stores/weather';
import { RouteStops } from './RouteStops';
import { useSchoolDayWeather } from './useSchoolDayWeather';

function ForecastStrip({ date }: { date: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, error, retry } = useSchoolDayWeather(date);

  if (!data) {
    return (
      <Touchable label={null} onPress={retry} style={styles.status}>
        {error ? <Icon icon={CloudOff} tone="onSummaryCard" /> : <Spinner tone="onSummaryCard" />}
        <Text variant="secondary" tone="onSummaryCard">
          {t(error ? 'weather.failed' : 'weather.loading')}
        </Text>
      </Touchable>
    );
  }
  const { stops, hint, attribution } = data;
  if (stops.length === 0) {
    return null;
  }

  return (
    <Touchable label={null} onPress={() => navigation.navigate('Weather', { date })} style={styles.strip}>
      <RouteStops stops={stops} tone="onSummaryCard" />
      <HStack>
        <VStack gap="none" fills>
          {hint && (
            <Text variant="secondary" weight="medium" tone="onSummaryCard">
              {t(`weather.hints.${hint}`)}
            </Text>
          )}
          <Text variant="caption" tone="onSummaryCard" style={styles.attribution}>
            {attribution}
          </Text>
        </VStack>
        <Icon icon={ChevronRight} tone="onSummaryCard" size={18} />
      </HStack>
    </Touchable>
  );
}

/** The weather of `date` for the Overview's summary card. Renders nothing if there is no forecast for that day. */
export function WeatherStrip({ date }: { date: string }): ReactElement | null {
  return useWeatherAvailability().data ? <ForecastStrip date={date} /> : null;
}

const styles = StyleSheet.create({
  strip: { gap: SPACING.sm, paddingTop: 2 },
  status: { minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  attribution: { opacity: 0.85 },
});
