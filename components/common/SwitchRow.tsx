import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BORDER_WIDTH, RADIUS, ROW_HEIGHT, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/stores/theme';
import { VStack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ label, description, isOn, onChange, disabled }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={description}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <VStack gap="none" fills>
        <Text weight="medium">{label}</Text>
        {description !== undefined && (
          <Text variant="secondary" tone="textMuted">
            {description}
          </Text>
        )}
      </VStack>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <View style={[styles.thumb, isOn && styles.activeThumb]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: theme.surface,
    borderRadius: RADIUS.control,
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  track: { width: 48, padding: 3, borderWidth: BORDER_WIDTH, borderColor: theme.primary, borderRadius: RADIUS.control },
  activeTrack: { backgroundColor: theme.primary, alignItems: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: 3, backgroundColor: theme.textMuted },
  activeThumb: { backgroundColor: theme.onPrimary },
}));
