import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FORM_MAX_WIDTH, SPACING } from '@/constants/layout';
import { ContentOffsetContext } from '../common/keyboard/ContentOffsetProvider';
import { KeyboardAvoidingView } from '../common/keyboard/keyboardViews';
import { StickyFooter } from '../common/keyboard/StickyFooter';
import { HStack, VStack } from '../common/Stack';
import { Text } from '../common/Text';
import { useIsWideLayout } from '../common/useLayout';
import { FormScrollView } from './FormScrollView';

export interface ScreenProps {
  /** Omit it on a screen that draws its own heading. */
  title?: string;
  /** The line above the title. */
  caption?: string;
  headerAccessory?: ReactNode;
  /** Usually an ActionBar. It stays above the keyboard. */
  footer?: ReactNode;
  /** Limits the content to the width of a form. */
  isNarrow?: boolean;
  /** Scrolls the content to keep the focused field above the keyboard. Other screens shrink for the keyboard. */
  isForm?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  caption,
  headerAccessory,
  footer,
  isNarrow,
  isForm,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const contentOffset = use(ContentOffsetContext);
  const isWide = useIsWideLayout();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined && !isWide;
  const bottomInset = isAboveTabBar ? 0 : Math.max(insets.bottom, SPACING.sm);
  return (
    // The keyboard covers the bottom inset, so the offset removes it again.
    <KeyboardAvoidingView
      enabled={!isForm}
      behavior="padding"
      keyboardVerticalOffset={contentOffset - bottomInset}
      style={styles.container}
    >
      <View
        style={[styles.page, isWide && styles.widePage, isNarrow && styles.narrowPage, { paddingBottom: bottomInset }]}
      >
        {title !== undefined && (
          <HStack style={styles.header}>
            <VStack gap="none" fills>
              {caption !== undefined && (
                <Text variant="secondary" tone="textMuted" numberOfLines={2}>
                  {caption}
                </Text>
              )}
              <Text role="heading" variant="display" numberOfLines={2}>
                {title}
              </Text>
            </VStack>
            {headerAccessory}
          </HStack>
        )}
        <View style={styles.container}>{isForm ? <FormScrollView>{children}</FormScrollView> : children}</View>
        {isForm ? <StickyFooter bottomInset={bottomInset}>{footer}</StickyFooter> : footer}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  page: { flex: 1, width: '100%', alignSelf: 'center', paddingHorizontal: SPACING.md, paddingTop: SPACING.md },
  widePage: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.xl },
  narrowPage: { maxWidth: FORM_MAX_WIDTH },
  header: { paddingBottom: SPACING.sm },
});
