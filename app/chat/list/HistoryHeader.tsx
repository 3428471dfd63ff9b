import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { ROW_HEIGHT } from '@/constants/layout';
import { useIsOnline } from '@/stores/records';
import type { AsyncAction } from '../../shell/useAsyncAction';

/** `paging` is absent at the start of the chat. Every state has the same height, so the messages below do not move. */
export function HistoryHeader({ paging }: { paging: AsyncAction | undefined }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <VStack isCentered style={styles.header}>
      {paging && isOnline ? (
        <Button
          variant="plain"
          label={t('chat.loadEarlier')}
          onPress={paging.run}
          isLoading={paging.isPending}
          isCompact
        />
      ) : (
        <Text variant="caption" tone="textMuted" align="center">
          {t(paging ? 'chat.earlierOffline' : 'chat.startOfChat')}
        </Text>
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({ header: { minHeight: ROW_HEIGHT } });
