import { useWindowDimensions, type TextProps } from 'react-native';

export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

/** Returns `style` unchanged, because iOS and Android scale text themselves. */
export function scaleTextStyle(style: TextProps['style'], _maxScale?: number | null): TextProps['style'] {
  return style;
}
