import type { MenuItem } from '../more/menuItem';

export function useRemindersMenuItems(): MenuItem[] {
  return [];
}
