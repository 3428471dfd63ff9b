import { useGradesMenuItems } from '../grades/useGradesMenuItems';
import type { MenuItem } from '../more/menuItem';
import { useNotesMenuItems } from '../notes/useNotesMenuItems';
import { useRemindersMenuItems } from '../reminders/useRemindersMenuItems';

/** The records that belong to the user and outlast a class. */
export function usePersonalMenuItems(): MenuItem[] {
  return [...useGradesMenuItems(), ...useNotesMenuItems(), ...useRemindersMenuItems()];
}
