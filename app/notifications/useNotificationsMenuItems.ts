import type { MenuItem } from '../more/menuItem';

export function useNotificationsMenuItems(): MenuItem[] {
  return [];
}
