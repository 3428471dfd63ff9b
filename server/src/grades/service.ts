import { STUDENT_ROLES } from '../classes/roles.ts';
import type { Queryable } from '../database/database.ts';
import type { UserContext } from '../dependencies.ts';
import { ValidationError } from '../http/errors.ts';
import { requireRole } from '../sync/access.ts';
import { getRow, selectRowsById } from '../sync/collection.ts';
import { applyEdit, buildAuthorship, type Deletion } from '../sync/editable.ts';
import { writeRecord } from '../sync/runWrite.ts';
import { gradeCollection, gradeSettingsCollection } from './collections.ts';
import type { Grade, GradePatch, GradeSettings, NewGrade } from './schemas.ts';
import type { GradeScale } from './tables.ts';

const DEFAULT_SCALE = '1-6';
const VALUE_RANGES = { '1-6': { min: 0.75, max: 6 }, '0-15': { min: 0, max: 15 } };

function requireValueInScale(value: number, scale: GradeScale): void {
  const { min, max } = VALUE_RANGES[scale];
  if (value < min || value > max) {
    throw new ValidationError(`body.value: ${value} is outside ${min} to ${max}, the range of scale ${scale}`);
  }
}

async function loadUserScale(db: Queryable, userId: string): Promise<GradeScale> {
  const [settings] = await selectRowsById(db, gradeSettingsCollection, userId, [userId]);
  return settings?.scale ?? DEFAULT_SCALE;
}

export function createGrade(context: UserContext, input: NewGrade): Promise<Grade> {
  const { userId } = context;
  return writeRecord(context, gradeCollection, [input.classId, userId], async (write, access) => {
    requireRole(access, input.classId, STUDENT_ROLES);
    const scale = input.scale ?? (await loadUserScale(write.tx, userId));
    requireValueInScale(input.value, scale);
    return write.insert(gradeCollection, { ...input, scale, scopeId: userId, ...buildAuthorship(userId, write.now) });
  });
}

/** Checks no role, because grades stay with the user after they leave the class. */
export function editGrade(context: UserContext, gradeId: string, edit: GradePatch | Deletion): Promise<Grade> {
  return writeRecord(context, gradeCollection, [context.userId], async (write, access) => {
    const grade = await getRow(write.tx, gradeCollection, gradeId);
    const editedGrade = await applyEdit(write, access, gradeCollection, grade, edit);
    requireValueInScale(editedGrade.value, editedGrade.scale);
    return editedGrade;
  });
}

export function setGradeScale(context: UserContext, scale: GradeScale): Promise<GradeSettings> {
  const { userId } = context;
  return writeRecord(context, gradeSettingsCollection, [userId], (write) =>
    write.upsert(gradeSettingsCollection, { id: userId, scopeId: userId, scale }),
  );
}
