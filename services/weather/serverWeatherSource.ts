import { unwrapData } from '../api/apiClient';
import type { WeatherSource } from './types';

/** Asks our server, so that the weather provider never sees a user's IP address. */
export const serverWeatherSource: WeatherSource = {
  async checkAvailability(api) {
    const { isAvailable } = await unwrapData(api.GET('/weather-availability'));
    return isAvailable;
  },
  fetchForecast(api, { classId, date }) {
    return unwrapData(api.GET('/classes/{classId}/weather', { params: { path: { classId }, query: { date } } }));
  },
};
