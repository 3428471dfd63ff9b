import type { MenuItem } from '../more/menuItem';

export function useSubjectsMenuItems(): MenuItem[] {
  return [];
}
