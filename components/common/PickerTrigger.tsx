import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/layout';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerTriggerProps {
  label: string;
  text: string;
  isPlaceholder?: boolean;
  icon: LucideIcon;
  onPress: () => void;
}

/** The value half of a form row that opens a picker. */
export function PickerTrigger({ label, text, isPlaceholder, icon, onPress }: PickerTriggerProps): ReactElement {
  return (
    <Touchable label={`${label}: ${text}`} onPress={onPress} style={pickerStyles.trigger}>
      <Text tone={isPlaceholder ? 'textMuted' : 'text'}>{text}</Text>
      <Icon icon={icon} size={18} />
    </Touchable>
  );
}

export const pickerStyles = StyleSheet.create({
  trigger: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
});
