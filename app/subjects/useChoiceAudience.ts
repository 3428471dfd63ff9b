import { useIsStudent } from '../navigation/conditions';

/** Selects the wording: a student chooses their own subjects, and a parent those of their child. */
export function useChoiceAudience(): 'student' | 'parent' {
  return useIsStudent() ? 'student' : 'parent';
}
