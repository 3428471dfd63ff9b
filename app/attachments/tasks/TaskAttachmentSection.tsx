import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HStack } from '@/components/common/Stack';
import { Section } from '@/components/ui/Section';
import type { Schemas } from '@/services/api/types';
import { useTaskAttachments } from '@/stores/taskAttachments';
import { AttachmentView } from '../AttachmentView';
import { ImageButton } from '../ImageButton';

const MAX_IMAGE_WIDTH = 420;

export function TaskAttachmentSection({ task }: { task: Schemas['Task'] }): ReactElement | null {
  const { t } = useTranslation();
  const attachments = useTaskAttachments(task).flatMap(({ attachment }) => attachment ?? []);
  if (attachments.length === 0) {
    return null;
  }
  const images = attachments.filter(({ image }) => image);
  const documents = attachments.filter(({ image }) => !image);
  const imageStyle = images.length === 1 ? styles.singleImage : styles.gridImage;
  return (
    <Section title={t('attachments.title')} note={String(attachments.length)}>
      {images.length > 0 && (
        <HStack gap="xs" wraps style={styles.grid}>
          {images.map((attachment) => (
            <ImageButton key={attachment.id} attachment={attachment} style={imageStyle} />
          ))}
        </HStack>
      )}
      {documents.map((attachment) => (
        <AttachmentView key={attachment.id} attachment={attachment} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { justifyContent: 'space-between' },
  singleImage: { width: '100%', maxWidth: MAX_IMAGE_WIDTH, aspectRatio: 4 / 3 },
  gridImage: { width: '49%', aspectRatio: 4 / 3 },
});
