import { getISODay } from 'date-fns/getISODay';
import { parsePlainDate } from '@/domain/plainDate';
import { unwrapData } from '@/services/api/apiClient';
import type { Schemas } from '@/services/api/types';
import { useActiveClass, useSchool } from './classes';
import { useRecord } from './records';
import { useResource, type Resource } from './resources';
import { useServices } from './services';
import { useSession } from './session';
import { useNow, useToday } from './time';

const REFRESH_INTERVAL_MS = 30 * 60_000;

interface HomeLocationWrites {
  setHomeLocation: (body: Schemas['HomeLocationInput']) => Promise<unknown>;
  deleteHomeLocation: () => Promise<unknown>;
}

/** Whether the source has weather at all. Checked daily. */
export function useWeatherAvailability(): Resource<boolean> {
  const { weatherSource } = useServices();
  const { api } = useSession();
  return useResource('weatherAvailability', useToday(), () => weatherSource.checkAvailability(api));
}

export function useHomeLocation(): Schemas['HomeLocation'] | undefined {
  const { userId } = useSession();
  const homeLocation = useRecord('homeLocations', userId, userId);
  return homeLocation?.deleted ? undefined : homeLocation;
}

/** Both writes need a connection. */
export function useHomeLocationWrites(): HomeLocationWrites {
  const { api, sync } = useSession();
  return {
    setHomeLocation: (body) => sync.cacheResponse('homeLocations', unwrapData(api.PUT('/me/home-location', { body }))),
    deleteHomeLocation: () => sync.cacheResponse('homeLocations', unwrapData(api.DELETE('/me/home-location'))),
  };
}

/** The forecast for `date` on the way to the active class's school. After a failure, `data` is the last one. */
export function useForecast(date: string): Resource<Schemas['Forecast']> {
  const { weatherSource } = useServices();
  const { api } = useSession();
  const { classId, schoolClass } = useActiveClass();
  const school = useSchool(schoolClass.schoolId);
  const homeLocation = useHomeLocation();
  const intervalIndex = Math.floor(useNow().getTime() / REFRESH_INTERVAL_MS);
  // Keyed by weekday, so that a class stores at most seven forecasts.
  const resource = useResource(
    `${classId}/weather/${getISODay(parsePlainDate(date))}`,
    [date, intervalIndex, homeLocation?.revision, school?.lat, school?.lon].join('/'),
    () => weatherSource.fetchForecast(api, { classId, date }),
  );
  return { ...resource, data: resource.data?.date === date ? resource.data : undefined };
}
