import type { UserRow } from '../auth/tables.ts';
import type { ClassRow } from '../classes/tables.ts';
import type { Write } from '../sync/write.ts';
import type { PushOptions } from './pushGateway.ts';
import type { PendingNotificationRow } from './tables.ts';

/** A current member of `schoolClass`. */
export interface Recipient {
  user: UserRow;
  schoolClass: ClassRow;
  hiddenSubjectIds: string[];
}

export interface Message extends Pick<PushOptions, 'topicId' | 'targetType' | 'targetId' | 'expiresAt'> {
  itemText: string;
}

/** Turns a recipient's outbox rows of one kind and class into messages, leaving out what no longer concerns them. */
export type Composer = (
  write: Write,
  recipient: Recipient,
  pendingRows: PendingNotificationRow[],
) => Promise<Message[]>;

export function listItemIds(pendingRows: PendingNotificationRow[]): string[] {
  return pendingRows.map(({ itemId }) => itemId);
}

/** True when the item was created since the recipient's last delivery. */
export function isNewItem(pendingRows: PendingNotificationRow[], itemId: string): boolean {
  return pendingRows.some((row) => row.itemId === itemId && row.isNewItem);
}
