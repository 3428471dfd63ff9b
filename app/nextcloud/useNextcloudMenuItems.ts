import type { MenuItem } from '../more/menuItem';

export function useNextcloudMenuItems(): MenuItem[] {
  return [];
}
