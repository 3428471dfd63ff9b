import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/layout';
import { Text } from '../common/Text';

/** A muted explanation between rows or fields. */
export function Hint({ text }: { text: string }): ReactElement {
  return (
    <Text variant="secondary" tone="textMuted" style={styles.hint}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: 2, paddingVertical: SPACING.xs } });
