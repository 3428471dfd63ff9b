import { useHasActiveClass } from '../navigation/conditions';
import { RecentlyDeletedScreen } from './RecentlyDeletedScreen';

export const trashScreens = {
  RecentlyDeleted: { screen: RecentlyDeletedScreen, if: useHasActiveClass, linking: 'recently-deleted' },
};
