import type { StaticScreenProps } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/EmptyState';
import { isPlainDate } from '@/domain/plainDate';
import { getNextSchoolDay } from '@/domain/schoolCalendar';
import { useDateFormat } from '@/locales/useDateFormat';
import { useSchoolCalendar } from '@/stores/schoolCalendar';
import { useToday } from '@/stores/time';
import { useHomeLocation, useWeatherAvailability } from '@/stores/weather';
import { getErrorMessage } from '../shell/errorMessages';
import { ForecastDetail } from './ForecastDetail';
import { HomeLocationRow, HomeLocationSection } from './HomeLocationSection';

function WeatherContent({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const homeLocation = useHomeLocation();
  const { data: isAvailable, error, retry } = useWeatherAvailability();
  if (isAvailable === undefined) {
    return error ? <ErrorState message={getErrorMessage(error)} onRetry={retry} /> : <LoadingState />;
  }
  if (!isAvailable) {
    return (
      <>
        <EmptyState
          icon={CloudOff}
          showsSubjects={false}
          title={t('weather.disabledTitle')}
          message={t('weather.disabledMessage')}
        />
        {homeLocation && <HomeLocationRow town={homeLocation.town} />}
      </>
    );
  }
  return (
    <>
      <ForecastDetail date={date} />
      <HomeLocationSection />
    </>
  );
}

/** `date` defaults to the next school day. */
export function WeatherScreen({ route }: StaticScreenProps<{ date?: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const today = useToday();
  const { data: calendar } = useSchoolCalendar();
  const nextSchoolDay = calendar && getNextSchoolDay(calendar, today);
  const requestedDate = route.params?.date;
  const date = isPlainDate(requestedDate) ? requestedDate : (nextSchoolDay?.date ?? today);
  return (
    <DetailScreen title={t('weather.title')} caption={formatDate(date, 'longDay')}>
      <WeatherContent date={date} />
    </DetailScreen>
  );
}
