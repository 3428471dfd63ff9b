import { compareText } from '@/domain/compareText';
import { useDeletedEvents } from '../calendar/useDeletedEvents';
import { useDeletedGrades } from '../grades/useDeletedGrades';
import { useIsStudent } from '../navigation/conditions';
import { useDeletedNotes } from '../notes/useDeletedNotes';
import { useDeletedTasks } from '../tasks/useDeletedTasks';
import type { DeletedItem } from './deletedItem';

/** What the user can restore, latest deletion first. */
export function useDeletedItems(): DeletedItem[] {
  const studentItems = [...useDeletedTasks(), ...useDeletedEvents(), ...useDeletedGrades()];
  const notes = useDeletedNotes();
  const items = [...notes, ...(useIsStudent() ? studentItems : [])];
  return items.sort((first, second) => compareText(second.deletedAt, first.deletedAt));
}
