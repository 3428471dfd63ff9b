import { useIsSignedIn } from '../navigation/conditions';
import { EditReminderScreen } from './editor/EditReminderScreen';
import { NewReminderScreen } from './editor/NewReminderScreen';
import { RemindersScreen } from './RemindersScreen';

export const remindersScreens = {
  Reminders: { screen: RemindersScreen, if: useIsSignedIn, linking: 'reminders' },
  NewReminder: { screen: NewReminderScreen, if: useIsSignedIn, linking: 'reminders/new' },
  EditReminder: { screen: EditReminderScreen, if: useIsSignedIn, linking: 'reminders/:reminderId' },
};
