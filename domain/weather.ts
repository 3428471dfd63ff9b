import type { Schemas } from '@/services/api/types';

type Forecast = Schemas['Forecast'];
type WeatherHour = Schemas['WeatherHour'];

const MINUTES_PER_HOUR = 60;
const COMMUTE_MINUTES = 30;
const FROST_MAX_CELSIUS = 0;
const HEAT_MIN_CELSIUS = 28;
const RAIN_MIN_MILLIMETERS = 0.2;
const RAIN_MIN_PERCENT = 50;

/** When the first lesson begins and the last one ends, as HH:mm. */
export interface SchoolHours {
  startTime: string;
  endTime: string;
}

/** Applies to a day without lessons in the timetable. */
export const DEFAULT_SCHOOL_HOURS: SchoolHours = { startTime: '08:00', endTime: '13:15' };

export interface RouteStop {
  name: 'home' | 'route' | 'school' | 'returnRoute';
  weather: WeatherHour;
}

export type WeatherHint = 'thunderstorm' | 'snow' | 'ice' | 'rain' | 'frost' | 'heat';

export interface SchoolDayWeather {
  /** In the order of the day. A stop without a forecast is left out. */
  stops: RouteStop[];
  /** The hours at school, from leaving home until being back. */
  hours: WeatherHour[];
  hint: WeatherHint | undefined;
}

/** A record reports the precipitation of the preceding hour, so 07:30 belongs to hour 8. */
function getRecordHour(time: string, offsetMinutes: number): number {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return Math.ceil(hours + (minutes + offsetMinutes) / MINUTES_PER_HOUR);
}

function hasValues({ temperature, condition }: WeatherHour): boolean {
  return temperature !== null || condition !== null;
}

/** Falls back to an adjacent hour if `targetHour` is missing or has no values. */
function findHour(hours: WeatherHour[], targetHour: number): WeatherHour | undefined {
  const candidates = hours.filter((weather) => hasValues(weather) && Math.abs(weather.hour - targetHour) <= 1);
  return candidates.find(({ hour }) => hour === targetHour) ?? candidates[0];
}

function hasPrecipitation({ condition, precipitation, precipitationProbability }: WeatherHour): boolean {
  return (
    condition === 'rain' ||
    condition === 'sleet' ||
    condition === 'hail' ||
    (precipitation ?? 0) >= RAIN_MIN_MILLIMETERS ||
    (precipitationProbability ?? 0) >= RAIN_MIN_PERCENT
  );
}

function hasFrost({ temperature }: WeatherHour): boolean {
  return temperature !== null && temperature <= FROST_MAX_CELSIUS;
}

/** Ordered by priority: the first rule that matches any hour gives the hint. */
const HINT_RULES: { hint: WeatherHint; matches: (weather: WeatherHour) => boolean }[] = [
  { hint: 'thunderstorm', matches: ({ condition }) => condition === 'thunderstorm' },
  { hint: 'snow', matches: ({ condition }) => condition === 'snow' },
  { hint: 'ice', matches: (weather) => hasPrecipitation(weather) && hasFrost(weather) },
  { hint: 'rain', matches: hasPrecipitation },
  { hint: 'frost', matches: hasFrost },
  { hint: 'heat', matches: ({ temperature }) => temperature !== null && temperature >= HEAT_MIN_CELSIUS },
];

export function getSchoolDayWeather(
  forecast: Forecast,
  { startTime, endTime }: SchoolHours,
  hasHome: boolean,
): SchoolDayWeather {
  // A cached forecast can still cover a home that the user has removed since.
  const { home, route } = hasHome ? forecast : { home: [], route: [] };
  const departureHour = getRecordHour(startTime, -COMMUTE_MINUTES);
  const returnHour = getRecordHour(endTime, COMMUTE_MINUTES / 2);
  const candidates: [RouteStop['name'], WeatherHour | undefined][] = [
    ['home', findHour(home, departureHour)],
    ['route', findHour(route, getRecordHour(startTime, -COMMUTE_MINUTES / 2))],
    ['school', findHour(forecast.school, getRecordHour(startTime, 0))],
    ['returnRoute', findHour(route, returnHour) ?? findHour(forecast.school, returnHour) ?? findHour(home, returnHour)],
  ];
  const stops = candidates.flatMap(([name, weather]) => (weather ? { name, weather } : []));
  const hours = forecast.school.filter(
    (weather) => hasValues(weather) && weather.hour >= departureHour && weather.hour <= returnHour,
  );
  const relevantHours = [...stops.map(({ weather }) => weather), ...hours];
  return { stops, hours, hint: HINT_RULES.find(({ matches }) => relevantHours.some(matches))?.hint };
}
