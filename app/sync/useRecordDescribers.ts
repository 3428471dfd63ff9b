import type { CollectionName } from '@/services/api/types';
import { useGradeDescriber } from '../grades/useGradeDescriber';
import { useNoteDescriber } from '../notes/useNoteDescriber';
import { useReminderDescriber } from '../reminders/useReminderDescriber';
import { useTaskDescriber } from '../tasks/useTaskDescriber';
import type { RecordDescriber } from './recordDescriber';

/** One describer for each collection whose queued writes hold user input. */
export function useRecordDescribers(): Partial<Record<CollectionName, RecordDescriber>> {
  return {
    tasks: useTaskDescriber(),
    grades: useGradeDescriber(),
    notes: useNoteDescriber(),
    reminders: useReminderDescriber(),
  };
}
