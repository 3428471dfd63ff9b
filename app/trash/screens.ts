import { useIsStudent } from '../navigation/conditions';
import { RecentlyDeletedScreen } from './RecentlyDeletedScreen';

export const trashScreens = {
  RecentlyDeleted: { screen: RecentlyDeletedScreen, if: useIsStudent, linking: 'recently-deleted' },
};
