import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, SPACING } from '@/constants/layout';
import { Icon } from '../common/Icon';
import { HStack } from '../common/Stack';
import { TextInput, type TextInputProps } from '../common/TextInput';
import { useSurfaceStyles } from '../common/useSurfaceStyles';

/** Takes the remaining width of the row that holds it. */
export function SearchField(props: Partial<TextInputProps>): ReactElement {
  const { t } = useTranslation();
  const { surface, outline } = useSurfaceStyles();
  const label = props.label ?? t('common.search');
  return (
    <HStack gap="xs" fills style={[surface, outline, styles.field]}>
      <Icon icon={Search} size={20} tone="textMuted" />
      <TextInput
        role="searchbox"
        placeholder={label}
        returnKeyType="search"
        autoCorrect={false}
        autoCapitalize="none"
        {...props}
        label={label}
        style={styles.input}
      />
    </HStack>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: CONTROL_HEIGHT, paddingLeft: SPACING.md },
  input: { paddingLeft: SPACING.xs },
});
