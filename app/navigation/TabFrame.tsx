import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { useActiveClass } from '@/stores/classes';

/** Wraps every tab. The key resets a tab's filters and selection when the class changes. */
export function TabFrame({ children }: { children: ReactNode }): ReactElement {
  const { classId } = useActiveClass();
  // Phones detach inactive tabs. A browser stacks them, and they would show through and take keyboard focus.
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return (
    <View key={classId} style={isHidden ? styles.hidden : styles.visible}>
      <ErrorBoundary>{children}</ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: 'none' },
});
