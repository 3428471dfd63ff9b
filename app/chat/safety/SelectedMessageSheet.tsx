import type { ReactElement } from 'react';
import { buildSentEntry } from '@/domain/chatEntries';
import { useChatWindow } from '@/stores/chat';
import type { Outbox } from '../useOutbox';
import { MessageSheet } from './MessageSheet';

interface SelectedMessageSheetProps {
  messageId: string;
  outbox: Outbox;
  onClose: () => void;
}

/** Renders nothing once the message is deleted or hidden. */
export function SelectedMessageSheet({ messageId, outbox, onClose }: SelectedMessageSheetProps): ReactElement | null {
  const sentMessage = useChatWindow().messages.find(({ id }) => id === messageId);
  const entry = sentMessage ? buildSentEntry(sentMessage) : outbox.entries.find(({ id }) => id === messageId);
  return entry ? <MessageSheet message={entry} onDiscard={outbox.discardMessage} onClose={onClose} /> : null;
}
