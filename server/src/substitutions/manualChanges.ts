import { eq } from 'drizzle-orm';
import type { UserContext } from '../dependencies.ts';
import { ApiError } from '../http/errors.ts';
import { requireSubjectsInClass } from '../subjects/service.ts';
import { loadAccess, requireRole, requireVisibleRecord } from '../sync/access.ts';
import { getRow } from '../sync/collection.ts';
import { runWrite } from '../sync/runWrite.ts';
import type { Write } from '../sync/write.ts';
import { MAX_PERIOD } from '../time/periods.ts';
import { substitutionCollection } from './collections.ts';
import { loadClassTimetable, type ClassTimetable } from './matching/classTimetable.ts';
import type { LessonChange, Substitution } from './schemas.ts';
import {
  deleteSubstitutions,
  replaceSubstitutions,
  selectSubstitutions,
  type SubstitutionContent,
} from './substitutionRows.ts';
import { substitutions, type SubstitutionRow } from './tables.ts';

type LessonPosition = NonNullable<LessonChange['target']>;

function isMoveCounterpart(row: SubstitutionRow, otherRow: SubstitutionRow): boolean {
  return (
    (row.kind === 'moved') !== (otherRow.kind === 'moved') &&
    row.linkedDate === otherRow.date &&
    row.linkedPeriod === otherRow.period &&
    otherRow.linkedDate === row.date &&
    otherRow.linkedPeriod === row.period &&
    (row.replacementSubjectId ?? row.subjectId) === (otherRow.replacementSubjectId ?? otherRow.subjectId)
  );
}

/** Both ends of a move are replaced or deleted together. */
function addMoveCounterparts(rows: SubstitutionRow[], manualRows: SubstitutionRow[]): SubstitutionRow[] {
  return manualRows.filter((other) => rows.some((row) => row.id === other.id || isMoveCounterpart(row, other)));
}

function buildContent(
  { date, subjectId, kind, room, teacher, note }: LessonChange,
  period: number,
): SubstitutionContent {
  const planNames = { subject: '', originalSubject: '', originalTeacher: '', course: '' };
  const details = kind === 'cancelled' ? { room: '', teacher: '' } : { room, teacher };
  return { ...planNames, ...details, date, period, kind, subjectId, replacementSubjectId: null, note };
}

/** Cancels the lesson where it was. At `target` it replaces a single lesson, and runs beside parallel ones. */
function buildMove(
  change: LessonChange,
  period: number,
  target: LessonPosition,
  timetable: ClassTimetable,
): SubstitutionContent[] {
  if (!timetable.isSchoolDay(target.date)) {
    throw new ApiError(400, 'move_to_free_day', `target.date ${target.date} is not a school day`);
  }
  if (target.period > MAX_PERIOD || (target.date === change.date && target.period === period)) {
    const message = `target period ${target.period} equals the lesson's own or exceeds MAX_PERIOD ${MAX_PERIOD}`;
    throw new ApiError(400, 'move_to_invalid_period', message);
  }
  const [targetLesson, ...parallelLessons] = timetable.listLessons(target.date, target.period);
  const replacesLesson = targetLesson && parallelLessons.length === 0 && targetLesson.subjectId !== change.subjectId;
  return [
    { ...buildContent({ ...change, kind: 'cancelled' }, period), linkedDate: target.date, linkedPeriod: target.period },
    {
      ...buildContent({ ...change, date: target.date }, target.period),
      ...(replacesLesson && { subjectId: targetLesson.subjectId, replacementSubjectId: change.subjectId }),
      linkedDate: change.date,
      linkedPeriod: period,
    },
  ];
}

/** Two lessons that replace the same one would hide each other. */
function requireUnchangedTargets(contents: SubstitutionContent[], keptRows: SubstitutionRow[]): void {
  for (const { date, period, subjectId } of contents.filter(({ kind }) => kind === 'moved')) {
    if (
      keptRows.some(
        (row) => row.kind !== 'cancelled' && row.date === date && row.period === period && row.subjectId === subjectId,
      )
    ) {
      throw new ApiError(409, 'move_to_changed_lesson', `Period ${period} on ${date} already has a manual change`);
    }
  }
}

function writeManualRows(
  context: UserContext,
  classId: string,
  work: (write: Write, manualRows: SubstitutionRow[]) => Promise<SubstitutionRow[]>,
): Promise<Substitution[]> {
  return runWrite(context, [classId], async (write) => {
    const access = await loadAccess(write.tx, context.userId);
    requireRole(access, classId, ['admin']);
    const manualRows = await selectSubstitutions(write.tx, classId, eq(substitutions.source, 'manual'));
    const writtenRows = await work(write, manualRows);
    return writtenRows.map((row) => requireVisibleRecord(access, substitutionCollection, row));
  });
}

/** Replaces the lesson's manual change, and returns the records written, including tombstones. */
export function setLessonChange(context: UserContext, classId: string, change: LessonChange): Promise<Substitution[]> {
  const { date, periods, subjectId, target } = change;
  return writeManualRows(context, classId, async (write, manualRows) => {
    await requireSubjectsInClass(write.tx, classId, [subjectId]);
    const timetable = await loadClassTimetable(write.tx, classId, write.now);
    const contents = periods.flatMap((period) =>
      target
        ? buildMove(change, period, { ...target, period: target.period + period - Math.min(...periods) }, timetable)
        : buildContent(change, period),
    );
    const lessonRows = manualRows.filter(
      (row) => row.date === date && periods.includes(row.period) && row.subjectId === subjectId,
    );
    const oldRows = addMoveCounterparts(lessonRows, manualRows);
    const keptRows = manualRows.filter((row) => !oldRows.includes(row));
    requireUnchangedTargets(contents, keptRows);
    return replaceSubstitutions(write, { classId, oldRows, contents, authorId: context.userId });
  });
}

export async function deleteManualSubstitution(context: UserContext, id: string): Promise<Substitution[]> {
  const { classId, source } = await getRow(context.db, substitutionCollection, id);
  return writeManualRows(context, classId, (write, manualRows) => {
    if (source !== 'manual') {
      throw new ApiError(409, 'substitution_not_manual', `source of substitution ${id} is ${source}, expected manual`);
    }
    const rows = manualRows.filter((row) => row.id === id);
    return deleteSubstitutions(write, classId, addMoveCounterparts(rows, manualRows), context.userId);
  });
}
