import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/services/api/types';
import { formatTemperature } from './weatherDisplay';

/** Returns a function that puts an icon and a temperature into words for screen readers. */
export function useWeatherDescription(): (label: string, weather: Schemas['WeatherHour']) => string {
  const { t } = useTranslation();
  return (label, weather) => {
    const condition = weather.condition ? `, ${t(`weather.conditions.${weather.condition}`)}` : '';
    return `${label} ${formatTemperature(weather)}${condition}`;
  };
}
