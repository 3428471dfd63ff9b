import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/Button';
import { RowFrame } from '@/components/common/Row';
import type { Schemas } from '@/services/api/types';
import { useTheme } from '@/stores/theme';
import { AttachmentLabel } from '../AttachmentLabel';

interface RemovableRowProps {
  removeLabel: string;
  /** Omit it for a user who may not remove the file. */
  onRemove?: () => void;
  hasError?: boolean;
  children: ReactNode;
}

interface RemovableAttachmentRowProps extends Pick<RemovableRowProps, 'onRemove'> {
  attachment: Schemas['AttachmentSummary'];
}

export function RemovableRow({ removeLabel, onRemove, hasError, children }: RemovableRowProps): ReactElement {
  const theme = useTheme();
  return (
    <RowFrame
      label={null}
      style={hasError && { borderColor: theme.danger }}
      trailingControl={
        onRemove && <IconButton variant="plain" icon={X} label={removeLabel} onPress={onRemove} isCompact />
      }
    >
      {children}
    </RowFrame>
  );
}

export function RemovableAttachmentRow({ attachment, onRemove }: RemovableAttachmentRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RemovableRow removeLabel={t('attachments.remove', { name: attachment.name })} onRemove={onRemove}>
      <AttachmentLabel attachment={attachment} />
    </RemovableRow>
  );
}
