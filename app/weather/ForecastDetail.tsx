import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { Row } from '@/components/common/Row';
import { Spinner } from '@/components/common/Spinner';
import { Text } from '@/components/common/Text';
import { EmptyRow } from '@/components/ui/EmptyRow';
import { useActiveClass, useSchool } from '@/stores/classes';
import { HourlyForecast } from './HourlyForecast';
import { RouteStops } from './RouteStops';
import { useSchoolDayWeather } from './useSchoolDayWeather';

export function ForecastDetail({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const school = useSchool(useActiveClass().schoolClass.schoolId);
  const { data, error, retry } = useSchoolDayWeather(date);
  const failureRow = (
    <EmptyRow
      icon={CloudOff}
      message={t('weather.unreachable')}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );

  if (!data) {
    return error ? failureRow : <Row icon={CloudSun} title={t('weather.loading')} trailing={<Spinner />} />;
  }
  const { stops, hours, hint, attribution } = data;
  if (stops.length === 0) {
    return <EmptyRow icon={CloudSun} message={t(school?.lat === null ? 'weather.noTown' : 'weather.noForecast')} />;
  }
  return (
    <>
      <Card>
        {hint && <Text variant="title">{t(`weather.hints.${hint}`)}</Text>}
        <RouteStops stops={stops} tone="text" />
        <Divider />
        <Text variant="caption" tone="textMuted">
          {attribution}
        </Text>
      </Card>
      {error !== undefined && failureRow}
      {hours.length > 0 && <HourlyForecast hours={hours} />}
    </>
  );
}
