import { useTranslation } from 'react-i18next';
import { DEFAULT_SCHOOL_HOURS, getSchoolDayWeather, type SchoolDayWeather } from '@/domain/weather';
import { joinPhrases } from '@/locales/joinPhrases';
import { useDateFormat } from '@/locales/useDateFormat';
import type { Resource } from '@/stores/resources';
import { useDaySummary } from '@/stores/timetable';
import { useForecast, useHomeLocation } from '@/stores/weather';

export interface ShownWeather extends SchoolDayWeather {
  /** The mandatory credit, and after a failure the time of the last forecast. */
  attribution: string;
}

/** The weather around the user's lessons on `date`. */
export function useSchoolDayWeather(date: string): Resource<ShownWeather> {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const hasHome = useHomeLocation() !== undefined;
  const schoolHours = useDaySummary(date)?.time ?? DEFAULT_SCHOOL_HOURS;
  const { data: forecast, error, retry } = useForecast(date);
  if (!forecast) {
    return { data: undefined, error, retry };
  }
  const isStale = forecast.isStale || error !== undefined;
  const attribution = joinPhrases(
    isStale && t('weather.asOf', { time: formatDate(forecast.fetchedAt, 'dateAndTime') }),
    t('weather.attribution'),
  );
  return { data: { ...getSchoolDayWeather(forecast, schoolHours, hasHome), attribution }, error, retry };
}
