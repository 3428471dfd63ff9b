import type { SyncedRecord } from '@/services/api/types';
import { isRejected } from './selectors';
import type { Mutation, RecordsById, ScopesById } from './types';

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

// Every store change applies all pending mutations again, and copying a large collection is slow.
const lastOverlays = new WeakMap<Mutation, { input: RecordsById | undefined; output: RecordsById }>();

function overlayCollection(recordsById: RecordsById | undefined, mutation: Mutation): RecordsById {
  const lastOverlay = lastOverlays.get(mutation);
  if (lastOverlay && lastOverlay.input === recordsById) {
    return lastOverlay.output;
  }
  const record = applyMutation(recordsById?.[mutation.recordId], mutation);
  const output = { ...recordsById, ...(record && { [record.id]: record }) };
  lastOverlays.set(mutation, { input: recordsById, output });
  return output;
}

/** Returns `confirmedScopes` with the pending mutations applied. Untouched collections keep their identity. */
export function overlayMutations(confirmedScopes: ScopesById, mutations: readonly Mutation[]): ScopesById {
  const scopes = { ...confirmedScopes };
  for (const mutation of mutations) {
    const scope = scopes[mutation.scopeId];
    if (scope && !isRejected(mutation)) {
      const recordsById = overlayCollection(scope.collections[mutation.collection], mutation);
      const collections = { ...scope.collections, [mutation.collection]: recordsById };
      scopes[mutation.scopeId] = { ...scope, collections };
    }
  }
  return scopes;
}
