import { useHasActiveClass } from '../navigation/conditions';
import { EditReminderScreen } from './editor/EditReminderScreen';
import { NewReminderScreen } from './editor/NewReminderScreen';
import { RemindersScreen } from './RemindersScreen';

export const remindersScreens = {
  Reminders: { screen: RemindersScreen, if: useHasActiveClass, linking: 'reminders' },
  NewReminder: { screen: NewReminderScreen, if: useHasActiveClass, linking: 'reminders/new' },
  EditReminder: { screen: EditReminderScreen, if: useHasActiveClass, linking: 'reminders/:reminderId' },
};
