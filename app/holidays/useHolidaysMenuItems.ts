import type { MenuItem } from '../more/menuItem';

export function useHolidaysMenuItems(): MenuItem[] {
  return [];
}
