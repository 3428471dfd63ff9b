import type { MenuItem } from '../more/menuItem';

export function useWeatherMenuItems(): MenuItem[] {
  return [];
}
