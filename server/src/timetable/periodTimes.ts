import type { Queryable } from '../database/database.ts';
import type { UserContext } from '../dependencies.ts';
import { requireRole } from '../sync/access.ts';
import { selectRowsById } from '../sync/collection.ts';
import { writeRecord } from '../sync/runWrite.ts';
import type { Write } from '../sync/write.ts';
import { periodScheduleCollection } from './collections.ts';
import type { PeriodSchedule } from './schemas.ts';
import type { PeriodScheduleRow, PeriodTime } from './tables.ts';

/** Starts with period 1, and is empty until an admin has entered the times. */
export async function selectPeriodTimes(db: Queryable, classId: string): Promise<PeriodTime[]> {
  const [schedule] = await selectRowsById(db, periodScheduleCollection, classId, [classId]);
  return schedule?.periods ?? [];
}

export function savePeriodTimes(write: Write, classId: string, periods: PeriodTime[]): Promise<PeriodScheduleRow> {
  return write.upsert(periodScheduleCollection, { id: classId, scopeId: classId, periods });
}

export function setPeriodTimes(context: UserContext, classId: string, periods: PeriodTime[]): Promise<PeriodSchedule> {
  return writeRecord(context, periodScheduleCollection, [classId], (write, access) => {
    requireRole(access, classId, ['admin']);
    return savePeriodTimes(write, classId, periods);
  });
}
