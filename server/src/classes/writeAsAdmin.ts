import type { UserContext } from '../dependencies.ts';
import { VersionConflictError } from '../http/errors.ts';
import { requireRole, requireVisibleRecord } from '../sync/access.ts';
import { getRow, type Collection, type Row, type SyncedFields, type SyncedTable } from '../sync/collection.ts';
import { writeRecord } from '../sync/runWrite.ts';
import type { Write } from '../sync/write.ts';
import { classCollection } from './collections.ts';
import type { ClassRow } from './tables.ts';

interface WriteTarget {
  classId: string;
  /** The class version that the caller edited. Absent for a write that cannot overwrite another admin's input. */
  version?: number;
  additionalScopeIds?: string[];
}

/** Runs an admin's write with the scopes of the class and of its school locked. */
export async function writeAsAdmin<Table extends SyncedTable, ApiRecord extends SyncedFields>(
  context: UserContext,
  collection: Collection<Table, ApiRecord>,
  { classId, version, additionalScopeIds = [] }: WriteTarget,
  work: (write: Write, schoolClass: ClassRow) => Promise<Row<Table>>,
): Promise<ApiRecord> {
  const { schoolId } = await getRow(context.db, classCollection, classId);
  return writeRecord(context, collection, [classId, schoolId, ...additionalScopeIds], async (write, access) => {
    requireRole(access, classId, ['admin']);
    const schoolClass = await getRow(write.tx, classCollection, classId);
    const isVersionStale = version !== undefined && version !== schoolClass.version;
    if (isVersionStale || schoolClass.schoolId !== schoolId) {
      throw new VersionConflictError(requireVisibleRecord(access, classCollection, schoolClass));
    }
    return work(write, schoolClass);
  });
}
