import type { MenuItem } from '../more/menuItem';

export function useLettersMenuItems(): MenuItem[] {
  return [];
}
