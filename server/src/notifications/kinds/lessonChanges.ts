import { randomUUID } from 'node:crypto';
import { and, eq, gte } from 'drizzle-orm';
import { selectClassSubjects } from '../../subjects/service.ts';
import { substitutions, type SubstitutionRow } from '../../substitutions/tables.ts';
import type { Write } from '../../sync/write.ts';
import { getSchoolDate } from '../../time/plainDate.ts';
import { getEndOfSchoolDate, getSchoolTime } from '../../time/schoolTime.ts';
import { selectPeriodTimes } from '../../timetable/periodTimes.ts';
import { isNewItem, listItemIds, type Composer, type Recipient } from '../composer.ts';
import { describeLessonChanges, describeSubstitution } from './lessonChangeTexts.ts';

// Applies to a class that has not entered its period times.
const DEFAULT_LESSON_END_TIME = '17:00';

type DescribedEntry = SubstitutionRow & { text: string };

function isSameLesson(first: SubstitutionRow, second: SubstitutionRow): boolean {
  return first.date === second.date && first.period === second.period && first.subjectId === second.subjectId;
}

/** Loads the substitutions and tombstones of the recipient's own lessons that have not ended yet. */
async function loadUpcomingEntries({ tx, now }: Write, recipient: Recipient): Promise<DescribedEntry[]> {
  const { user, schoolClass, hiddenSubjectIds } = recipient;
  const today = getSchoolDate(now);
  const time = getSchoolTime(now);
  const subjects = await selectClassSubjects(tx, schoolClass.id);
  const periodTimes = await selectPeriodTimes(tx, schoolClass.id);
  const getEndTime = (period: number): string => periodTimes[period - 1]?.endTime ?? DEFAULT_LESSON_END_TIME;
  const entries = await tx
    .select()
    .from(substitutions)
    .where(and(eq(substitutions.scopeId, schoolClass.id), gte(substitutions.date, today)))
    .orderBy(substitutions.date, substitutions.period);
  return entries
    .filter(({ subjectId }) => subjectId === null || !hiddenSubjectIds.includes(subjectId))
    .filter(({ date, period }) => date > today || time < getEndTime(period))
    .map((entry) => ({ ...entry, text: describeSubstitution(user.locale, entry, subjects) }));
}

function hasSameEffect(first: SubstitutionRow, second: SubstitutionRow): boolean {
  const fields = ['kind', 'replacementSubjectId', 'room', 'teacher'] as const;
  return isSameLesson(first, second) && fields.every((field) => first[field] === second[field]);
}

/** Composes one message for each day, from the changes that leave a lesson different from what the recipient knew. */
export const composeLessonChangeMessages: Composer = async (write, recipient, pendingRows) => {
  const entries = await loadUpcomingEntries(write, recipient);
  const changedIds = new Set(listItemIds(pendingRows));
  const liveEntries = entries.filter(({ deleted }) => !deleted);
  const withdrawnEntries = entries.filter(
    ({ id, deleted }) => deleted && changedIds.has(id) && !isNewItem(pendingRows, id),
  );
  const knownEntries = [...withdrawnEntries, ...liveEntries.filter(({ id }) => !changedIds.has(id))];

  function isRealChange(entry: DescribedEntry): boolean {
    if (entry.deleted) {
      return withdrawnEntries.includes(entry) && !liveEntries.some((liveEntry) => isSameLesson(liveEntry, entry));
    }
    return !knownEntries.some((knownEntry) => hasSameEffect(knownEntry, entry));
  }

  const changes = entries.filter(isRealChange);
  return [...new Set(changes.map(({ date }) => date))].map((date) => {
    const changesOfDay = changes.filter((change) => change.date === date);
    return {
      itemText: describeLessonChanges(recipient.user.locale, date, changesOfDay),
      topicId: randomUUID(),
      targetType: 'timetable',
      targetId: changesOfDay[0]?.id ?? null,
      expiresAt: getEndOfSchoolDate(date),
    };
  });
};
