import { StyleSheet, type TextProps } from 'react-native';

const DEFAULT_BROWSER_FONT_SIZE = 16;

// React Native Web ignores the browser's font size setting, and always reports a `fontScale` of 1.
const FONT_SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_BROWSER_FONT_SIZE;

export function useFontScale(): number {
  return FONT_SCALE;
}

/** Multiplies `fontSize` and `lineHeight` by the browser's font scale, limited to `maxScale`, as a phone does. */
export function scaleTextStyle(style: TextProps['style'], maxScale?: number | null): TextProps['style'] {
  if (FONT_SCALE === 1) {
    return style;
  }
  const scale = Math.min(FONT_SCALE, maxScale ?? Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return [style, { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale }];
}
