import { parseISO } from 'date-fns/parseISO';
import type { Schemas } from '@/services/api/types';
import type { Clock } from '@/services/clock';
import type { WeatherSource } from '@/services/weather/types';

const HOURS_PER_DAY = 24;
const MORNING_HOUR = 8;
const CLEARING_HOUR = 11;
const WARMEST_HOUR = 14;
const MORNING_TEMPERATURES_BY_MONTH = [1, 1, 4, 7, 11, 15, 17, 16, 12, 9, 5, 2];

/** A day with `morningCondition` that clears up towards noon. */
function buildHours(
  morningTemperature: number,
  morningCondition: Schemas['WeatherCondition'],
): Schemas['WeatherHour'][] {
  const maxTemperature = morningTemperature + WARMEST_HOUR - MORNING_HOUR;
  return Array.from({ length: HOURS_PER_DAY }, (_, hour) => {
    const condition = hour < CLEARING_HOUR ? morningCondition : 'partly-cloudy-day';
    const isRaining = condition === 'rain';
    return {
      hour,
      condition,
      temperature: Math.max(morningTemperature, maxTemperature - Math.abs(WARMEST_HOUR - hour)),
      precipitation: isRaining ? 0.8 : 0,
      precipitationProbability: isRaining ? 80 : 10,
    };
  });
}

/** Returns one fixed forecast per month: in January at 8:00 it is 1 °C at home, 2 °C on the route and 3 °C at school. */
export function createFakeWeatherSource(clock: Clock): WeatherSource {
  return {
    checkAvailability: () => Promise.resolve(true),
    fetchForecast(_api, { date }) {
      const homeTemperature = MORNING_TEMPERATURES_BY_MONTH[parseISO(date).getMonth()] ?? 0;
      return Promise.resolve({
        date,
        fetchedAt: clock.now().toISOString(),
        isStale: false,
        home: buildHours(homeTemperature, 'cloudy'),
        route: buildHours(homeTemperature + 1, 'rain'),
        school: buildHours(homeTemperature + 2, 'rain'),
      });
    },
  };
}
