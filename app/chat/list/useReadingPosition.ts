import type { ViewToken } from '@shopify/flash-list';
import { useState } from 'react';
import type { ChatEntry } from '@/domain/chatEntries';

interface ReadingPosition {
  /** The "new" marker, or undefined for the end of the list. */
  initialScrollIndex: number | undefined;
  lastVisibleSequence: number | undefined;
  messageCountBelow: number;
  onViewableItemsChanged: (change: { viewableItems: ViewToken<ChatEntry>[] }) => void;
}

function listSequences(entries: ChatEntry[]): number[] {
  return entries.flatMap((entry) => (entry.type === 'message' ? (entry.sequence ?? []) : []));
}

function isNewMarker(entry: ChatEntry): boolean {
  return entry.type === 'separator' && entry.newCount !== undefined;
}

/** Follows the entries in the list's viewport. */
export function useReadingPosition(entries: ChatEntry[]): ReadingPosition {
  const [lastVisibleSequence, setLastVisibleSequence] = useState<number>();
  const [initialEntryId] = useState(() => entries.find(isNewMarker)?.id);
  const initialIndex = entries.findIndex(({ id }) => id === initialEntryId);
  return {
    initialScrollIndex: initialIndex === -1 ? undefined : initialIndex,
    lastVisibleSequence,
    messageCountBelow: listSequences(entries).filter((sequence) => sequence > (lastVisibleSequence ?? Infinity)).length,
    onViewableItemsChanged: ({ viewableItems }) =>
      setLastVisibleSequence(listSequences(viewableItems.map(({ item }) => item)).at(-1)),
  };
}
