import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FORM_MAX_WIDTH, SPACING } from '@/constants/layout';
import { HStack, VStack } from '../common/Stack';
import { Text } from '../common/Text';
import { useIsWideLayout } from '../common/useLayout';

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
  children: ReactNode;
}

export function Screen({ title, caption, headerAccessory, footer, isNarrow, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined && !isWide;
  const bottomInset = isAboveTabBar ? 0 : Math.max(insets.bottom, SPACING.sm);
  return (
    // The keyboard covers the bottom inset, so the offset removes it again.
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-bottomInset}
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
        <View style={styles.container}>{children}</View>
        {footer}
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
