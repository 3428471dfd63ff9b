import type { ReactElement } from 'react';
import { useSyncState } from '@/stores/records';
import { useSession } from '@/stores/session';
import { selectRecords } from '@/stores/sync/selectors';
import { MenuSection } from '../more/MenuSection';
import { usePersonalMenuItems } from './usePersonalMenuItems';

const PERSONAL_COLLECTIONS = ['grades', 'notes', 'reminders'] as const;

/** Shows a user who has left their last class that their own records remain. Renders nothing for a new user. */
export function PersonalRecordsSection(): ReactElement | null {
  const { userId } = useSession();
  const items = usePersonalMenuItems();
  const hasRecords = useSyncState(({ scopes }) =>
    PERSONAL_COLLECTIONS.some((collection) => selectRecords(scopes, collection, userId).length > 0),
  );
  return hasRecords ? <MenuSection group="mine" items={items} /> : null;
}
