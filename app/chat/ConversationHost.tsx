import { useNavigationState } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useUnreadChatCount } from '@/stores/chat';
import { Conversation } from './Conversation';
import { SelectedMessageSheet } from './safety/SelectedMessageSheet';
import { useIsInForeground } from './useIsScreenVisible';
import type { Outbox } from './useOutbox';

const MIN_BATCH_SIZE = 3;

/** Counts the updates that brought several unread messages at once, as after a reconnect. */
function useBatchCount(unreadCount: number): number {
  const [previous, setPrevious] = useState({ unreadCount, batchCount: 0 });
  if (unreadCount !== previous.unreadCount) {
    const isBatch = unreadCount - previous.unreadCount >= MIN_BATCH_SIZE;
    setPrevious({ unreadCount, batchCount: previous.batchCount + (isBatch ? 1 : 0) });
  }
  return previous.batchCount;
}

/**
 * A mounted list follows new messages to its end, which marks all of them as read. So the conversation mounts anew, at
 * the first unread message, after messages that the user could not watch arriving.
 */
export function ConversationHost({ outbox }: { outbox: Outbox }): ReactElement {
  const isSelectedTab = useNavigationState(({ routes, index }) => routes[index]?.name === 'Chat');
  const isInForeground = useIsInForeground();
  const unreadCount = useUnreadChatCount();
  const batchCount = useBatchCount(unreadCount);
  const isMounted = useDeferredValue((isSelectedTab && isInForeground) || unreadCount === 0);
  const [selectedId, setSelectedId] = useState<string>();
  return (
    <>
      {isMounted && <Conversation key={batchCount} outbox={outbox} onSelect={setSelectedId} />}
      {selectedId !== undefined && (
        <SelectedMessageSheet messageId={selectedId} outbox={outbox} onClose={() => setSelectedId(undefined)} />
      )}
    </>
  );
}
