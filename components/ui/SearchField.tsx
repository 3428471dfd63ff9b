import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, SPACING } from '@/constants/layout';
import { Icon } from '../common/Icon';
import { HStack } from '../common/Stack';
import { TextInput, type TextInputProps } from '../common/TextInput';
import { useSurfaceStyles } from '../common/useSurfaceStyles';

const ICON_SIZE = 20;

/** Takes the remaining width of the row that holds it. */
export function SearchField(props: Partial<TextInputProps>): ReactElement {
  const { t } = useTranslation();
  const { surface, outline } = useSurfaceStyles();
  const label = props.label ?? t('common.search');
  return (
    <HStack fills style={[surface, outline, styles.field]}>
      <View style={styles.icon}>
        <Icon icon={Search} size={ICON_SIZE} tone="textMuted" />
      </View>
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
  field: { minHeight: CONTROL_HEIGHT },
  icon: { position: 'absolute', left: SPACING.md, pointerEvents: 'none' },
  input: { paddingLeft: SPACING.md + ICON_SIZE + SPACING.sm },
});
