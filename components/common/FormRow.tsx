import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/stores/theme';
import { ErrorText } from './ErrorText';
import { VStack } from './Stack';
import { Text } from './Text';
import { useHasLargeText } from './useLayout';

export const FORM_ROW_HEIGHT = 52;
const LABEL_WIDTH = 108;

interface FormRowProps {
  label: string;
  errorMessage?: string;
  /** Insets content that has no padding of its own, such as a segmented control. */
  isPadded?: boolean;
  children: ReactNode;
}

/** A row split into label and value. The label stacks above the value at large text sizes. */
export function FormRow({ label, errorMessage, isPadded, children }: FormRowProps): ReactElement {
  const styles = useStyles();
  const isSplit = !useHasLargeText();
  return (
    <VStack gap="xs">
      <View style={[styles.row, isSplit && styles.splitRow]}>
        <View style={isSplit ? styles.sideLabel : styles.topLabel}>
          <Text variant="secondary" tone={errorMessage ? 'danger' : 'textMuted'}>
            {label}
          </Text>
        </View>
        <View style={[styles.value, isSplit ? styles.sideValue : styles.bottomValue, isPadded && styles.paddedValue]}>
          {children}
        </View>
      </View>
      <ErrorText message={errorMessage} />
    </VStack>
  );
}

/** A read-only form row. */
export function ValueRow({ label, value }: { label: string; value: string }): ReactElement {
  const styles = useStyles();
  return (
    <FormRow label={label}>
      <Text selectable style={styles.valueText}>
        {value}
      </Text>
    </FormRow>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { backgroundColor: theme.surface, borderRadius: RADIUS.control },
  splitRow: { flexDirection: 'row' },
  sideLabel: { width: LABEL_WIDTH, justifyContent: 'center', paddingLeft: SPACING.md, paddingRight: SPACING.xs },
  topLabel: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  value: { minHeight: FORM_ROW_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  sideValue: { flex: 1, borderLeftWidth: BORDER_WIDTH, borderColor: theme.primary },
  bottomValue: { borderTopWidth: BORDER_WIDTH, borderColor: theme.divider },
  paddedValue: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  valueText: { padding: SPACING.md },
}));
