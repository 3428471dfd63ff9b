import { CalendarScreen } from './CalendarScreen';

export const calendarTab = { Calendar: { screen: CalendarScreen, linking: 'calendar' } };
