import { useIsFocused } from '@react-navigation/native';
import type { ViewToken } from '@shopify/flash-list';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import type { ChatEntry } from '@/domain/chatEntries';
import { advanceReadMarker } from '@/stores/chat';
import { useActiveClass } from '@/stores/classes';
import { useIsScreenVisible } from '../useIsScreenVisible';

interface ReadingPosition {
  /** A browser collapses a covered screen, which loses the scroll offset, so there the list is mounted anew. */
  isListMounted: boolean;
  /** The "new" marker at first, then where the user left off. Undefined for the end of the list. */
  initialScrollIndex: number | undefined;
  messageCountBelow: number;
  onViewableItemsChanged: (change: { viewableItems: ViewToken<ChatEntry>[] }) => void;
}

function listSequences(entries: ChatEntry[]): number[] {
  return entries.flatMap((entry) => (entry.type === 'message' ? (entry.sequence ?? []) : []));
}

function isNewMarker(entry: ChatEntry): boolean {
  return entry.type === 'separator' && entry.newCount !== undefined;
}

/** Follows the entries on the screen, and marks their messages as read. */
export function useReadingPosition(entries: ChatEntry[]): ReadingPosition {
  const { classId } = useActiveClass();
  const isVisible = useIsScreenVisible();
  const isListMounted = useIsFocused() || Platform.OS !== 'web';
  const [visibleEntries, setVisibleEntries] = useState<ChatEntry[]>([]);
  const [initialEntryId, setInitialEntryId] = useState(() => entries.find(isNewMarker)?.id);
  if (!isListMounted && initialEntryId !== visibleEntries[0]?.id) {
    setInitialEntryId(visibleEntries[0]?.id);
  }

  const lastVisibleSequence = listSequences(visibleEntries).at(-1);
  useEffect(() => {
    if (isVisible && lastVisibleSequence !== undefined) {
      advanceReadMarker(classId, lastVisibleSequence);
    }
  }, [classId, isVisible, lastVisibleSequence]);

  const initialIndex = entries.findIndex(({ id }) => id === initialEntryId);
  return {
    isListMounted,
    initialScrollIndex: initialIndex === -1 ? undefined : initialIndex,
    messageCountBelow: listSequences(entries).filter((sequence) => sequence > (lastVisibleSequence ?? Infinity)).length,
    onViewableItemsChanged: ({ viewableItems }) => setVisibleEntries(viewableItems.map(({ item }) => item)),
  };
}
