import CircleUser from 'lucide-react-native/icons/circle-user';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import Palette from 'lucide-react-native/icons/palette';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { joinPhrases } from '@/locales/joinPhrases';
import { LANGUAGE_NAMES, useLocale } from '@/locales/useLocale';
import { usePreferences } from '@/stores/preferences';
import type { MenuItem } from '../more/menuItem';

/** The settings that need no class. */
export function useSettingsMenuItems(): MenuItem[] {
  const { t } = useTranslation();
  const locale = useLocale();
  const { paletteName, colorScheme } = usePreferences();
  const appearance = joinPhrases(t(`settings.palettes.${paletteName}`), t(`settings.colorSchemes.${colorScheme}`));
  const group = 'account';
  return [
    { group, screen: 'Appearance', icon: Palette, title: t('settings.appearance'), subtitle: appearance },
    { group, screen: 'Language', icon: Languages, title: t('shell.language'), subtitle: LANGUAGE_NAMES[locale] },
    {
      group,
      screen: 'Account',
      icon: CircleUser,
      title: t('settings.account'),
      subtitle: t('settings.accountCaption'),
    },
    { group, screen: 'UserData', icon: ShieldCheck, title: t('settings.data'), subtitle: t('settings.dataCaption') },
    { group, screen: 'About', icon: Info, title: t('legal.about'), subtitle: t('legal.aboutCaption') },
  ];
}
