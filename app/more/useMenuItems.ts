import { useClassMenuItems } from '../classes/useClassMenuItems';
import { useSettingsMenuItems } from '../settings/useSettingsMenuItems';
import { useTrashMenuItems } from '../trash/useTrashMenuItems';
import type { MenuItem } from './menuItem';

/** The entries that the user has in the active class, in display order within each group. */
export function useMenuItems(): MenuItem[] {
  return [...useClassMenuItems(), ...useTrashMenuItems(), ...useSettingsMenuItems()];
}
