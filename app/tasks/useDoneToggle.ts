import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { Schemas } from '@/services/api/types';
import { useIsTaskDone, useSetTaskDone } from '@/stores/tasks';
import { showErrorToast } from '../shell/errorMessages';

export function useDoneToggle(
  task: Schemas['Task'],
  onToggle?: (task: Schemas['Task']) => void,
): { isDone: boolean; toggleDone: () => void } {
  const isDone = useIsTaskDone(task.id);
  const setTaskDone = useSetTaskDone();

  function toggleDone(): void {
    void impactAsync(ImpactFeedbackStyle.Light);
    setTaskDone(task.id, !isDone).then(() => onToggle?.(task), showErrorToast);
  }

  return { isDone, toggleDone };
}
