import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useHasLargeText } from '@/components/common/useLayout';
import { joinPhrases } from '@/locales/joinPhrases';
import type { Schemas } from '@/services/api/types';
import { Thumbnail } from './Thumbnail';
import { useFileSizeFormat } from './useFileSizeFormat';

const THUMBNAIL_SIZE = 40;

export function FileName({ name }: { name: string }): ReactElement {
  return (
    <Text weight="medium" numberOfLines={2}>
      {name}
    </Text>
  );
}

interface AttachmentLabelProps {
  attachment: Schemas['AttachmentSummary'];
  /** Follows the size. */
  status?: string;
}

/** The icon, name and size of a file, as the content of a row. */
export function AttachmentLabel({ attachment, status }: AttachmentLabelProps): ReactElement {
  const { t } = useTranslation();
  const formatFileSize = useFileSizeFormat();
  const { id, name, sizeBytes, storage, image } = attachment;
  const hasLargeText = useHasLargeText();
  const preview = image ? <Thumbnail attachmentId={id} style={styles.thumbnail} /> : <Icon icon={FileText} size={24} />;
  return (
    <>
      {!hasLargeText && preview}
      <View style={styles.text}>
        <FileName name={name} />
        <Text variant="secondary" tone="textMuted">
          {joinPhrases(formatFileSize(sizeBytes), storage === 'nextcloud' && t('nextcloud.title'), status)}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  // Unlike `flex: 1`, this keeps its width inside a parent that shrinks to its content, such as a chat bubble.
  text: { flexGrow: 1, flexShrink: 1 },
});
