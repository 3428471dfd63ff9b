import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { ROW_GAP, TOUCH_TARGET_SIZE } from '@/constants/layout';

export const LEGAL_PAGES = ['Privacy', 'Terms', 'LegalNotice', 'Licenses'] as const;

export type LegalPage = (typeof LEGAL_PAGES)[number];

export function LegalLinks({ pages = LEGAL_PAGES }: { pages?: readonly LegalPage[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HStack gap="none" isCentered wraps>
      {pages.map((page) => (
        <Touchable
          key={page}
          label={t(`legal.links.${page}`)}
          onPress={() => navigation.navigate(page)}
          style={styles.link}
        >
          <Text variant="caption" tone="textMuted" style={styles.linkText}>
            {t(`legal.links.${page}`)}
          </Text>
        </Touchable>
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: ROW_GAP },
  linkText: { textDecorationLine: 'underline' },
});
