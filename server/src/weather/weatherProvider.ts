import type { WeatherHour } from './schemas.ts';

export interface Coordinates {
  lat: number;
  lon: number;
}

/** The message names the cause only. The request URL holds coordinates and must stay out of the logs. */
export class WeatherProviderError extends Error {}

export interface WeatherProvider {
  /**
   * Resolves to the known hours of `date` in Europe/Berlin, which can be none.
   * Rejects with WeatherProviderError.
   */
  fetchHours(coordinates: Coordinates, date: string): Promise<WeatherHour[]>;
}
