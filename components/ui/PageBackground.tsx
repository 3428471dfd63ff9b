import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '@/stores/theme';

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 0.3, y: 0.9 };

export function PageBackground({
  style,
  children,
}: {
  style?: ViewProps['style'];
  children?: ReactNode;
}): ReactElement {
  const theme = useTheme();
  return (
    <View style={[styles.page, style]}>
      <LinearGradient
        colors={theme.backgroundGradient}
        start={GRADIENT_START}
        end={GRADIENT_END}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
