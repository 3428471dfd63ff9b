import { useMemo } from 'react';
import { create } from 'zustand';
import { getChatWindow, listUnreadMessages, type ChatReader, type ChatWindow } from '@/domain/chat';
import { unwrapData } from '@/services/api/apiClient';
import type { Schemas } from '@/services/api/types';
import { useActiveClass } from './classes';
import { useIsSocketConnected } from './connection';
import { useIsOnline, useRecord, useRecords, useRecordsById, useSyncState } from './records';
import { useSession, type Session } from './session';

const PAGE_SIZE = 50;
/** Above this count, further unread messages may not be loaded. */
export const MAX_EXACT_UNREAD_COUNT = 99;

/** How far the user has read on this device, by class id. It is ahead of the server's marker until that is uploaded. */
const useLocalReadStore = create<Record<string, number>>(() => ({}));

export function advanceReadMarker(classId: string, sequence: number): void {
  useLocalReadStore.setState((sequences) => ({ [classId]: Math.max(sequences[classId] ?? 0, sequence) }));
}

export function clearReadMarkers(): void {
  useLocalReadStore.setState({}, true);
}

/** Caches the page before the message `before`, or the latest page, and returns its records. */
export function loadChatPage(
  { api, sync }: Session,
  classId: string,
  before?: string,
): Promise<Schemas['ChatMessage'][]> {
  const page = unwrapData(api.GET('/chat', { params: { query: { classId, before, limit: PAGE_SIZE } } }));
  return sync.cacheRecords(
    'chatMessages',
    page.then(({ messages, tombstones }) => [...tombstones, ...messages]),
  );
}

/** The active class's loaded messages, without those of hidden users. */
export function useChatWindow(): ChatWindow {
  const { classId } = useActiveClass();
  const messagesById = useRecordsById('chatMessages', classId);
  const pulledRevision = useSyncState((state) => state.scopes[classId]?.revision ?? 0);
  const hiddenUsers = useRecords('chatHiddenUsers', useSession().userId);
  return useMemo(() => {
    const { messages, previousPageCursor } = getChatWindow(Object.values(messagesById), pulledRevision);
    const hiddenUserIds = new Set<string | null>(hiddenUsers.map(({ id }) => id));
    return { messages: messages.filter(({ authorId }) => !hiddenUserIds.has(authorId)), previousPageCursor };
  }, [messagesById, pulledRevision, hiddenUsers]);
}

export function useUploadedReadSequence(): number {
  return useRecord('chatReadStates', useSession().userId, useActiveClass().classId)?.lastReadSequence ?? 0;
}

export function useChatReader(): ChatReader {
  const { classId, userId, joinedAt } = useActiveClass().membership;
  const localSequence = useLocalReadStore((sequences) => sequences[classId] ?? 0);
  return { userId, joinedAt, lastReadSequence: Math.max(localSequence, useUploadedReadSequence()) };
}

/** The unread messages of the active class; 0 for a parent. */
export function useUnreadChatCount(): number {
  return listUnreadMessages(useChatWindow().messages, useChatReader()).length;
}

/** A mute applies only while its user has the role member. */
export function useIsMuted(userId: string): boolean {
  const { classId } = useActiveClass();
  const mute = useRecord('chatMutes', classId, userId);
  const member = useRecord('members', classId, userId);
  return mute?.deleted === false && member?.role === 'member';
}

/** Sending needs both a reachable server and the active class's socket. */
export function useIsChatConnected(): boolean {
  const isSocketConnected = useIsSocketConnected(useActiveClass().classId);
  return useIsOnline() && isSocketConnected;
}
