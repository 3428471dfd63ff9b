import { isEqual } from 'date-fns/isEqual';
import { loadSchoolCalendar } from '../../schoolCalendar/service.ts';
import { substitutionCollection } from '../../substitutions/collections.ts';
import type { substitutions } from '../../substitutions/tables.ts';
import { defineTrigger, type Change } from '../../sync/trigger.ts';
import { getSchoolDate } from '../../time/plainDate.ts';
import { enqueueNotifications } from '../outbox.ts';
import { isInsertion } from './insertion.ts';

/** A reworded note or a newly matched subject name does not change the lesson. */
const LESSON_FIELDS = ['deleted', 'date', 'period', 'kind', 'subject', 'room', 'teacher'] as const;

function changesLesson(change: Change<typeof substitutions>, now: Date): boolean {
  const { row, previousRow } = change;
  if (previousRow) {
    return LESSON_FIELDS.some((field) => row[field] !== previousRow[field]);
  }
  const isBulkDeletion = row.deleted && isEqual(row.updatedAt, now);
  return isBulkDeletion || isInsertion(change, now);
}

export const substitutionTrigger = defineTrigger(substitutionCollection, async (write, changes) => {
  const today = getSchoolDate(write.now);
  const lessonChanges = changes.filter((change) => change.row.date >= today && changesLesson(change, write.now));
  for (const classId of new Set(lessonChanges.map(({ row }) => row.classId))) {
    const { schoolDays } = await loadSchoolCalendar(write.tx, classId, write.now);
    const nextSchoolDate = schoolDays.find(({ date }) => date > today)?.date;
    const urgentChanges = lessonChanges.filter(
      ({ row }) => row.classId === classId && (row.date === today || row.date === nextSchoolDate),
    );
    for (const change of urgentChanges) {
      enqueueNotifications(write, {
        classId,
        kind: 'lessonChange',
        itemId: change.row.id,
        isNewItem: isInsertion(change, write.now),
        authorId: change.row.updatedBy,
      });
    }
  }
});
