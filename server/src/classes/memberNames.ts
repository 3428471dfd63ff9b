import { eq } from 'drizzle-orm';
import type { Queryable } from '../database/database.ts';
import { selectScopeIds } from '../sync/collection.ts';
import type { Write } from '../sync/write.ts';
import { memberCollection } from './collections.ts';
import { members } from './tables.ts';

/** The ids of the current and former classes of `userId`. */
export function selectMemberListScopeIds(db: Queryable, userId: string): Promise<string[]> {
  return selectScopeIds(db, members, eq(members.id, userId));
}

/** `write` must hold the scopes from `selectMemberListScopeIds`. */
export async function renameMember(write: Write, userId: string, displayName: string): Promise<void> {
  for (const classId of await selectMemberListScopeIds(write.tx, userId)) {
    await write.updateWhere(memberCollection, classId, eq(members.id, userId), { displayName });
  }
}
