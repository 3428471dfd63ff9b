import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { authScreens, verifyEmailScreens } from '../auth/screens';
import { classScreens } from '../classes/screens';
import { settingsScreens } from '../settings/screens';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { taskScreens } from '../tasks/screens';
import { trashScreens } from '../trash/screens';
import { useHasActiveClass } from './conditions';
import { RootLayout } from './RootLayout';
import { ScreenFrame } from './ScreenFrame';
import { Tabs } from './Tabs';

// The first screen whose `if` holds is the start screen: Sign-in, then the tabs, then the class picker.
export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  layout: ({ state, children }) => <RootLayout routes={state.routes}>{children}</RootLayout>,
  screenLayout: ({ children }) => <ScreenFrame>{children}</ScreenFrame>,
  screens: {
    ...authScreens,
    Tabs: { screen: Tabs, if: useHasActiveClass },
    ...classScreens,
    ...verifyEmailScreens,
    ...settingsScreens,
    ...taskScreens,
    ...trashScreens,
    NotFound: { screen: NotFoundScreen, linking: '*' },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}
