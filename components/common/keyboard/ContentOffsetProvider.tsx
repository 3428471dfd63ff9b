import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The distance from the top of the window to a screen's content. */
export const ContentOffsetContext = createContext(0);

/**
 * Takes the offset from its own layout, so its parent must start at the top of the window.
 * KeyboardAvoidingView's `automaticOffset` would not do: it measures once, and gets 0 for a detached, preloaded tab.
 */
export function ContentOffsetProvider({ children }: { children: ReactNode }): ReactElement {
  const [offset, setOffset] = useState(useSafeAreaInsets().top);
  const handleLayout = ({ nativeEvent }: LayoutChangeEvent): void => setOffset(nativeEvent.layout.y);
  return (
    <View onLayout={Platform.OS === 'web' ? undefined : handleLayout} style={styles.content}>
      <ContentOffsetContext value={offset}>{children}</ContentOffsetContext>
    </View>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
