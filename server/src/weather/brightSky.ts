import { TZDate } from '@date-fns/tz';
import got, { RequestError } from 'got';
import { z } from 'zod';
import { getSchoolDate, SCHOOL_TIME_ZONE } from '../time/plainDate.ts';
import { weatherConditionSchema, type WeatherHour } from './schemas.ts';
import { WeatherProviderError, type Coordinates, type WeatherProvider } from './weatherProvider.ts';

// Leaves time to answer with the last forecast before the app's own timeout of 15 s.
const DEFAULT_TIMEOUT_MS = 5000;

const measurementSchema = z.number().nullable().default(null);

const recordSchema = z.object({
  timestamp: z.iso.datetime({ offset: true }).transform((timestamp) => new Date(timestamp)),
  temperature: measurementSchema,
  precipitation: measurementSchema,
  precipitation_probability: measurementSchema,
  icon: weatherConditionSchema.nullable().catch(null),
});

const responseSchema = z.object({ weather: z.array(recordSchema) });

function convertToWeatherHour(record: z.infer<typeof recordSchema>): WeatherHour {
  return {
    hour: new TZDate(record.timestamp, SCHOOL_TIME_ZONE).getHours(),
    temperature: record.temperature,
    precipitation: record.precipitation,
    precipitationProbability: record.precipitation_probability,
    condition: record.icon,
  };
}

/** The operator chooses `apiUrl`, which can be on a private network, so requests bypass the outbound client. */
export function createBrightSkyProvider(apiUrl: string, timeoutMs = DEFAULT_TIMEOUT_MS): WeatherProvider {
  const client = got.extend({
    prefixUrl: apiUrl,
    headers: { 'user-agent': 'Ranzen' },
    timeout: { request: timeoutMs },
    retry: { limit: 0 },
  });

  async function fetchBody({ lat, lon }: Coordinates, date: string): Promise<unknown> {
    try {
      return await client.get('weather', { searchParams: { lat, lon, date, tz: SCHOOL_TIME_ZONE } }).json();
    } catch (error) {
      if (!(error instanceof RequestError)) {
        throw error;
      }
      const status = error.response?.statusCode;
      // Bright Sky answers 404 when no station covers the position and date.
      if (status === 404) {
        return { weather: [] };
      }
      throw new WeatherProviderError(`Bright Sky request failed with code ${error.code} and status ${status}`);
    }
  }

  return {
    async fetchHours(coordinates, date) {
      const response = responseSchema.safeParse(await fetchBody(coordinates, date));
      if (!response.success) {
        throw new WeatherProviderError(`Bright Sky response is invalid: ${z.prettifyError(response.error)}`);
      }
      // The response also holds midnight of the following day.
      return response.data.weather
        .filter(({ timestamp }) => getSchoolDate(timestamp) === date)
        .map(convertToWeatherHour);
    },
  };
}
