import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { ErrorText } from '@/components/common/ErrorText';
import { HStack } from '@/components/common/Stack';
import { SPACING } from '@/constants/layout';
import { useIsChatConnected, useIsMuted } from '@/stores/chat';
import { useSession } from '@/stores/session';

export function FailureNotice({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const isConnected = useIsChatConnected();
  const isMuted = useIsMuted(useSession().userId);
  return (
    <HStack gap="md" wraps style={styles.notice}>
      <ErrorText message={t('chat.notSent')} />
      <Button
        variant="outline"
        icon={RotateCw}
        label={t('common.retry')}
        onPress={onRetry}
        disabled={!isConnected || isMuted}
        isCompact
      />
    </HStack>
  );
}

const styles = StyleSheet.create({ notice: { justifyContent: 'flex-end', paddingTop: SPACING.xs } });
