import { useEffect, useMemo, useState } from 'react';
import type { MessageContent, MessageEntry } from '@/domain/chatEntries';
import { unwrapData } from '@/services/api/apiClient';
import { NetworkError } from '@/services/api/errors';
import { useActiveClass } from '@/stores/classes';
import { useRecordsById } from '@/stores/records';
import { useServices } from '@/stores/services';
import { useSession } from '@/stores/session';
import { createMutex } from '@/stores/sync/concurrency';
import { showErrorToast } from '../shell/errorMessages';
import { useDraft, type DraftType } from '../shell/useDraft';

const OUTBOX_DRAFT: DraftType<MessageContent[]> = { emptyValue: [], isEmpty: (messages) => messages.length === 0 };

export type ComposedMessage = Pick<MessageContent, 'text' | 'attachment'>;

export interface Outbox {
  entries: MessageEntry[];
  sendMessage: (message: ComposedMessage) => void;
  retryMessage: (message: MessageContent) => void;
  discardMessage: (messageId: string) => void;
}

/** Holds the user's messages until the cache has them. After a restart, those that are left count as failed. */
export function useOutbox(): Outbox {
  const { api, sync, userId } = useSession();
  const { clock, createId } = useServices();
  const { classId } = useActiveClass();
  const messagesById = useRecordsById('chatMessages', classId);
  const { value: storedMessages, setValue: storeMessages } = useDraft(`chatOutbox/${classId}`, OUTBOX_DRAFT);
  const [sendingIds, setSendingIds] = useState<string[]>([]);
  const [runInOrder] = useState(createMutex);

  const unsentMessages = useMemo(
    () => storedMessages.filter(({ id }) => !(id in messagesById)),
    [storedMessages, messagesById],
  );
  useEffect(() => {
    if (unsentMessages.length < storedMessages.length) {
      storeMessages(unsentMessages);
    }
  }, [unsentMessages, storedMessages, storeMessages]);

  function postMessage({ id, text, attachment }: MessageContent): void {
    // The id is also the idempotency key, so a retry after a lost response creates no second message.
    const options = {
      params: { header: { 'Idempotency-Key': id } },
      body: { id, classId, text, attachmentId: attachment?.id },
    };
    setSendingIds((ids) => [...ids, id]);
    void runInOrder(() => sync.cacheResponse('chatMessages', unwrapData(api.POST('/chat', options))))
      .catch((error: unknown) => {
        // The offline banner already explains a network error.
        if (!(error instanceof NetworkError)) {
          showErrorToast(error);
        }
      })
      .finally(() => setSendingIds((ids) => ids.filter((sendingId) => sendingId !== id)));
  }

  const entries = useMemo(
    () =>
      unsentMessages.map((message): MessageEntry => ({
        ...message,
        type: 'message',
        delivery: sendingIds.includes(message.id) ? 'sending' : 'failed',
      })),
    [unsentMessages, sendingIds],
  );

  return {
    entries,
    sendMessage(composedMessage) {
      const message = { ...composedMessage, id: createId(), authorId: userId, sentAt: clock.now().toISOString() };
      storeMessages([...unsentMessages, message]);
      postMessage(message);
    },
    retryMessage: postMessage,
    discardMessage: (messageId) => storeMessages(unsentMessages.filter(({ id }) => id !== messageId)),
  };
}
