import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackBar } from '@/components/ui/ActionBar';
import { OptionList } from '@/components/ui/OptionList';
import { Screen } from '@/components/ui/Screen';
import { LANGUAGE_OPTIONS, useLocale } from '@/locales/useLocale';
import { setPreferences } from '@/stores/preferences';

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('shell.language')} caption={t('shell.languageCaption')} footer={<BackBar />} isNarrow>
      <OptionList
        label={t('shell.language')}
        options={LANGUAGE_OPTIONS}
        value={useLocale()}
        onChange={(locale) => setPreferences({ locale })}
      />
    </Screen>
  );
}
