import { useIsSignedIn } from '../navigation/conditions';
import { NextcloudScreen } from './NextcloudScreen';

export const nextcloudScreens = {
  Nextcloud: { screen: NextcloudScreen, if: useIsSignedIn, linking: 'nextcloud' },
};
