import type { MenuItem } from '../more/menuItem';

export function useSubstitutionsMenuItems(): MenuItem[] {
  return [];
}
