import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text, type TextProps } from '@/components/common/Text';
import { MAX_GRID_FONT_SCALE } from './gridLayout';

// React Native's text layout ignores `minimumFontScale`, and would shrink longer text down to 4 points.
const MAX_SHRINKABLE_LENGTH = 9;

/** One centered line in a grid cell. A short text shrinks to fit, and a long one is truncated. */
export function GridText({ style, ...props }: TextProps): ReactElement {
  const isLong = typeof props.children === 'string' && props.children.length > MAX_SHRINKABLE_LENGTH;
  return (
    <Text
      variant="caption"
      align="center"
      numberOfLines={1}
      adjustsFontSizeToFit={!isLong}
      maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      {...props}
      style={[styles.text, style]}
    />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 0, maxWidth: '100%' } });
