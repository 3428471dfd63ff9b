import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/services/api/types';

/** Each language under its own name. */
export const LANGUAGE_NAMES = { de: 'Deutsch', en: 'English' };

export const LANGUAGE_OPTIONS = (['de', 'en'] as const).map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function useLocale(): Schemas['Locale'] {
  return useTranslation().i18n.language === 'en' ? 'en' : 'de';
}
