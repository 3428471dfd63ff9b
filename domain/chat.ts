import type { Schemas } from '@/services/api/types';

type ChatMessage = Schemas['ChatMessage'];

/** The part of a class's chat that the cache holds without gaps, up to the latest message. */
export interface ChatWindow {
  /** Oldest first, without tombstones. */
  messages: ChatMessage[];
  /** The `before` parameter for the previous page; undefined when there is none. */
  previousPageCursor: string | undefined;
}

export interface ChatReader {
  userId: string;
  joinedAt: string;
  lastReadSequence: number;
}

/**
 * The pull also delivers changes to old messages, which must stay out of the list until paging reaches them.
 * Gaps among messages above `pulledRevision` do not end the window, because the next pull fills them.
 */
export function getChatWindow(cachedMessages: readonly ChatMessage[], pulledRevision: number): ChatWindow {
  const newestFirst = [...cachedMessages].sort((first, second) => second.sequence - first.sequence);
  const records: ChatMessage[] = [];
  let expectedSequence: number | undefined;
  for (const message of newestFirst) {
    if (expectedSequence !== undefined && message.sequence !== expectedSequence) {
      break;
    }
    records.push(message);
    if (expectedSequence !== undefined || message.revision <= pulledRevision) {
      expectedSequence = message.sequence - 1;
    }
  }
  const [oldestRecord] = records.reverse();
  return {
    messages: records.filter(({ deleted }) => !deleted),
    previousPageCursor: oldestRecord && oldestRecord.sequence > 1 ? oldestRecord.id : undefined,
  };
}

/** What was written before the reader joined does not count as unread. */
export function isAfterReadMarker({ sequence, sentAt }: ChatMessage, reader: ChatReader): boolean {
  return sequence > reader.lastReadSequence && sentAt >= reader.joinedAt;
}

export function listUnreadMessages(messages: readonly ChatMessage[], reader: ChatReader): ChatMessage[] {
  return messages.filter((message) => message.authorId !== reader.userId && isAfterReadMarker(message, reader));
}

/** Returns the ids of all but the latest `keptCount` messages. */
export function listEvictableIds(cachedMessages: readonly ChatMessage[], keptCount: number): string[] {
  const newestFirst = [...cachedMessages].sort((first, second) => second.sequence - first.sequence);
  return newestFirst.slice(keptCount).map(({ id }) => id);
}
