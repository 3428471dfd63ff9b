import { getFocusedRouteNameFromRoute, type Route } from '@react-navigation/native';
import { calendarScreens } from '../calendar/screens';
import { calendarExchangeScreens } from '../calendarExchange/screens';
import { classSettingsScreens } from '../classSettings/screens';
import { gradesScreens } from '../grades/screens';
import { holidaysScreens } from '../holidays/screens';
import { lettersScreens } from '../letters/screens';
import { notesScreens } from '../notes/screens';
import { overviewScreens } from '../overview/screens';
import { remindersScreens } from '../reminders/screens';
import { substitutionsScreens } from '../substitutions/screens';
import { taskScreens } from '../tasks/screens';
import { timetableScreens } from '../timetable/screens';
import { timetableImportScreens } from '../timetableImport/screens';

/** The stack screens that belong to each sidebar link. All others belong to Settings, which is the tab More. */
const SCREENS_BY_LINK = {
  Overview: overviewScreens,
  Timetable: { ...timetableScreens, ...timetableImportScreens, ...substitutionsScreens },
  Tasks: taskScreens,
  Calendar: { ...calendarScreens, ...calendarExchangeScreens },
  Grades: gradesScreens,
  Notes: notesScreens,
  Letters: lettersScreens,
  Reminders: remindersScreens,
  Holidays: holidaysScreens,
  ClassSettings: classSettingsScreens,
};

/** Returns the screen name of the link that the sidebar highlights for the root stack's `routes`. */
export function getSelectedLinkName(routes: Route<string>[]): string {
  // A picture belongs to the screen that opened it.
  const route = routes.findLast(({ name }) => name !== 'ImageViewer');
  if (!route || route.name === 'Tabs') {
    return (route && getFocusedRouteNameFromRoute(route)) ?? 'Overview';
  }
  return Object.entries(SCREENS_BY_LINK).find(([, screens]) => route.name in screens)?.[0] ?? 'More';
}
