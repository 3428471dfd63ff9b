import { useHasActiveClass, useIsStudent } from '../navigation/conditions';
import { EditTaskScreen } from './editor/EditTaskScreen';
import { NewTaskScreen } from './editor/NewTaskScreen';
import { TaskDetailScreen } from './TaskDetailScreen';

export const taskScreens = {
  NewTask: { screen: NewTaskScreen, if: useIsStudent, linking: 'tasks/new' },
  TaskDetail: { screen: TaskDetailScreen, if: useHasActiveClass, linking: 'tasks/:taskId' },
  EditTask: { screen: EditTaskScreen, if: useIsStudent, linking: 'tasks/:taskId/edit' },
};
