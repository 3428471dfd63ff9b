import { useHasActiveClass, useIsAdmin } from '../navigation/conditions';
import { HolidaysScreen } from './HolidaysScreen';
import { NewSchoolFreeDayScreen } from './NewSchoolFreeDayScreen';

export const holidaysScreens = {
  Holidays: { screen: HolidaysScreen, if: useHasActiveClass, linking: 'holidays' },
  NewSchoolFreeDay: { screen: NewSchoolFreeDayScreen, if: useIsAdmin, linking: 'holidays/new' },
};
