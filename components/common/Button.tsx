import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useLayout';
import { useSurfaceStyles } from './useSurfaceStyles';

const CONTENT_TONES = {
  primary: 'onPrimary',
  outline: 'text',
  surface: 'text',
  plain: 'text',
  danger: 'danger',
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_TONES;
  icon?: LucideIcon;
  /** Shows the icon alone; `label` is then only announced. */
  hidesLabel?: boolean;
  isCompact?: boolean;
  /** Takes the remaining width of its row. */
  fills?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  hidesLabel,
  isCompact,
  fills,
  isLoading,
  disabled,
}: ButtonProps): ReactElement {
  const surfaceStyles = useSurfaceStyles();
  const hasLargeText = useHasLargeText();
  // A large label needs the room that the icon and the padding would take.
  const isLabelOnly = hasLargeText && !hidesLabel;
  const shownIcon = isLabelOnly ? undefined : icon;
  const tone = CONTENT_TONES[variant];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        surfaceStyles[variant],
        isCompact && styles.compact,
        isLabelOnly && fills && styles.labelOnly,
        (hidesLabel || variant === 'plain') && styles.unpadded,
        fills && styles.fill,
      ]}
    >
      {isLoading ? (
        <Spinner tone={tone} />
      ) : (
        shownIcon && <Icon icon={shownIcon} tone={tone} size={hidesLabel ? 22 : 20} />
      )}
      {!hidesLabel && (
        <Text variant={isCompact ? 'secondary' : 'body'} weight="medium" tone={tone} align="center">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

export function IconButton({ variant = 'surface', ...props }: ButtonProps & { icon: LucideIcon }): ReactElement {
  return <Button {...props} variant={variant} hidesLabel />;
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    minWidth: CONTROL_HEIGHT + SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  compact: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.md },
  labelOnly: { paddingHorizontal: SPACING.xs },
  unpadded: { paddingHorizontal: 0 },
  fill: { flex: 1, alignSelf: 'stretch' },
});
