import { attachmentsScreens } from '../attachments/screens';
import { useIsSignedIn } from '../navigation/conditions';
import { NextcloudScreen } from './NextcloudScreen';

export const nextcloudScreens = {
  ...attachmentsScreens,
  Nextcloud: { screen: NextcloudScreen, if: useIsSignedIn, linking: 'nextcloud' },
};
