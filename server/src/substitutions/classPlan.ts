import { eq } from 'drizzle-orm';
import type { Queryable } from '../database/database.ts';
import type { UserContext } from '../dependencies.ts';
import { consumeAttempt } from '../rateLimits/rateLimits.ts';
import { loadAccess, requireRole, type ClassAccess } from '../sync/access.ts';
import type { Write } from '../sync/write.ts';
import { loadClassTimetable } from './matching/classTimetable.ts';
import { createLessonMatcher } from './matching/lessonMatcher.ts';
import { includesClass, listClassNames } from './notation/classNames.ts';
import type { Plan } from './parsers/types.ts';
import { PlanError } from './planError.ts';
import { updatePlanSettings } from './planSettings.ts';
import { getOldestRetainedDate } from './retention.ts';
import type { PlanPreview } from './schemas.ts';
import { buildContentKey, replaceSubstitutions, selectSubstitutions } from './substitutionRows.ts';
import { substitutions, type SubstitutionRow } from './tables.ts';

const MAX_ENTRIES_PER_CLASS = 3000;
const MAX_SKIPPED_VALUES = 5;
const MAX_READS_PER_WINDOW = 60;

/** Requires an admin, and limits how often one can make the server fetch or parse a file. */
export async function authorizeFileRead({ db, userId }: UserContext, classId: string): Promise<ClassAccess> {
  const classAccess = requireRole(await loadAccess(db, userId), classId, ['admin']);
  await consumeAttempt(db, { key: `read-plan:${userId}`, maxAttempts: MAX_READS_PER_WINDOW });
  return classAccess;
}

/** Takes the entries of one class from the school's `plan`, one per period, and matches them to its subjects. */
export async function buildClassPlan(
  db: Queryable,
  plan: Plan,
  { classId, className }: { classId: string; className: string },
  now: Date,
): Promise<PlanPreview> {
  const oldestDate = getOldestRetainedDate(now);
  const classLists = [...new Set([...plan.entries, ...plan.skippedRows].map(({ classList }) => classList))];
  const ownClassLists = new Set(classLists.filter((classList) => includesClass(classList, className)));
  const entries = plan.entries
    .filter(({ classList, date }) => ownClassLists.has(classList) && date >= oldestDate)
    .flatMap(({ classList, periods, ...entry }) => periods.map((period) => ({ ...entry, period })));
  if (entries.length > MAX_ENTRIES_PER_CLASS) {
    const message = `entryCount ${entries.length} exceeds MAX_ENTRIES_PER_CLASS ${MAX_ENTRIES_PER_CLASS}`;
    throw new PlanError('plan_too_large', message);
  }

  const timetable = await loadClassTimetable(db, classId, now);
  const matchedEntries = entries.map(createLessonMatcher(timetable.subjects, timetable));
  const distinctEntries = [...new Map(matchedEntries.map((entry) => [buildContentKey(entry), entry])).values()];
  const skippedRows = plan.skippedRows.filter(({ classList }) => ownClassLists.has(classList));
  return {
    format: plan.format,
    className,
    classNames: listClassNames(classLists),
    dates: plan.dates,
    substitutions: distinctEntries.sort(
      (first, second) => first.date.localeCompare(second.date) || first.period - second.period,
    ),
    skippedValues: [...new Set(skippedRows.map(({ value }) => value))].slice(0, MAX_SKIPPED_VALUES),
  };
}

/** Stores `classPlan` in place of the class's earlier plan entries for which `isReplaced` holds. Manual entries stay. */
export async function storeClassPlan(
  write: Write,
  classId: string,
  { className, skippedValues, substitutions: contents }: PlanPreview,
  isReplaced: (row: SubstitutionRow) => boolean,
): Promise<void> {
  const feedRows = await selectSubstitutions(write.tx, classId, eq(substitutions.source, 'feed'));
  await replaceSubstitutions(write, { classId, oldRows: feedRows.filter(isReplaced), contents, authorId: null });
  await updatePlanSettings(write, classId, { className, skippedValues });
}
