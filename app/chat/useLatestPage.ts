import { useEffect, useEffectEvent } from 'react';
import { loadChatPage } from '@/stores/chat';
import { useActiveClass } from '@/stores/classes';
import { useIsOnline, useRecordsById } from '@/stores/records';
import { useSession } from '@/stores/session';
import { NetworkError } from '@/services/api/errors';
import { useRequest, type RequestState } from '../shell/useRequest';

/** Loads the latest page of the active class's chat, which the first pull leaves out. */
export function useLatestPage(): RequestState<unknown> {
  const session = useSession();
  const { classId, membership } = useActiveClass();
  const isOnline = useIsOnline();
  const messagesById = useRecordsById('chatMessages', classId);
  const request = useRequest(`${classId}/${membership.revision}/${isOnline}`, () =>
    isOnline ? loadChatPage(session, classId) : Promise.reject(new NetworkError()),
  );

  // A reset or reload of the cache drops paged messages, and the pull does not bring them back.
  const latestRecord = request.data?.at(-1);
  const isPageLost = latestRecord !== undefined && !(latestRecord.id in messagesById);
  const reloadPage = useEffectEvent(request.retry);
  useEffect(() => {
    if (isPageLost) {
      reloadPage();
    }
  }, [isPageLost]);

  return request;
}
