import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/stores/theme';
import { FileName } from '../AttachmentLabel';
import { useFileSizeFormat } from '../useFileSizeFormat';
import type { UploadingItem } from './draftItem';
import { RemovableRow } from './RemovableRow';

export function UploadProgressRow({ item, onCancel }: { item: UploadingItem; onCancel: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, sizeBytes } = item.source.file;
  const size = useFileSizeFormat()(sizeBytes);
  const percent = Math.floor(item.progress * 100);
  return (
    <RemovableRow removeLabel={t('attachments.cancelUpload', { name })} onRemove={onCancel}>
      <VStack gap="xs" fills>
        <FileName name={name} />
        <View
          accessible
          role="progressbar"
          aria-label={t('attachments.uploadProgress', { name })}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
        <Text variant="caption" tone="textMuted">
          {percent < 100 ? t('attachments.uploading', { percent, size }) : t('attachments.finishing')}
        </Text>
      </VStack>
    </RemovableRow>
  );
}

const useStyles = createThemedStyles((theme) => ({
  track: { backgroundColor: theme.divider, borderRadius: RADIUS.control, overflow: 'hidden' },
  bar: { height: SPACING.xs, backgroundColor: theme.primary },
}));
