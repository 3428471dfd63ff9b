import type { CollectionName, SyncedRecord } from '@/services/api/types';

export interface Scope {
  type: 'user' | 'class' | 'school';
  id: string;
}

export type RecordsById<Item = SyncedRecord> = Readonly<Record<string, Item>>;

export interface ScopeData {
  cursor: string;
  /** The revision that `cursor` stands for. */
  revision: number;
  /** True once a pull has reached its last page. */
  isComplete: boolean;
  collections: Readonly<Record<string, RecordsById>>;
}

export type ScopesById = Readonly<Record<string, ScopeData>>;

export interface MutationInput {
  /** `put` writes a record without a version: the last write wins. */
  kind: 'create' | 'update' | 'delete' | 'put';
  collection: CollectionName;
  scopeId: string;
  recordId: string;
  path: string;
  /** The fields that the user set or changed. */
  body: Record<string, unknown>;
  /** Further fields that the server will set, shown until it has. */
  optimisticFields?: Record<string, unknown>;
  /** For `update` and `delete`: the version that the editor opened with. */
  baseVersion?: number;
  /** The id of another record that must exist on the server first. */
  requiredRecordId?: string;
}

export interface Mutation extends MutationInput {
  formatVersion: 1;
  id: string;
  /** The position in the queue. */
  sequence: number;
  idempotencyKey: string;
  /** The server's error code. A rejected mutation waits for the user to reapply or discard it. */
  rejectionCode?: string;
}

export interface SyncState {
  /** Confirmed records with pending mutations applied on top. */
  scopes: ScopesById;
  /** Records as the server last reported them. */
  confirmedScopes: ScopesById;
  mutations: readonly Mutation[];
  /** False after a request has failed to reach the server, until one succeeds. */
  isOnline: boolean;
  connectedClassIds: readonly string[];
}
