import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BORDER_WIDTH, RADIUS, ROW_GAP, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useTheme } from '@/stores/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 38;

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip one of a set of choices. Omit it for a chip that performs an action. */
  isSelected?: boolean;
  /** Use `checkbox` where several chips can be selected. */
  selectionRole?: 'radio' | 'checkbox';
  icon?: LucideIcon;
  opensMenu?: boolean;
  color?: string;
  fillColor?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  selectionRole = 'radio',
  icon,
  opensMenu,
  color,
  fillColor,
}: ChipProps): ReactElement {
  const theme = useTheme();
  const tone = isSelected ? 'onPrimary' : 'text';
  const colors = {
    borderColor: color ?? theme.divider,
    backgroundColor: isSelected ? (color ?? theme.primary) : fillColor,
  };
  const isChoice = isSelected !== undefined && !opensMenu;
  return (
    <Touchable
      role={isChoice ? selectionRole : 'button'}
      label={label}
      aria-checked={isChoice ? isSelected : undefined}
      onPress={onPress}
      hitSlop={(TOUCH_TARGET_SIZE - CHIP_HEIGHT) / 2}
      style={[styles.chip, colors]}
    >
      {icon && <Icon icon={icon} size={16} tone={tone} />}
      <Text variant="secondary" tone={tone} numberOfLines={1}>
        {label}
      </Text>
      {opensMenu && <Icon icon={ChevronDown} size={16} tone={tone} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: CHIP_HEIGHT,
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: ROW_GAP,
    paddingHorizontal: SPACING.md - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.control,
  },
});
