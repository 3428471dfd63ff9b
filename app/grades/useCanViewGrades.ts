import { useHasActiveClass, useIsStudent, useIsSignedIn } from '../navigation/conditions';

/** A parent has no grades, and a former student keeps theirs without a class. */
export function useCanViewGrades(): boolean {
  const isSignedIn = useIsSignedIn();
  const isStudent = useIsStudent();
  return useHasActiveClass() ? isStudent : isSignedIn;
}
