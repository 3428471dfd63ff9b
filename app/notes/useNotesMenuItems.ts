import type { MenuItem } from '../more/menuItem';

export function useNotesMenuItems(): MenuItem[] {
  return [];
}
