import { useHasActiveClass, useIsStudent } from '../navigation/conditions';
import { CalendarExchangeScreen } from './CalendarExchangeScreen';
import { CalendarImportScreen } from './import/CalendarImportScreen';

export const calendarExchangeScreens = {
  CalendarExchange: { screen: CalendarExchangeScreen, if: useHasActiveClass, linking: 'calendar/connect' },
  CalendarImport: { screen: CalendarImportScreen, if: useIsStudent, linking: 'calendar/import' },
};
