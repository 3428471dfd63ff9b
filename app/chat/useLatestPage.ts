import { useEffect, useEffectEvent } from 'react';
import { loadChatPage } from '@/stores/chat';
import { useActiveClass } from '@/stores/classes';
import { useIsSocketConnected } from '@/stores/connection';
import { useRecordsById } from '@/stores/records';
import { useSession } from '@/stores/session';
import { useRequest, type RequestState } from '../shell/useRequest';

/** Loads the latest page of the active class's chat, which the first pull leaves out. */
export function useLatestPage(): RequestState<unknown> {
  const session = useSession();
  const { classId, membership } = useActiveClass();
  const isConnected = useIsSocketConnected(classId);
  const messagesById = useRecordsById('chatMessages', classId);
  const request = useRequest(`${classId}/${membership.revision}`, () => loadChatPage(session, classId));

  // A reset or reload of the cache drops paged messages, and the pull does not bring them back.
  const latestRecord = request.data?.at(-1);
  const isPageLost = latestRecord !== undefined && !(latestRecord.id in messagesById);
  const reloadPage = useEffectEvent(request.retry);
  useEffect(() => {
    if (isPageLost) {
      reloadPage();
    }
  }, [isPageLost]);

  // A page that has loaded is not fetched again: it would overtake the pull, and the missed messages before it.
  const retryFailedPage = useEffectEvent(() => request.error !== undefined && request.retry());
  useEffect(() => {
    if (isConnected) {
      retryFailedPage();
    }
  }, [isConnected]);

  return request;
}
