import { useIsSignedIn } from '../navigation/conditions';
import { AccountScreen } from './account/AccountScreen';
import { ChangeEmailScreen } from './account/ChangeEmailScreen';
import { ChangeNameScreen } from './account/ChangeNameScreen';
import { ChangePasswordScreen } from './account/ChangePasswordScreen';
import { DeleteAccountScreen } from './account/DeleteAccountScreen';
import { UserDataScreen } from './account/UserDataScreen';
import { AppearanceScreen } from './AppearanceScreen';
import { LanguageScreen } from './LanguageScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsScreens = {
  Settings: { screen: SettingsScreen, if: useIsSignedIn, linking: 'settings' },
  Language: { screen: LanguageScreen, if: useIsSignedIn, linking: 'settings/language' },
  Appearance: { screen: AppearanceScreen, if: useIsSignedIn, linking: 'settings/appearance' },
  Account: { screen: AccountScreen, if: useIsSignedIn, linking: 'account' },
  ChangeName: { screen: ChangeNameScreen, if: useIsSignedIn, linking: 'account/name' },
  ChangeEmail: { screen: ChangeEmailScreen, if: useIsSignedIn, linking: 'account/email' },
  ChangePassword: { screen: ChangePasswordScreen, if: useIsSignedIn, linking: 'account/password' },
  UserData: { screen: UserDataScreen, if: useIsSignedIn, linking: 'account/data' },
  DeleteAccount: { screen: DeleteAccountScreen, if: useIsSignedIn, linking: 'account/delete' },
};
