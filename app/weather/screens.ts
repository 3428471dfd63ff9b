import { useHasActiveClass } from '../navigation/conditions';
import { WeatherScreen } from './WeatherScreen';

export const weatherScreens = {
  Weather: { screen: WeatherScreen, if: useHasActiveClass, linking: 'weather' },
};
