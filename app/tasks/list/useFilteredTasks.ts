import { useMemo } from 'react';
import { searchItems } from '@/domain/search';
import { sortByDueDate } from '@/domain/tasks';
import type { Schemas } from '@/services/api/types';
import { useSubjectsById } from '@/stores/subjects';
import { useTasks } from '@/stores/tasks';
import { getSearchQuery, type TaskFilter } from './taskFilter';
import { useOpenTaskFilter } from './useOpenTaskFilter';

/** The open list runs from the earliest due date; closed tasks and search results from the latest. */
export function useFilteredTasks(filter: TaskFilter): Schemas['Task'][] {
  const allTasks = useTasks();
  const subjectsById = useSubjectsById();
  const isOpen = useOpenTaskFilter();
  return useMemo(() => {
    const query = getSearchQuery(filter);
    const tasks = allTasks.filter(
      ({ type, subjectId }) => type === filter.type && (filter.subjectId === null || subjectId === filter.subjectId),
    );
    if (query !== '') {
      const matches = searchItems(tasks, query, ({ title, details, subjectId }) => ({
        title,
        body: `${subjectsById[subjectId]?.name} ${details}`,
      }));
      return sortByDueDate(matches).reverse();
    }
    return filter.status === 'open'
      ? sortByDueDate(tasks.filter(isOpen))
      : sortByDueDate(tasks.filter((task) => !isOpen(task))).reverse();
  }, [allTasks, filter, isOpen, subjectsById]);
}
