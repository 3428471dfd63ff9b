import { useIsAdmin } from '../navigation/conditions';
import { TimetableEditorScreen } from './editor/TimetableEditorScreen';
import { PeriodTimesScreen } from './settings/PeriodTimesScreen';

export const timetableScreens = {
  TimetableEditor: { screen: TimetableEditorScreen, if: useIsAdmin, linking: 'timetable/edit' },
  PeriodTimes: { screen: PeriodTimesScreen, if: useIsAdmin, linking: 'timetable/times' },
};
