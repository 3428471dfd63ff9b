import type { Schemas } from '@/services/api/types';

export interface TaskFilter {
  type: Schemas['Task']['type'];
  /** For a parent, `open` is Upcoming and `closed` is Past. */
  status: 'open' | 'closed';
  subjectId: string | null;
  /** Null while the search field is closed. A search covers open and closed tasks. */
  query: string | null;
}

export const DEFAULT_TASK_FILTER: TaskFilter = { type: 'homework', status: 'open', subjectId: null, query: null };

export function showsOpenTasks(filter: TaskFilter): boolean {
  return filter.status === 'open' && getSearchQuery(filter) === '';
}

export function getSearchQuery({ query }: TaskFilter): string {
  return query?.trim() ?? '';
}
