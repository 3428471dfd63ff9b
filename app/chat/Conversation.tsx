import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { buildChatEntries } from '@/domain/chatEntries';
import { useChatWindow } from '@/stores/chat';
import { getErrorMessage } from '../shell/errorMessages';
import { MessageList } from './list/MessageList';
import { useLatestPage } from './useLatestPage';
import { useNewMessages } from './useNewMessages';
import type { Outbox } from './useOutbox';

/** Only the latest page can tell an empty chat from one that is not cached. */
function EmptyConversation(): ReactElement {
  const { t } = useTranslation();
  const { isLoading, error, retry } = useLatestPage();
  if (isLoading) {
    return <LoadingState />;
  }
  return (
    <ScrollContent>
      {error ? (
        <ErrorState message={getErrorMessage(error)} onRetry={retry} />
      ) : (
        <EmptyState icon={MessagesSquare} title={t('chat.emptyTitle')} message={t('chat.emptyMessage')} />
      )}
    </ScrollContent>
  );
}

export function Conversation({
  outbox,
  onSelect,
}: {
  outbox: Outbox;
  onSelect: (messageId: string) => void;
}): ReactElement {
  const { messages, previousPageCursor } = useChatWindow();
  const unsentEntries = outbox.entries;
  const isSending = unsentEntries.some(({ delivery }) => delivery === 'sending');
  const newMessages = useNewMessages(messages, isSending);
  const hasPreviousPage = previousPageCursor !== undefined;
  const entries = useMemo(
    () => buildChatEntries({ messages, unsentEntries, newMessages, hasPreviousPage }),
    [messages, unsentEntries, newMessages, hasPreviousPage],
  );

  if (entries.length === 0 && !hasPreviousPage) {
    return <EmptyConversation />;
  }
  return (
    <MessageList
      entries={entries}
      previousPageCursor={previousPageCursor}
      isSending={isSending}
      onSelect={onSelect}
      onRetry={outbox.retryMessage}
    />
  );
}
