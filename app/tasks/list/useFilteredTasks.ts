import { useMemo } from 'react';
import { searchItems } from '@/domain/search';
import { sortByDueDate } from '@/domain/tasks';
import type { Schemas } from '@/services/api/types';
import { useSubjectsById } from '@/stores/subjects';
import { useTasks } from '@/stores/tasks';
import { useToday } from '@/stores/time';
import { getSearchQuery, showsOpenTasks, type TaskFilter } from './taskFilter';
import { useOpenTasks } from './useOpenTasks';

type Task = Schemas['Task'];

/** The open list runs from the earliest due date; closed tasks and search results from the latest. */
export function useFilteredTasks(filter: TaskFilter): Task[] {
  const { type, status, subjectId } = filter;
  const query = getSearchQuery(filter);
  const today = useToday();
  // The open list does not read `allTasks`, so it spares the query the class's history.
  const allTasks = useTasks({ type, startDate: showsOpenTasks(filter) ? today : undefined });
  const openTasks = useOpenTasks(type);
  const subjectsById = useSubjectsById();
  return useMemo(() => {
    const hasSubject = (task: Task): boolean => subjectId === null || task.subjectId === subjectId;
    if (query !== '') {
      const matches = searchItems(allTasks.filter(hasSubject), query, (task) => ({
        title: task.title,
        body: `${subjectsById[task.subjectId]?.name} ${task.details}`,
      }));
      return sortByDueDate(matches).reverse();
    }
    if (status === 'open') {
      return sortByDueDate(openTasks.filter(hasSubject));
    }
    const openTaskSet = new Set(openTasks);
    return sortByDueDate(allTasks.filter((task) => hasSubject(task) && !openTaskSet.has(task))).reverse();
  }, [allTasks, openTasks, query, status, subjectId, subjectsById]);
}
