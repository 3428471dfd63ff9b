import { useDeferredValue, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardStickyView } from '@/components/common/keyboard/keyboardViews';
import { Banner } from '@/components/ui/Banner';
import { FORM_MAX_WIDTH, SIDEBAR_WIDTH, SPACING } from '@/constants/layout';
import { useServices } from '@/stores/services';
import { useTabBarStore } from '@/stores/tabBar';
import { hideToast, useToastStore } from '@/stores/toast';
import { useHasSidebar } from '../navigation/useHasSidebar';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;
const ACTION_BAR_OFFSET = 88;
// Also clears the tab bar and a row of filter chips.
const TAB_BAR_OFFSET = 184;

export function ToastHost(): ReactElement | null {
  const { clock } = useServices();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  // The change that a toast reports is on screen first.
  const deferredToast = useDeferredValue(toast);
  const bottomOffset = useTabBarStore(({ isVisible }) => (isVisible ? TAB_BAR_OFFSET : ACTION_BAR_OFFSET));
  const marginLeft = useHasSidebar() ? SIDEBAR_WIDTH : 0;

  useEffect(
    () => toast && clock.startTimer(hideToast, toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS),
    [clock, toast],
  );

  function handleActionPress(): void {
    hideToast();
    toast?.action?.onPress();
  }

  if (!toast || toast !== deferredToast) {
    return null;
  }
  return (
    <KeyboardStickyView style={[styles.container, { bottom: insets.bottom + bottomOffset, marginLeft }]}>
      <View style={styles.toast}>
        <Banner
          key={toast.message}
          message={toast.message}
          action={toast.action && { ...toast.action, onPress: handleActionPress }}
        />
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', width: '100%', maxWidth: FORM_MAX_WIDTH, alignSelf: 'center' },
  toast: { paddingHorizontal: SPACING.md },
});
