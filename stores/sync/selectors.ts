import type { CollectionName, RecordOf } from '@/services/api/types';
import type { Mutation, RecordsById, Scope, ScopesById } from './types';

const NO_RECORDS = {};

/** Includes tombstones. The cache files each record under its collection's name, which fixes its type. */
export function selectRecordsById<Name extends CollectionName>(
  scopes: ScopesById,
  collection: Name,
  scopeId: string,
): RecordsById<RecordOf<Name>> {
  return scopes[scopeId]?.collections[collection] ?? NO_RECORDS;
}

/** Leaves out tombstones. */
export function selectRecords<Name extends CollectionName>(
  scopes: ScopesById,
  collection: Name,
  scopeId: string,
): RecordOf<Name>[] {
  return Object.values(selectRecordsById(scopes, collection, scopeId)).filter((record) => !record.deleted);
}

/** Returns a function that runs `derive` once for each state of a collection, however often it is called. */
export function memoizePerCollection<Item, Result extends object>(
  derive: (recordsById: RecordsById<Item>) => Result,
): (recordsById: RecordsById<Item>) => Result {
  const results = new WeakMap<RecordsById<Item>, Result>();
  return (recordsById) => {
    const result = results.get(recordsById) ?? derive(recordsById);
    results.set(recordsById, result);
    return result;
  };
}

/** The user's scope, the scopes of their classes, and those of the classes' schools. */
export function selectAccessibleScopes(scopes: ScopesById, userId: string): Scope[] {
  const classIds = selectRecords(scopes, 'memberships', userId).map(({ classId }) => classId);
  const schoolIds = new Set(
    classIds.flatMap((classId) => selectRecordsById(scopes, 'classes', classId)[classId]?.schoolId ?? []),
  );
  return [
    { type: 'user', id: userId },
    ...classIds.map((id): Scope => ({ type: 'class', id })),
    ...[...schoolIds].map((id): Scope => ({ type: 'school', id })),
  ];
}

export function isRejected(mutation: Mutation): boolean {
  return mutation.rejectionCode !== undefined;
}

export function isSameRecord(first: Mutation, second: Mutation): boolean {
  return first.collection === second.collection && first.recordId === second.recordId;
}
