import { useIsSignedIn } from '../navigation/conditions';
import { AboutScreen } from './AboutScreen';
import { LegalNoticeScreen, PrivacyScreen, TermsScreen } from './LegalTextScreens';
import { LicensesScreen } from './LicensesScreen';

export const legalScreens = {
  About: { screen: AboutScreen, if: useIsSignedIn, linking: 'about' },
  Privacy: { screen: PrivacyScreen, linking: 'privacy' },
  Terms: { screen: TermsScreen, linking: 'terms' },
  LegalNotice: { screen: LegalNoticeScreen, linking: 'legal-notice' },
  Licenses: { screen: LicensesScreen, linking: 'licenses' },
};
