import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { ThemeColors } from '@/constants/palettes';
import { FONT_FAMILY, TEXT_VARIANTS } from '@/constants/typography';
import { createThemedStyles } from '@/stores/theme';
import { scaleTextStyle } from './fontScale/fontScale';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  weight?: keyof typeof FONT_FAMILY;
  tone?: keyof ThemeColors;
  /** Overrides `tone`, for subject colors. */
  color?: string;
  align?: 'center' | 'right';
  isStruck?: boolean;
}

// Display sizes are already large, and would otherwise break words apart on a narrow phone.
const MAX_DISPLAY_FONT_SCALE = 1.2;

export function Text({
  variant = 'body',
  weight,
  tone = 'text',
  color,
  align,
  isStruck,
  maxFontSizeMultiplier = variant === 'display' || variant === 'hero' ? MAX_DISPLAY_FONT_SCALE : undefined,
  style,
  ...props
}: TextProps): ReactElement {
  const toneStyles = useToneStyles();
  const textStyle = [
    styles.base,
    styles[variant],
    weight && styles[weight],
    align && styles[align],
    isStruck && styles.struck,
    color === undefined ? toneStyles[tone] : { color },
    style,
  ];
  return (
    <NativeText
      {...props}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={props.allowFontScaling === false ? textStyle : scaleTextStyle(textStyle, maxFontSizeMultiplier)}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  base: { flexShrink: 1 },
  regular: { fontFamily: FONT_FAMILY.regular },
  medium: { fontFamily: FONT_FAMILY.medium },
  semibold: { fontFamily: FONT_FAMILY.semibold },
  // Without a limit, a browser lets a long word overflow a centering parent instead of breaking it.
  center: { textAlign: 'center', maxWidth: '100%' },
  right: { textAlign: 'right' },
  struck: { textDecorationLine: 'line-through' },
});

const useToneStyles = createThemedStyles((theme) => ({
  primary: { color: theme.primary },
  onPrimary: { color: theme.onPrimary },
  onSummaryCard: { color: theme.onSummaryCard },
  text: { color: theme.text },
  textMuted: { color: theme.textMuted },
  divider: { color: theme.divider },
  success: { color: theme.success },
  warning: { color: theme.warning },
  danger: { color: theme.danger },
}));
