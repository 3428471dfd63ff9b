import { useState } from 'react';

/** Returns true from the first render in which `condition` holds. */
export function useLatch(condition: boolean): boolean {
  const [isLatched, setIsLatched] = useState(condition);
  if (condition && !isLatched) {
    setIsLatched(true);
  }
  return isLatched;
}
