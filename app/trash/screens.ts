import { useIsSignedIn } from '../navigation/conditions';
import { RecentlyDeletedScreen } from './RecentlyDeletedScreen';

export const trashScreens = {
  RecentlyDeleted: { screen: RecentlyDeletedScreen, if: useIsSignedIn, linking: 'recently-deleted' },
};
