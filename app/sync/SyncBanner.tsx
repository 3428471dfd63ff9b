import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { VStack } from '@/components/common/Stack';
import { Banner } from '@/components/ui/Banner';
import { SPACING } from '@/constants/layout';
import { reviewPostponedMutations } from '@/stores/postponedMutations';
import { useIsOnline, useSyncState } from '@/stores/records';
import { isRejected } from '@/stores/sync/selectors';
import { SendingIndicator } from './SendingIndicator';

export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const rejectedCount = useSyncState((state) => state.mutations.filter(isRejected).length);
  const pendingCount = useSyncState((state) => state.mutations.length) - rejectedCount;

  if (isOnline && rejectedCount === 0) {
    return pendingCount > 0 ? <SendingIndicator /> : null;
  }
  return (
    <VStack style={styles.container}>
      {!isOnline && <Banner icon={WifiOff} message={t('sync.offline', { count: pendingCount })} />}
      {rejectedCount > 0 && (
        <Banner
          icon={TriangleAlert}
          tone="danger"
          message={t('sync.rejected', { count: rejectedCount })}
          action={{ label: t('sync.review'), onPress: reviewPostponedMutations }}
        />
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: SPACING.md, paddingTop: SPACING.md } });
