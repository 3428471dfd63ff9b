import { memo, useEffect, type ReactElement } from 'react';
import { evictOldRecords } from '@/stores/cacheEviction';
import { useResourceCleanup } from '@/stores/resources';
import { useSession } from '@/stores/session';
import { useToday } from '@/stores/time';
import { ChatEffects } from '../chat/ChatEffects';
import { usePendingInvite } from '../classes/usePendingInvite';
import { useNotifications } from '../notifications/useNotifications';
import { useLocaleUpload } from '../settings/useLocaleUpload';
import { RejectedMutationHost } from '../sync/RejectedMutationHost';
import { TabBarObserver } from './TabBarObserver';

function useDailyEviction(): void {
  const { sync } = useSession();
  const today = useToday();
  useEffect(() => evictOldRecords(sync, today), [sync, today]);
}

/** What runs for as long as a user is signed in, whichever screen is open. */
export const SessionEffects = memo(function SessionEffects(): ReactElement {
  useDailyEviction();
  useLocaleUpload();
  useNotifications();
  usePendingInvite();
  useResourceCleanup();
  return (
    <>
      <ChatEffects />
      <RejectedMutationHost />
      <TabBarObserver />
    </>
  );
});
