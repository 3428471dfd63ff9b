import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { ROW_HEIGHT, SPACING } from '@/constants/layout';
import { Icon } from './Icon';
import { VStack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useLayout';
import { useSurfaceStyles } from './useSurfaceStyles';

interface RowFrameProps {
  /** What a screen reader announces for the pressable area; null announces its visible text. */
  label: string | null;
  onPress?: () => void;
  /** Outlines the row whose detail is shown beside the list. */
  isSelected?: boolean;
  /** Controls beside the pressable area. A control never nests inside another. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
  /** For a subject's border and fill colors. */
  style?: ViewProps['style'];
  children: ReactNode;
}

/** The signature row with free content. */
export function RowFrame({
  label,
  onPress,
  isSelected,
  leadingControl,
  trailingControl,
  style,
  children,
}: RowFrameProps): ReactElement {
  const { surface, outline } = useSurfaceStyles();
  const contentStyle = [styles.content, leadingControl ? styles.afterControl : undefined];
  return (
    <View style={[surface, styles.frame, isSelected && outline, style]}>
      {leadingControl}
      {onPress ? (
        <Touchable label={label} onPress={onPress} style={contentStyle}>
          {children}
        </Touchable>
      ) : (
        <View style={contentStyle}>{children}</View>
      )}
      {trailingControl && <View style={styles.trailingControl}>{trailingControl}</View>}
    </View>
  );
}

/** A row's leading icon. It gives way to large text, whose words would otherwise break apart. */
export function RowIcon({ icon, color }: { icon: LucideIcon; color?: string }): ReactElement | null {
  return useHasLargeText() ? null : <Icon icon={icon} color={color} size={24} />;
}

interface RowProps extends Omit<RowFrameProps, 'label' | 'children'> {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  iconColor?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
}

export function Row({ title, subtitle, icon, iconColor, trailing, ...frameProps }: RowProps): ReactElement {
  return (
    <RowFrame {...frameProps} label={subtitle ? `${title}, ${subtitle}` : title}>
      {icon && <RowIcon icon={icon} color={iconColor} />}
      <VStack gap="none" fills>
        <Text weight="medium">{title}</Text>
        {subtitle ? (
          <Text variant="secondary" tone="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </VStack>
      {trailing ?? (frameProps.onPress && <Icon icon={ChevronRight} size={18} />)}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  afterControl: { paddingLeft: 0 },
  trailingControl: { paddingRight: SPACING.sm },
});
