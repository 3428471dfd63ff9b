import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text, type TextProps } from '@/components/common/Text';
import { MAX_GRID_FONT_SCALE } from './gridLayout';

/** One centered line that shrinks to the width of a grid cell. */
export function GridText({ style, ...props }: TextProps): ReactElement {
  return (
    <Text
      variant="caption"
      align="center"
      numberOfLines={1}
      adjustsFontSizeToFit
      minimumFontScale={0.8}
      maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      {...props}
      style={[styles.text, style]}
    />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 0, maxWidth: '100%' } });
