import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useIsTaskDone, useSetTaskDone } from '@/stores/tasks';
import { showErrorToast } from '../shell/errorMessages';

export function useDoneToggle(taskId: string): { isDone: boolean; toggleDone: () => void } {
  const isDone = useIsTaskDone(taskId);
  const setTaskDone = useSetTaskDone();

  function toggleDone(): void {
    void impactAsync(ImpactFeedbackStyle.Light);
    setTaskDone(taskId, !isDone).catch(showErrorToast);
  }

  return { isDone, toggleDone };
}
