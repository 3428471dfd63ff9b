import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { OptionSheet } from '@/components/ui/OptionList';
import { SPACING } from '@/constants/layout';
import { LANGUAGE_NAMES, LANGUAGE_OPTIONS, useLocale } from '@/locales/useLocale';
import { setPreferences } from '@/stores/preferences';

export function LanguageSwitch(): ReactElement {
  const { t } = useTranslation();
  const currentLocale = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.container}>
      <Button
        variant="plain"
        icon={Languages}
        label={LANGUAGE_NAMES[currentLocale]}
        onPress={() => setIsOpen(true)}
        isCompact
      />
      {isOpen && (
        <OptionSheet
          label={t('shell.language')}
          options={LANGUAGE_OPTIONS}
          value={currentLocale}
          onChange={(locale) => setPreferences({ locale })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'flex-end', paddingRight: SPACING.xs } });
