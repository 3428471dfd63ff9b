import { addDays } from 'date-fns/addDays';
import { min } from 'date-fns/min';
import type { Write } from '../sync/write.ts';
import { notificationCollection } from './collections.ts';
import type { NotificationRow } from './tables.ts';

export const MAX_LIFETIME_DAYS = 7;

export interface PushOptions extends Pick<
  NotificationRow,
  'deduplicationKey' | 'kind' | 'classId' | 'targetType' | 'targetId'
> {
  /** Must hold the recipient's scope. The notification exists only if this write commits. */
  write: Write;
  /** A notification replaces the recipient's earlier one of the same topic. */
  topicId: string;
  /** When the text stops being true. Defaults to, and is capped at, MAX_LIFETIME_DAYS from now. */
  expiresAt?: Date;
}

/** The server's half of the gateway. The app's half registers the installation and shows what arrives. */
export interface PushGateway {
  send(userId: string, classLabel: string, itemText: string, options: PushOptions): Promise<void>;
}

export function formatNotificationText(classLabel: string, itemText: string): string {
  return `${classLabel} · ${itemText}`;
}

/** Stores each notification in the recipient's scope, from where the socket and the pull deliver it. */
export const syncPushGateway: PushGateway = {
  async send(userId, classLabel, itemText, { write, topicId, expiresAt, ...fields }) {
    const latestExpiry = addDays(write.now, MAX_LIFETIME_DAYS);
    await write.upsert(notificationCollection, {
      ...fields,
      id: topicId,
      scopeId: userId,
      deleted: false,
      text: formatNotificationText(classLabel, itemText),
      sentAt: write.now,
      expiresAt: min([latestExpiry, expiresAt ?? latestExpiry]),
    });
  },
};
