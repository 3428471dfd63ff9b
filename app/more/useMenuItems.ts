import { useClassMenuItems } from '../classes/useClassMenuItems';
import { useClassSettingsMenuItems } from '../classSettings/useClassSettingsMenuItems';
import { useGradesMenuItems } from '../grades/useGradesMenuItems';
import { useHolidaysMenuItems } from '../holidays/useHolidaysMenuItems';
import { useLettersMenuItems } from '../letters/useLettersMenuItems';
import { useNextcloudMenuItems } from '../nextcloud/useNextcloudMenuItems';
import { useNotesMenuItems } from '../notes/useNotesMenuItems';
import { useNotificationsMenuItems } from '../notifications/useNotificationsMenuItems';
import { useRemindersMenuItems } from '../reminders/useRemindersMenuItems';
import { useSettingsMenuItems } from '../settings/useSettingsMenuItems';
import { useSubjectsMenuItems } from '../subjects/useSubjectsMenuItems';
import { useSubstitutionsMenuItems } from '../substitutions/useSubstitutionsMenuItems';
import { useTrashMenuItems } from '../trash/useTrashMenuItems';
import { useWeatherMenuItems } from '../weather/useWeatherMenuItems';
import type { MenuItem } from './menuItem';

/** The entries that the user has in the active class, in display order within each group. */
export function useMenuItems(): MenuItem[] {
  return [
    ...useGradesMenuItems(),
    ...useNotesMenuItems(),
    ...useLettersMenuItems(),
    ...useRemindersMenuItems(),
    ...useHolidaysMenuItems(),
    ...useClassSettingsMenuItems(),
    ...useClassMenuItems(),
    ...useSubjectsMenuItems(),
    ...useSubstitutionsMenuItems(),
    ...useNotificationsMenuItems(),
    ...useWeatherMenuItems(),
    ...useNextcloudMenuItems(),
    ...useTrashMenuItems(),
    ...useSettingsMenuItems(),
  ];
}
