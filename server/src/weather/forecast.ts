import { min } from 'date-fns/min';
import { ROLES } from '../classes/roles.ts';
import type { UserContext } from '../dependencies.ts';
import { ApiError } from '../http/errors.ts';
import { schoolCollection } from '../schools/collections.ts';
import { loadAccess, requireRole } from '../sync/access.ts';
import { getRow, selectRowsById } from '../sync/collection.ts';
import { addPlainDays, getSchoolDate } from '../time/plainDate.ts';
import { homeLocationCollection } from './collections.ts';
import { findCoordinates, getMidpoint, roundCoordinates } from './coordinates.ts';
import { loadPointForecast, type PointForecast } from './forecastCache.ts';
import type { Forecast } from './schemas.ts';
import type { Coordinates, WeatherProvider } from './weatherProvider.ts';

// A grid of about 5 km: finer than the network of weather stations, and too coarse to identify a home.
const GRID_STEPS_PER_DEGREE = 20;
const FORECAST_DAY_COUNT = 10;

type PointLoader = (coordinates: Coordinates | undefined) => Promise<PointForecast | undefined>;

/** The returned function loads each grid point once, and nothing for a `date` outside the forecast range. */
function createPointLoader(context: UserContext, provider: WeatherProvider, date: string): PointLoader {
  const today = getSchoolDate(context.clock.now());
  const isInRange = date >= today && date <= addPlainDays(today, FORECAST_DAY_COUNT);
  const forecastsByPoint = new Map<string, Promise<PointForecast>>();
  return async (coordinates) => {
    if (!coordinates || !isInRange) {
      return undefined;
    }
    const { lat, lon } = roundCoordinates(coordinates, GRID_STEPS_PER_DEGREE);
    const pointKey = `${lat}/${lon}`;
    const forecast = forecastsByPoint.get(pointKey) ?? loadPointForecast(context, provider, { lat, lon, date });
    forecastsByPoint.set(pointKey, forecast);
    return forecast;
  };
}

export async function getForecast(context: UserContext, classId: string, date: string): Promise<Forecast> {
  const { db, clock, userId, weatherProvider } = context;
  const { schoolId } = requireRole(await loadAccess(db, userId), classId, ROLES);
  if (!weatherProvider) {
    throw new ApiError(404, 'weather_disabled', 'WEATHER_API_URL is not set');
  }
  const [homeRow] = await selectRowsById(db, homeLocationCollection, userId, [userId]);
  const homePoint = findCoordinates(homeRow);
  const schoolPoint = findCoordinates(await getRow(db, schoolCollection, schoolId));
  const routePoint = homePoint && schoolPoint && getMidpoint(homePoint, schoolPoint);

  const loadPoint = createPointLoader(context, weatherProvider, date);
  const [home, route, school] = await Promise.all([homePoint, routePoint, schoolPoint].map(loadPoint));
  const parts = [home, route, school].filter((part) => part !== undefined);
  return {
    date,
    fetchedAt: min([clock.now(), ...parts.map(({ fetchedAt }) => fetchedAt)]).toISOString(),
    isStale: parts.some(({ isStale }) => isStale),
    home: home?.hours ?? [],
    route: route?.hours ?? [],
    school: school?.hours ?? [],
  };
}
