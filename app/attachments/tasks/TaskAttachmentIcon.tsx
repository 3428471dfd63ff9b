import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import type { Schemas } from '@/services/api/types';
import { useTaskAttachments } from '@/stores/taskAttachments';

export function TaskAttachmentIcon({ task }: { task: Schemas['Task'] }): ReactElement | null {
  const { t } = useTranslation();
  const count = useTaskAttachments(task).length;
  if (count === 0) {
    return null;
  }
  return (
    <View role="img" aria-label={t('attachments.count', { count })}>
      <Icon icon={Paperclip} size={18} />
    </View>
  );
}
