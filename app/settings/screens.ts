import { useIsSignedIn } from '../navigation/conditions';
import { LanguageScreen } from './LanguageScreen';

export const settingsScreens = {
  Language: { screen: LanguageScreen, if: useIsSignedIn, linking: 'settings/language' },
};
