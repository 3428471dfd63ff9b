import type { components } from './schema.generated';

export type Schemas = components['schemas'];

export interface SyncedRecord {
  id: string;
  scopeId: string;
  revision: number;
  deleted: boolean;
  version?: number;
}

type AllChanges = Schemas['UserChanges'] & Schemas['ClassChanges'] & Schemas['SchoolChanges'];
type PageFields = Pick<AllChanges, 'cursor' | 'revision' | 'hasMore' | 'reset'>;

export type CollectionName = Exclude<keyof AllChanges, keyof PageFields>;
export type RecordOf<Name extends CollectionName> = AllChanges[Name][number];
export type ChangesPage = PageFields & Partial<Record<CollectionName, SyncedRecord[]>>;
