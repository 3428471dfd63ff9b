import { useIsAdmin } from '../navigation/conditions';
import { TimetableImportScreen } from './TimetableImportScreen';

export const timetableImportScreens = {
  TimetableImport: { screen: TimetableImportScreen, if: useIsAdmin, linking: 'timetable/import' },
};
