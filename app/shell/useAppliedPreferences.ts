import { useLocales } from 'expo-localization';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useLayoutEffect } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { PALETTES } from '@/constants/palettes';
import { i18n } from '@/locales/i18n';
import { usePreferences } from '@/stores/preferences';
import { setTheme } from '@/stores/theme';
import { useDocumentAttributes } from './browserPage';

/** Applies the chosen theme and language, or the system's where none is chosen. */
export function useAppliedPreferences(): void {
  const preferredLocale = usePreferences((state) => state.locale);
  const preferredColorScheme = usePreferences((state) => state.colorScheme);
  const paletteName = usePreferences((state) => state.paletteName);

  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preferredColorScheme === 'system' ? systemColorScheme : preferredColorScheme;
  const theme = PALETTES[paletteName][colorScheme];
  const systemLocale = useLocales().find(({ languageCode }) => languageCode === 'de' || languageCode === 'en');
  const locale = preferredLocale ?? systemLocale?.languageCode ?? 'de';

  useLayoutEffect(() => {
    setTheme(theme);
    void setBackgroundColorAsync(theme.backgroundGradient[0]);
  }, [theme]);
  useLayoutEffect(() => {
    // System dialogs and the iOS status bar follow the native color scheme, not the theme.
    if (Platform.OS !== 'web') {
      Appearance.setColorScheme(preferredColorScheme === 'system' ? 'auto' : preferredColorScheme);
    }
  }, [preferredColorScheme]);
  useLayoutEffect(() => void i18n.changeLanguage(locale), [locale]);
  useDocumentAttributes(locale, colorScheme);
}
