import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES, useLocale } from '@/locales/useLocale';
import type { MenuItem } from '../more/menuItem';

export function useSettingsMenuItems(): MenuItem[] {
  const { t } = useTranslation();
  const locale = useLocale();
  return [
    {
      group: 'account',
      screen: 'Language',
      icon: Languages,
      title: t('shell.language'),
      subtitle: LANGUAGE_NAMES[locale],
    },
  ];
}
