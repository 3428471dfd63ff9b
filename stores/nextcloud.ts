import type { Schemas } from '@/services/api/types';
import { useRecord } from './records';
import { useSession } from './session';

/** Undefined while the user has no link. */
export function useNextcloudLink(): Schemas['NextcloudLink'] | undefined {
  const { userId } = useSession();
  const link = useRecord('nextcloudLinks', userId, userId);
  return link?.deleted ? undefined : link;
}
