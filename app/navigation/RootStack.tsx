import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Platform } from 'react-native';
import { attachmentsScreens } from '../attachments/screens';
import { authScreens, verifyEmailScreens } from '../auth/screens';
import { calendarScreens } from '../calendar/screens';
import { calendarExchangeScreens } from '../calendarExchange/screens';
import { classScreens } from '../classes/screens';
import { classSettingsScreens } from '../classSettings/screens';
import { gradesScreens } from '../grades/screens';
import { holidaysScreens } from '../holidays/screens';
import { legalScreens } from '../legal/screens';
import { lettersScreens } from '../letters/screens';
import { nextcloudScreens } from '../nextcloud/screens';
import { notesScreens } from '../notes/screens';
import { notificationsScreens } from '../notifications/screens';
import { overviewScreens } from '../overview/screens';
import { remindersScreens } from '../reminders/screens';
import { settingsScreens } from '../settings/screens';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { subjectsScreens } from '../subjects/screens';
import { substitutionsScreens } from '../substitutions/screens';
import { taskScreens } from '../tasks/screens';
import { timetableScreens } from '../timetable/screens';
import { timetableImportScreens } from '../timetableImport/screens';
import { trashScreens } from '../trash/screens';
import { weatherScreens } from '../weather/screens';
import { useHasActiveClass } from './conditions';
import { RootLayout } from './RootLayout';
import { ScreenFrame } from './ScreenFrame';
import { Tabs } from './Tabs';

// The first screen whose `if` holds is the start screen: Sign-in, then the tabs, then the class picker.
export const RootStack = createNativeStackNavigator({
  // In a browser, `card` collapses the covered screen, and its lists then measure and mount all their rows.
  screenOptions: { headerShown: false, presentation: Platform.OS === 'web' ? 'transparentModal' : 'card' },
  layout: ({ state, children }) => <RootLayout routes={state.routes}>{children}</RootLayout>,
  screenLayout: ({ children }) => <ScreenFrame>{children}</ScreenFrame>,
  screens: {
    ...authScreens,
    Tabs: { screen: Tabs, if: useHasActiveClass },
    ...classScreens,
    ...verifyEmailScreens,
    ...settingsScreens,
    ...legalScreens,
    ...overviewScreens,
    ...taskScreens,
    ...trashScreens,
    ...timetableScreens,
    ...subjectsScreens,
    ...timetableImportScreens,
    ...substitutionsScreens,
    ...calendarScreens,
    ...holidaysScreens,
    ...calendarExchangeScreens,
    ...weatherScreens,
    ...classSettingsScreens,
    ...attachmentsScreens,
    ...nextcloudScreens,
    ...lettersScreens,
    ...remindersScreens,
    ...notificationsScreens,
    ...gradesScreens,
    ...notesScreens,
    NotFound: { screen: NotFoundScreen, linking: '*' },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}
