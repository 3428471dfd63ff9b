import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ROW_GAP, ROW_HEIGHT, SPACING } from '@/constants/layout';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { HStack } from '../common/Stack';
import { Text } from '../common/Text';
import { useSurfaceStyles } from '../common/useSurfaceStyles';
import type { LabeledAction } from './EmptyState';

/** Takes the place of the rows of an empty section. */
export function EmptyRow({
  icon,
  message,
  action,
}: {
  icon: LucideIcon;
  message: string;
  action?: LabeledAction;
}): ReactElement {
  const { dashed } = useSurfaceStyles();
  return (
    <HStack gap="md" style={[dashed, styles.row]}>
      <Icon icon={icon} tone="textMuted" size={24} />
      <Text variant="secondary" tone="textMuted" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} variant="outline" isCompact />}
    </HStack>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: ROW_HEIGHT, paddingVertical: SPACING.xs, paddingLeft: SPACING.md, paddingRight: ROW_GAP },
  message: { flex: 1 },
});
