import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BORDER_WIDTH, DURATION_MS, FORM_MAX_WIDTH, RADIUS, ROW_GAP, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/stores/theme';
import { IconButton } from './Button';
import { KeyboardAvoidingView } from './keyboard/keyboardViews';
import { KEYBOARD_SCROLL_PROPS } from './keyboardScroll';
import { Overlay } from './overlay/Overlay';
import { HStack, VStack } from './Stack';
import { Text } from './Text';
import { useIsWideLayout } from './useLayout';

interface SheetProps {
  title: string;
  description?: string;
  onClose: () => void;
  /** Scrolls when it is taller than the screen. */
  children?: ReactNode;
  /** Buttons that stay visible below the content. */
  actions?: ReactNode;
}

/** A bottom sheet on phones and a centered dialog in the wide layout. It is open while it is mounted. */
export function Sheet({ title, description, onClose, children, actions }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const isMotionReduced = useReducedMotion();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  // A rule above the actions then shows that the content continues behind them.
  const isOverflowing = contentHeight - viewportHeight > 1;
  return (
    <Overlay label={title} onClose={onClose}>
      <Animated.View style={[styles.backdrop, !isMotionReduced && animations.fadeIn]}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.container, isWide && styles.wideContainer, { paddingTop: insets.top + SPACING.xl }]}
        >
          <View
            onAccessibilityEscape={onClose}
            style={[styles.panel, isWide && styles.widePanel, { paddingBottom: insets.bottom + SPACING.lg }]}
          >
            <HStack style={styles.header}>
              <Text role="heading" variant="title" style={styles.title}>
                {title}
              </Text>
              <IconButton variant="plain" icon={X} label={t('common.close')} onPress={onClose} isCompact />
            </HStack>
            <ScrollView
              {...KEYBOARD_SCROLL_PROPS}
              keyboardShouldPersistTaps="handled"
              onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
              onContentSizeChange={(_width, height) => setContentHeight(height)}
              style={styles.scrollView}
              contentContainerStyle={styles.content}
            >
              {description !== undefined && (
                <Text variant="secondary" tone="textMuted" style={styles.description}>
                  {description}
                </Text>
              )}
              {children}
            </ScrollView>
            {actions && (
              <VStack gap="sm" style={[styles.actions, isOverflowing && styles.separatedActions]}>
                {actions}
              </VStack>
            )}
          </View>
          {/* Follows the panel, because a browser focuses the first focusable element of a dialog. */}
          <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        </KeyboardAvoidingView>
      </Animated.View>
    </Overlay>
  );
}

// An `entering` animation starts with `visibility: hidden` in a browser, which defeats `autoFocus`.
const animations = css.create({
  fadeIn: { animationName: { from: { opacity: 0 }, to: { opacity: 1 } }, animationDuration: DURATION_MS.fast },
});

const useStyles = createThemedStyles((theme) => ({
  backdrop: { flex: 1, backgroundColor: theme.backdrop },
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  wideContainer: { justifyContent: 'center' },
  panel: {
    zIndex: 1,
    width: '100%',
    maxWidth: FORM_MAX_WIDTH,
    flexShrink: 1,
    backgroundColor: theme.surfaceRaised,
    borderColor: theme.primary,
    borderTopWidth: BORDER_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  widePanel: {
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.sheet,
    paddingHorizontal: SPACING.sm,
    marginBottom: SPACING.xl,
  },
  header: {
    justifyContent: 'space-between',
    paddingTop: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
  title: { paddingVertical: SPACING.sm },
  scrollView: { flexGrow: 0 },
  content: { gap: ROW_GAP, paddingHorizontal: SPACING.md },
  description: { paddingBottom: ROW_GAP },
  actions: { paddingTop: SPACING.lg, paddingHorizontal: SPACING.md },
  separatedActions: { borderTopWidth: BORDER_WIDTH, borderColor: theme.divider },
}));
