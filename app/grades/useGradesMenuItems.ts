import type { MenuItem } from '../more/menuItem';

export function useGradesMenuItems(): MenuItem[] {
  return [];
}
