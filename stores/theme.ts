import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { create } from 'zustand';
import { PALETTES, type Theme } from '@/constants/palettes';

const useThemeStore = create<{ theme: Theme }>(() => ({ theme: PALETTES.lavender.light }));

export function setTheme(theme: Theme): void {
  useThemeStore.setState({ theme });
}

export function useTheme(): Theme {
  return useThemeStore((state) => state.theme);
}

/** Returns a hook that gives the style sheet for the current theme. Each sheet is built once per theme. */
export function createThemedStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (theme: Theme) => Styles,
): () => Readonly<Styles> {
  const stylesByTheme = new Map<Theme, Readonly<Styles>>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
