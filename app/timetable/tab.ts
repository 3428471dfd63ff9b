import { TimetableScreen } from './TimetableScreen';

export const timetableTab = { Timetable: { screen: TimetableScreen, linking: 'timetable' } };
