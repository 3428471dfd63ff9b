import { useIsSignedIn } from '../navigation/conditions';
import { ClassChangeScreen } from './ClassChangeScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

export const notificationsScreens = {
  NotificationSettings: { screen: NotificationSettingsScreen, if: useIsSignedIn, linking: 'notifications' },
  ClassChange: { screen: ClassChangeScreen, if: useIsSignedIn, linking: 'open/:classId/:targetType' },
};
