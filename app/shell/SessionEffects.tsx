import { memo, type ReactElement } from 'react';
import { useResourceCleanup } from '@/stores/resources';
import { ChatEffects } from '../chat/ChatEffects';
import { usePendingInvite } from '../classes/usePendingInvite';
import { useNotifications } from '../notifications/useNotifications';
import { useLocaleUpload } from '../settings/useLocaleUpload';
import { RejectedMutationHost } from '../sync/RejectedMutationHost';
import { TabBarObserver } from './TabBarObserver';

/** What runs for as long as a user is signed in, whichever screen is open. */
export const SessionEffects = memo(function SessionEffects(): ReactElement {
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
