import type { ReactElement } from 'react';
import { useResourceCleanup } from '@/stores/resources';
import { usePendingInvite } from '../classes/usePendingInvite';
import { useLocaleUpload } from '../settings/useLocaleUpload';
import { RejectedMutationHost } from '../sync/RejectedMutationHost';

/** What runs for as long as a user is signed in, whichever screen is open. */
export function SessionEffects(): ReactElement {
  useLocaleUpload();
  usePendingInvite();
  useResourceCleanup();
  return <RejectedMutationHost />;
}
