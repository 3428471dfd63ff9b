import { buildForecast, buildWeatherHour } from '@/test/calendarBuilders';
import { getSchoolDayWeather } from './weather';

const SCHOOL_HOURS = { startTime: '08:00', endTime: '13:20' };

const buildDay = (temperature) => Array.from({ length: 24 }, (_, hour) => buildWeatherHour({ hour, temperature }));
const FULL_FORECAST = buildForecast({ home: buildDay(1), route: buildDay(2), school: buildDay(3) });

const listStops = (forecast, schoolHours, hasHome) =>
  getSchoolDayWeather(forecast, schoolHours, hasHome).stops.map(({ name, weather }) => [
    name,
    weather.hour,
    weather.temperature,
  ]);
const getSchoolWeather = (hourOverrides) =>
  getSchoolDayWeather(buildForecast({ school: hourOverrides.map(buildWeatherHour) }), SCHOOL_HOURS, false);

describe('the stops', () => {
  it('take the hour that ends after their time', () => {
    expect(listStops(FULL_FORECAST, { startTime: '08:20', endTime: '12:50' }, true)).toEqual([
      ['home', 8, 1],
      ['route', 9, 2],
      ['school', 9, 3],
      ['returnRoute', 14, 2],
    ]);
  });

  it("use only the school's weather without a home", () => {
    expect(listStops(FULL_FORECAST, SCHOOL_HOURS, false)).toEqual([
      ['school', 8, 3],
      ['returnRoute', 14, 3],
    ]);
  });

  it('fall back to an adjacent hour when theirs has no values', () => {
    const { stops } = getSchoolWeather([{ temperature: null, condition: null }, { hour: 9 }]);

    expect(stops).toMatchObject([{ name: 'school', weather: { hour: 9 } }]);
  });

  it('are left out when no hour is near', () => {
    expect(getSchoolWeather([{ hour: 11 }]).stops).toEqual([]);
  });
});

describe('the hint', () => {
  it.each([
    [{}, undefined],
    [{ temperature: null, precipitation: null, precipitationProbability: null }, undefined],
    [{ precipitation: 0.1, precipitationProbability: 49 }, undefined],
    [{ precipitation: 0.2 }, 'rain'],
    [{ precipitationProbability: 50 }, 'rain'],
    [{ condition: 'rain', temperature: 30 }, 'rain'],
    [{ temperature: 0 }, 'frost'],
    [{ temperature: 28 }, 'heat'],
    [{ temperature: -1, condition: 'rain' }, 'ice'],
    [{ temperature: -1, condition: 'snow', precipitation: 1 }, 'snow'],
    [{ condition: 'thunderstorm', precipitation: 5 }, 'thunderstorm'],
  ])('for %j is %s', (overrides, expectedHint) => {
    expect(getSchoolWeather([overrides]).hint).toBe(expectedHint);
  });

  it('warns of rain on the way back', () => {
    expect(getSchoolWeather([{}, { hour: 14, condition: 'rain' }]).hint).toBe('rain');
  });

  it('ignores rain in the evening', () => {
    expect(getSchoolWeather([{}, { hour: 18, condition: 'rain' }]).hint).toBeUndefined();
  });
});
