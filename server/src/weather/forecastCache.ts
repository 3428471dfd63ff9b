import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, lt } from 'drizzle-orm';
import type { UserContext } from '../dependencies.ts';
import { ApiError } from '../http/errors.ts';
import { defineCronJob } from '../jobs/job.ts';
import { consumeAttempt } from '../rateLimits/rateLimits.ts';
import { getSchoolDate } from '../time/plainDate.ts';
import { cachedForecasts, type CachedForecastRow } from './tables.ts';
import { WeatherProviderError, type WeatherProvider } from './weatherProvider.ts';

const MAX_AGE_MINUTES = 30;
// Keeps one account from flooding the provider by moving its home location.
const MAX_PROVIDER_REQUESTS_PER_USER = 60;

type CacheKey = Pick<CachedForecastRow, 'lat' | 'lon' | 'date'>;

export interface PointForecast extends CachedForecastRow {
  isStale: boolean;
}

/** Serves the cache while it is fresh, and beyond that whenever the provider has nothing newer. */
export async function loadPointForecast(
  { db, clock, logger, userId }: UserContext,
  provider: WeatherProvider,
  key: CacheKey,
): Promise<PointForecast> {
  const { date, lat, lon } = cachedForecasts;
  const now = clock.now();
  const [cachedRow] = await db
    .select()
    .from(cachedForecasts)
    .where(and(eq(date, key.date), eq(lat, key.lat), eq(lon, key.lon)));
  if (cachedRow && cachedRow.fetchedAt > subMinutes(now, MAX_AGE_MINUTES)) {
    return { ...cachedRow, isStale: false };
  }

  await consumeAttempt(db, { key: `weather:${userId}`, maxAttempts: MAX_PROVIDER_REQUESTS_PER_USER });
  const hours = await provider.fetchHours(key, key.date).catch((error: unknown) => {
    if (!(error instanceof WeatherProviderError)) {
      throw error;
    }
    logger.warn({ reason: error.message }, 'Weather provider failed');
    return undefined;
  });
  if (!hours?.length && cachedRow && cachedRow.hours.length > 0) {
    return { ...cachedRow, isStale: true };
  }
  if (!hours) {
    throw new ApiError(502, 'weather_failed', `The weather provider failed, and date ${key.date} is not cached`);
  }
  const row = { ...key, hours, fetchedAt: now };
  await db
    .insert(cachedForecasts)
    .values(row)
    .onConflictDoUpdate({ target: [date, lat, lon], set: row });
  return { ...row, isStale: false };
}

export const purgeForecastsJob = defineCronJob('purge-forecasts', '40 3 * * *', async ({ db, clock }) => {
  await db.delete(cachedForecasts).where(lt(cachedForecasts.date, getSchoolDate(clock.now())));
});
