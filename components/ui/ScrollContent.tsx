import { useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, type RefreshControlProps } from 'react-native';
import { ROW_GAP, SPACING } from '@/constants/layout';
import { useTheme } from '@/stores/theme';
import { KEYBOARD_SCROLL_PROPS } from '../common/keyboardScroll';

/** Returns the pull-to-refresh control for a scroll view or list, or undefined without `onRefresh`. */
export function useRefreshControl(
  onRefresh: (() => Promise<void>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const theme = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={theme.primary}
        colors={[theme.primary]}
        progressBackgroundColor={theme.surfaceRaised}
      />
    )
  );
}

/** The scrolling body of a screen whose content is bounded. Use SectionedList for unbounded content. */
export function ScrollContent({
  onRefresh,
  children,
}: {
  onRefresh?: () => Promise<void>;
  children: ReactNode;
}): ReactElement {
  return (
    <ScrollView
      {...KEYBOARD_SCROLL_PROPS}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={scrollStyles.content}
    >
      {children}
    </ScrollView>
  );
}

export const scrollStyles = StyleSheet.create({ content: { flexGrow: 1, gap: ROW_GAP, paddingBottom: SPACING.md } });
