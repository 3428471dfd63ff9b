import { useEffect, type ReactElement } from 'react';
import { isAfterReadMarker, listUnreadMessages } from '@/domain/chat';
import { unwrapData } from '@/services/api/apiClient';
import {
  clearReadMarkers,
  loadChatPage,
  MAX_EXACT_UNREAD_COUNT,
  useChatReader,
  useChatWindow,
  useUploadedReadSequence,
} from '@/stores/chat';
import { useActiveClass } from '@/stores/classes';
import { useIsSocketConnected } from '@/stores/connection';
import { useSession } from '@/stores/session';
import { useIsStudent } from '../navigation/conditions';
import { useRequest } from '../shell/useRequest';
import { useLatestPage } from './useLatestPage';

/** Pages back until the read marker is loaded, so that a new device counts more than one page of unread messages. */
function useUnreadPages(): void {
  const session = useSession();
  const { classId } = useActiveClass();
  const isConnected = useIsSocketConnected(classId);
  const reader = useChatReader();
  const { messages, previousPageCursor } = useChatWindow();
  const [oldestMessage] = messages;
  const isCountIncomplete =
    oldestMessage !== undefined &&
    isAfterReadMarker(oldestMessage, reader) &&
    listUnreadMessages(messages, reader).length <= MAX_EXACT_UNREAD_COUNT;
  const cursor = isConnected && isCountIncomplete ? previousPageCursor : undefined;
  useRequest(cursor ?? '', async () => cursor && loadChatPage(session, classId, cursor));
}

/** A failed upload is repeated on the next reconnect, or replaced when the marker advances. */
function useReadMarkerUpload(): void {
  const { api, sync } = useSession();
  const { classId } = useActiveClass();
  const isConnected = useIsSocketConnected(classId);
  const { lastReadSequence } = useChatReader();
  const isAhead = lastReadSequence > useUploadedReadSequence();
  useRequest(`${classId}/${lastReadSequence}/${isConnected}`, async () => {
    if (isConnected && isAhead) {
      const options = { params: { path: { classId } }, body: { lastReadSequence } };
      await sync.cacheResponse('chatReadStates', unwrapData(api.PUT('/classes/{classId}/chat/read-state', options)));
    }
  });
}

function ActiveChatEffects(): null {
  useLatestPage();
  useUnreadPages();
  useReadMarkerUpload();
  return null;
}

/** Keeps the unread count current, whichever screen is open. */
export function ChatEffects(): ReactElement | null {
  const session = useSession();
  useEffect(() => clearReadMarkers, [session]);
  return useIsStudent() ? <ActiveChatEffects /> : null;
}
