import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/common/Button';
import { HStack, VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { TextInput } from '@/components/common/TextInput';
import { useSurfaceStyles } from '@/components/common/useSurfaceStyles';
import { ActionBar } from '@/components/ui/ActionBar';
import { EmptyRow } from '@/components/ui/EmptyRow';
import { CONTROL_HEIGHT } from '@/constants/layout';
import { MAX_CHAT_MESSAGE_LENGTH } from '@/constants/limits';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useIsChatConnected, useIsMuted } from '@/stores/chat';
import { useActiveClass } from '@/stores/classes';
import { useIsOnline } from '@/stores/records';
import { useSession } from '@/stores/session';
import { AttachButton } from '../../attachments/AttachButton';
import { AttachmentDraftList } from '../../attachments/AttachmentDraftList';
import { useAttachmentDraft } from '../../attachments/useAttachmentDraft';
import { useDraft, type DraftType } from '../../shell/useDraft';
import type { ComposedMessage } from '../useOutbox';
import { getPlatformInputProps } from './platformInputProps';

const TEXT_DRAFT: DraftType<string> = { emptyValue: '', isEmpty: (text) => text.trim() === '' };

const MAX_INPUT_HEIGHT = 132;

export function Composer({ onSend }: { onSend: (message: ComposedMessage) => void }): ReactElement {
  const { t } = useTranslation();
  const { surface, outline } = useSurfaceStyles();
  const { classId, schoolClass } = useActiveClass();
  const isOnline = useIsOnline();
  const isConnected = useIsChatConnected();
  const isMuted = useIsMuted(useSession().userId);
  const textDraft = useDraft(`chat/${classId}`, TEXT_DRAFT);
  const attachmentDraft = useAttachmentDraft({ maxCount: 1 });

  const text = textDraft.value.trim();
  const [attachment = null] = attachmentDraft.attachments;
  const isTooLong = text.length > MAX_CHAT_MESSAGE_LENGTH;
  const hasContent = text !== '' || attachment !== null;
  const canSend = isConnected && hasContent && attachmentDraft.isSettled && !isTooLong;

  function handleSend(): void {
    if (canSend) {
      onSend({ text, attachment });
      textDraft.setValue('');
      attachmentDraft.clearDraft();
    }
  }

  if (isMuted) {
    return (
      <ActionBar>
        <VStack fills>
          <EmptyRow icon={VolumeX} message={t('chat.mutedNotice')} />
        </VStack>
      </ActionBar>
    );
  }
  const label = t('chat.messageTo', { name: schoolClass.name });
  const lengthError = t('common.tooLong', { maxLength: MAX_CHAT_MESSAGE_LENGTH, length: text.length });
  return (
    <ActionBar errorMessage={isTooLong ? lengthError : undefined}>
      <VStack gap="sm" fills>
        {!isConnected && (
          <Text role="status" variant="secondary" tone="textMuted">
            {t(isOnline ? 'chat.connecting' : 'chat.offline')}
          </Text>
        )}
        <AttachmentDraftList draft={attachmentDraft} />
        <HStack style={styles.controls}>
          <AttachButton draft={attachmentDraft} isDisabled={!isConnected} />
          <HStack fills style={[surface, outline, styles.field]}>
            <TextInput
              label={label}
              placeholder={t('chat.placeholder')}
              value={textDraft.value}
              onChangeText={textDraft.setValue}
              multiline
              style={styles.input}
              {...getPlatformInputProps(handleSend)}
            />
          </HStack>
          <IconButton
            variant="primary"
            icon={SendHorizontal}
            label={t('chat.send')}
            onPress={handleSend}
            disabled={!canSend}
          />
        </HStack>
      </VStack>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'flex-end' },
  field: { minHeight: CONTROL_HEIGHT },
  input: { maxHeight: MAX_INPUT_HEIGHT, lineHeight: TEXT_VARIANTS.body.lineHeight },
});
