import Copy from 'lucide-react-native/icons/copy';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import type { MessageEntry } from '@/domain/chatEntries';
import { useMemberName } from '@/stores/classes';
import { useSession } from '@/stores/session';
import { useIsAdmin } from '../../navigation/conditions';
import { showErrorToast } from '../../shell/errorMessages';
import { showUndoToast } from '../../shell/undoToast';
import { useTextSharing } from '../../shell/useTextSharing';
import { MuteSwitch } from './MuteSwitch';
import { ReportSheet } from './ReportSheet';
import { useSafetyActions } from './useSafetyActions';

interface MessageSheetProps {
  message: MessageEntry;
  /** Removes a message that could not be sent. */
  onDiscard: (messageId: string) => void;
  onClose: () => void;
}

export function MessageSheet({ message, onDiscard, onClose }: MessageSheetProps): ReactElement {
  const { id, authorId, text, attachment, delivery } = message;
  const { t } = useTranslation();
  const { copyText } = useTextSharing();
  const { setUserHidden, deleteMessage } = useSafetyActions();
  const isAdmin = useIsAdmin();
  const isOwn = authorId === useSession().userId;
  const authorName = useMemberName()(authorId);
  const name = authorName ?? t('chat.formerMember');
  const [isReporting, setIsReporting] = useState(false);

  function closeAndRun(action: () => Promise<void> | void): void {
    onClose();
    action()?.catch(showErrorToast);
  }

  async function hideUser(userId: string): Promise<void> {
    await setUserHidden(userId, true);
    showUndoToast(t('chat.hiddenToast', { name }), () => setUserHidden(userId, false));
  }

  if (isReporting) {
    return <ReportSheet messageId={id} onClose={onClose} />;
  }
  return (
    <Sheet title={isOwn ? t('chat.ownMessage') : name} onClose={onClose}>
      <Text variant="secondary" tone="textMuted" numberOfLines={2}>
        {text || attachment?.name}
      </Text>
      {text !== '' && (
        <Row icon={Copy} title={t('chat.copy')} onPress={() => closeAndRun(() => copyText(text))} trailing={false} />
      )}
      {delivery === 'failed' && (
        <Row
          icon={Trash2}
          title={t('common.discard')}
          onPress={() => closeAndRun(() => onDiscard(id))}
          trailing={false}
        />
      )}
      {delivery === 'sent' && (isOwn || isAdmin) && (
        <Row
          icon={Trash2}
          title={t('chat.delete')}
          onPress={() => closeAndRun(() => deleteMessage(id))}
          trailing={false}
        />
      )}
      {!isOwn && <Row icon={Flag} title={t('chat.report')} onPress={() => setIsReporting(true)} />}
      {!isOwn && authorId !== null && (
        <>
          <Row
            icon={EyeOff}
            title={t('chat.hide', { name })}
            subtitle={t('chat.hideHint')}
            onPress={() => closeAndRun(() => hideUser(authorId))}
            trailing={false}
          />
          <MuteSwitch userId={authorId} />
        </>
      )}
    </Sheet>
  );
}
