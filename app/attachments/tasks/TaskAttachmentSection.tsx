import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HStack } from '@/components/common/Stack';
import { Section } from '@/components/ui/Section';
import type { Schemas } from '@/services/api/types';
import { useTaskAttachments } from '@/stores/taskAttachments';
import { AttachmentView } from '../AttachmentView';

function renderAttachment(attachment: Schemas['AttachmentSummary']): ReactElement {
  return <AttachmentView key={attachment.id} attachment={attachment} />;
}

export function TaskAttachmentSection({ task }: { task: Schemas['Task'] }): ReactElement | null {
  const { t } = useTranslation();
  const attachments = useTaskAttachments(task).flatMap(({ attachment }) => attachment ?? []);
  if (attachments.length === 0) {
    return null;
  }
  const images = attachments.filter(({ image }) => image);
  return (
    <Section title={t('attachments.title')} note={String(attachments.length)}>
      {images.length > 0 && (
        <HStack gap="row" wraps>
          {images.map(renderAttachment)}
        </HStack>
      )}
      {attachments.filter(({ image }) => !image).map(renderAttachment)}
    </Section>
  );
}
