import { shallow } from 'zustand/vanilla/shallow';
import { groupItems, type Group } from '@/domain/grouping';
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
const lastOverlays = new WeakMap<Mutation, { inputs: unknown[]; output: RecordsById }>();

function overlayCollection(recordsById: RecordsById | undefined, mutations: Group<Mutation>): RecordsById {
  const inputs = [recordsById, ...mutations];
  const lastOverlay = lastOverlays.get(mutations[0]);
  if (lastOverlay && shallow(lastOverlay.inputs, inputs)) {
    return lastOverlay.output;
  }
  const output = { ...recordsById };
  for (const mutation of mutations) {
    const record = applyMutation(output[mutation.recordId], mutation);
    if (record) {
      output[record.id] = record;
    }
  }
  lastOverlays.set(mutations[0], { inputs, output });
  return output;
}

/** Returns `confirmedScopes` with the pending mutations applied. Untouched collections keep their identity. */
export function overlayMutations(confirmedScopes: ScopesById, mutations: readonly Mutation[]): ScopesById {
  const scopes = { ...confirmedScopes };
  const pendingMutations = mutations.filter((mutation) => !isRejected(mutation));
  for (const group of groupItems(pendingMutations, ({ scopeId, collection }) => `${scopeId}/${collection}`).values()) {
    const [{ scopeId, collection }] = group;
    const scope = scopes[scopeId];
    if (scope) {
      const recordsById = overlayCollection(scope.collections[collection], group);
      scopes[scopeId] = { ...scope, collections: { ...scope.collections, [collection]: recordsById } };
    }
  }
  return scopes;
}
