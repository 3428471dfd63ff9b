import type { Schemas } from '@/services/api/types';

export type TaskFormValues = Pick<Schemas['Task'], 'title' | 'details' | 'subjectId' | 'visibility'> & {
  /** Null follows the first suggestion, which can change with the subject. */
  dueDate: string | null;
};

export type TaskContent = TaskFormValues & { dueDate: string };
