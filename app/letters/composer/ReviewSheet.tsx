import Paperclip from 'lucide-react-native/icons/paperclip';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ErrorText } from '@/components/common/ErrorText';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { unwrapData } from '@/services/api/apiClient';
import { useActiveClass } from '@/stores/classes';
import { useParents } from '@/stores/letters';
import { useSession } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { useSheetAction } from '../../shell/useSheetAction';
import { hasSameContent, type LetterContent } from './letterDraft';

interface ReviewSheetProps {
  letterId: string;
  content: LetterContent;
  onSent: () => void;
  /** An earlier attempt whose response was lost has sent different content under `letterId`. */
  onAlreadySent: () => void;
  onClose: () => void;
}

/** The last check before a letter, which cannot be changed afterwards, is sent. */
export function ReviewSheet({ letterId, content, onSent, onAlreadySent, onClose }: ReviewSheetProps): ReactElement {
  const { title, body, needsConfirm, attachment } = content;
  const { t } = useTranslation();
  const { api, sync } = useSession();
  const { classId } = useActiveClass();
  const parentCount = useParents(classId).length;

  async function sendLetter(): Promise<void> {
    const response = api.POST('/letters', {
      params: { header: { 'Idempotency-Key': letterId } },
      body: { id: letterId, classId, title, body, needsConfirm, attachmentId: attachment?.id },
    });
    if (hasSameContent(await sync.cacheResponse('letters', unwrapData(response)), content)) {
      showToast({ message: t('letters.sent') });
      onSent();
    } else {
      onAlreadySent();
    }
  }

  const sendAction = useSheetAction(sendLetter);
  const actions = (
    <>
      <ErrorText message={sendAction.errorMessage} />
      <Button
        icon={SendHorizontal}
        label={t('letters.sendNow')}
        onPress={sendAction.run}
        isLoading={sendAction.isPending}
      />
      <Button variant="outline" label={t('common.keepEditing')} onPress={onClose} disabled={sendAction.isPending} />
    </>
  );
  return (
    <Sheet
      title={t('letters.reviewTitle')}
      description={t('letters.reviewHint')}
      onClose={() => !sendAction.isPending && onClose()}
      actions={actions}
    >
      <Row
        icon={Users}
        title={t('letters.recipientCount', { count: parentCount })}
        subtitle={t(needsConfirm ? 'letters.withConfirmation' : 'letters.withoutConfirmation')}
      />
      <Card>
        <Text weight="semibold">{title}</Text>
        <Text>{body}</Text>
      </Card>
      {attachment && <Row icon={Paperclip} title={attachment.name} />}
    </Sheet>
  );
}
