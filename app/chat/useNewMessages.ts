import { useDeferredValue, useMemo, useState } from 'react';
import { listUnreadMessages } from '@/domain/chat';
import type { Schemas } from '@/services/api/types';
import { useChatReader } from '@/stores/chat';
import { useIsScreenVisible } from './useIsScreenVisible';

/**
 * Returns the messages under the "new" marker. It stays in place while they are being read, disappears when the user
 * sends a message, and starts over when the screen is hidden.
 */
export function useNewMessages(messages: Schemas['ChatMessage'][], isSending: boolean): Schemas['ChatMessage'][] {
  const { userId, joinedAt, lastReadSequence } = useChatReader();
  const isVisible = useIsScreenVisible();
  // The next screen renders before the hidden list does.
  const deferredIsVisible = useDeferredValue(isVisible);
  const [markerSequence, setMarkerSequence] = useState(lastReadSequence);
  if (!isVisible && !deferredIsVisible && markerSequence !== lastReadSequence) {
    setMarkerSequence(lastReadSequence);
  } else if (isVisible && isSending && markerSequence !== Infinity) {
    setMarkerSequence(Infinity);
  }
  return useMemo(
    () => listUnreadMessages(messages, { userId, joinedAt, lastReadSequence: markerSequence }),
    [messages, userId, joinedAt, markerSequence],
  );
}
