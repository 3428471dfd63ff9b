import type { ApiClient } from '../api/apiClient';
import type { Schemas } from '../api/types';

export interface ForecastRequest {
  classId: string;
  date: string;
}

/** `api` carries the session of the user whose home the forecast covers. */
export interface WeatherSource {
  /** Resolves to false if the app must leave weather out. */
  checkAvailability(api: ApiClient): Promise<boolean>;
  fetchForecast(api: ApiClient, request: ForecastRequest): Promise<Schemas['Forecast']>;
}
