import { listEvictableIds } from '@/domain/chat';
import type { CollectionName, RecordOf } from '@/services/api/types';
import { selectRecordsById } from './sync/selectors';
import type { SyncClient } from './sync/syncClient';

const CACHED_MESSAGE_COUNT = 300;

function evictFromScopes<Name extends CollectionName>(
  sync: SyncClient,
  collection: Name,
  selectIds: (records: RecordOf<Name>[]) => string[],
): void {
  const { confirmedScopes } = sync.store.getState();
  for (const scopeId of Object.keys(confirmedScopes)) {
    const records = Object.values(selectRecordsById(confirmedScopes, collection, scopeId));
    sync.evictRecords(collection, scopeId, selectIds(records));
  }
}

/** Keeps the collections that grow every day from filling the device's storage. Paging brings messages back. */
export function evictOldRecords(sync: SyncClient, today: string): void {
  evictFromScopes(sync, 'chatMessages', (messages) => listEvictableIds(messages, CACHED_MESSAGE_COUNT));
  evictFromScopes(sync, 'notifications', (records) => records.filter(({ deleted }) => deleted).map(({ id }) => id));
  evictFromScopes(sync, 'substitutions', (records) =>
    records.filter(({ deleted, date }) => deleted && date < today).map(({ id }) => id),
  );
}
