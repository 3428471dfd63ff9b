import type { MenuItem } from '../more/menuItem';

export function useClassSettingsMenuItems(): MenuItem[] {
  return [];
}
