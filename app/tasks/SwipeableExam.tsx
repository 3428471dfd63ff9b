import type { ReactElement } from 'react';
import type { Schemas } from '@/services/api/types';
import { useIsStudent } from '../navigation/conditions';
import { SwipeToToggle } from './SwipeToToggle';
import { useDoneToggle } from './useDoneToggle';

interface SwipeableExamProps {
  task: Schemas['Task'];
  onToggle?: (task: Schemas['Task']) => void;
  children: ReactElement;
}

/** An exam has no checkbox; the swipe's visible equivalent is the Done button of its detail. */
export function SwipeableExam({ task, onToggle, children }: SwipeableExamProps): ReactElement {
  const { isDone, toggleDone } = useDoneToggle(task, onToggle);
  if (!useIsStudent()) {
    return children;
  }
  return (
    <SwipeToToggle isDone={isDone} onToggle={toggleDone}>
      {children}
    </SwipeToToggle>
  );
}
