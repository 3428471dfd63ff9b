import type { Schemas } from '@/services/api/types';
import { formatPlainDate } from './plainDate';

/** What a message has before the server stores it. */
export type MessageContent = Pick<Schemas['ChatMessage'], 'id' | 'authorId' | 'text' | 'attachment' | 'sentAt'>;

export interface MessageEntry extends MessageContent {
  type: 'message';
  delivery: 'sent' | 'sending' | 'failed';
  /** Absent until the message is sent. */
  sequence?: number;
}

/** Starts a day, the new messages, or both. */
export interface SeparatorEntry {
  type: 'separator';
  id: string;
  date?: string;
  newCount?: number;
}

export type ChatEntry = MessageEntry | SeparatorEntry;

interface ChatEntrySources {
  messages: readonly Schemas['ChatMessage'][];
  unsentEntries: readonly MessageEntry[];
  newMessages: readonly MessageContent[];
  hasPreviousPage: boolean;
}

export function buildSentEntry(message: Schemas['ChatMessage']): MessageEntry {
  return { ...message, type: 'message', delivery: 'sent' };
}

export function buildChatEntries({
  messages,
  unsentEntries,
  newMessages,
  hasPreviousPage,
}: ChatEntrySources): ChatEntry[] {
  const sentEntries = messages.map(buildSentEntry);
  const entries: ChatEntry[] = [];
  let latestDate = '';
  for (const entry of [...sentEntries, ...unsentEntries]) {
    const date = formatPlainDate(new Date(entry.sentAt));
    const startsDay = date > latestDate;
    const startsNewMessages = entry.id === newMessages[0]?.id;
    // The previous page could move a separator at the top, and the list would jump along with it.
    const isBelowPreviousPage = hasPreviousPage && entries.length === 0;
    if ((startsDay || startsNewMessages) && !isBelowPreviousPage) {
      entries.push({
        type: 'separator',
        id: `separator/${entry.id}`,
        date: startsDay ? date : undefined,
        newCount: startsNewMessages ? newMessages.length : undefined,
      });
    }
    entries.push(entry);
    latestDate = startsDay ? date : latestDate;
  }
  return entries;
}
