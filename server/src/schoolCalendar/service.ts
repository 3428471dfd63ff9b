import { and, eq } from 'drizzle-orm';
import { ROLES } from '../classes/roles.ts';
import { classes } from '../classes/tables.ts';
import type { Queryable } from '../database/database.ts';
import type { UserContext } from '../dependencies.ts';
import { NotFoundError } from '../http/errors.ts';
import { schools } from '../schools/tables.ts';
import { loadAccess, requireRole } from '../sync/access.ts';
import { getRow } from '../sync/collection.ts';
import { writeRecord } from '../sync/runWrite.ts';
import { getSchoolDate } from '../time/plainDate.ts';
import { schoolFreeDayCollection, weekRotationCollection } from './collections.ts';
import type { NewSchoolFreeDay, SchoolCalendar, SchoolFreeDay, WeekRotation, WeekRotationInput } from './schemas.ts';
import { buildSchoolCalendar } from './schoolDays.ts';
import { schoolFreeDays, weekRotations } from './tables.ts';

export async function loadSchoolCalendar(db: Queryable, classId: string, now: Date): Promise<SchoolCalendar> {
  const [settings] = await db
    .select({ federalState: schools.federalState, rotation: weekRotations })
    .from(classes)
    .innerJoin(schools, eq(schools.id, classes.schoolId))
    .leftJoin(weekRotations, and(eq(weekRotations.id, classes.id), eq(weekRotations.deleted, false)))
    .where(eq(classes.id, classId));
  if (!settings) {
    throw new NotFoundError('Class');
  }
  const freeDays = await db
    .select()
    .from(schoolFreeDays)
    .where(and(eq(schoolFreeDays.scopeId, classId), eq(schoolFreeDays.deleted, false)));
  return buildSchoolCalendar(
    { federalState: settings.federalState, rotation: settings.rotation ?? undefined, schoolFreeDays: freeDays },
    getSchoolDate(now),
  );
}

export async function getSchoolCalendar({ db, clock, userId }: UserContext, classId: string): Promise<SchoolCalendar> {
  requireRole(await loadAccess(db, userId), classId, ROLES);
  return loadSchoolCalendar(db, classId, clock.now());
}

export function createSchoolFreeDay(context: UserContext, input: NewSchoolFreeDay): Promise<SchoolFreeDay> {
  return writeRecord(context, schoolFreeDayCollection, [input.classId], (write, access) => {
    requireRole(access, input.classId, ['admin']);
    return write.insert(schoolFreeDayCollection, { ...input, scopeId: input.classId });
  });
}

export async function deleteSchoolFreeDay(context: UserContext, id: string): Promise<SchoolFreeDay> {
  const schoolFreeDay = await getRow(context.db, schoolFreeDayCollection, id);
  return writeRecord(context, schoolFreeDayCollection, [schoolFreeDay.classId], (write, access) => {
    requireRole(access, schoolFreeDay.classId, ['admin']);
    return write.update(schoolFreeDayCollection, schoolFreeDay, { deleted: true, name: '' });
  });
}

export function setWeekRotation(
  context: UserContext,
  classId: string,
  input: WeekRotationInput,
): Promise<WeekRotation> {
  return writeRecord(context, weekRotationCollection, [classId], (write, access) => {
    requireRole(access, classId, ['admin']);
    return write.upsert(weekRotationCollection, { ...input, id: classId, scopeId: classId, deleted: false });
  });
}

export function deleteWeekRotation(context: UserContext, classId: string): Promise<WeekRotation> {
  return writeRecord(context, weekRotationCollection, [classId], async (write, access) => {
    requireRole(access, classId, ['admin']);
    return write.update(weekRotationCollection, await getRow(write.tx, weekRotationCollection, classId), {
      deleted: true,
    });
  });
}
