import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { HStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { ROW_GAP } from '@/constants/layout';
import type { Schemas } from '@/services/api/types';
import { useResponsibleNames } from '@/stores/members';

/** Names the members who have `responsibility` in the active class. Renders nothing if there are none. */
export const ResponsibilityNote = memo(function ResponsibilityNote({
  responsibility,
}: {
  responsibility: Schemas['Responsibility'];
}): ReactElement | null {
  const { t } = useTranslation();
  const names = useResponsibleNames(responsibility);
  if (names === '') {
    return null;
  }
  return (
    <HStack gap="row" style={styles.note}>
      <Icon icon={ClipboardList} size={16} tone="textMuted" />
      <Text variant="caption" tone="textMuted" numberOfLines={2}>
        {t(`classSettings.responsibilities.assignments.${responsibility}`, { names })}
      </Text>
    </HStack>
  );
});

const styles = StyleSheet.create({ note: { paddingBottom: ROW_GAP } });
