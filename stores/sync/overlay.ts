import type { SyncedRecord } from '@/services/api/types';
import { isRejected } from './selectors';
import type { Mutation, ScopesById } from './types';

function applyMutation(record: SyncedRecord | undefined, mutation: Mutation): SyncedRecord | undefined {
  const fields = { ...mutation.optimisticFields, ...mutation.body };
  const newRecord = { id: mutation.recordId, scopeId: mutation.scopeId, revision: 0, deleted: false };
  switch (mutation.kind) {
    case 'create':
      // The record exists already when the server's response was lost.
      return record ?? { ...newRecord, version: 1, ...fields };
    case 'put':
      return { ...newRecord, ...record, ...fields };
    case 'update':
      return record && { ...record, ...fields };
    case 'delete':
      return record && { ...record, ...fields, deleted: true };
  }
}

/** Returns `confirmedScopes` with the pending mutations applied. Untouched collections keep their identity. */
export function overlayMutations(confirmedScopes: ScopesById, mutations: readonly Mutation[]): ScopesById {
  const scopes = { ...confirmedScopes };
  for (const mutation of mutations) {
    const scope = scopes[mutation.scopeId];
    const recordsById = scope?.collections[mutation.collection];
    const record = applyMutation(recordsById?.[mutation.recordId], mutation);
    if (scope && record && !isRejected(mutation)) {
      const collections = { ...scope.collections, [mutation.collection]: { ...recordsById, [record.id]: record } };
      scopes[mutation.scopeId] = { ...scope, collections };
    }
  }
  return scopes;
}
