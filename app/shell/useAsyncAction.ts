import { useRef, useState } from 'react';
import { showErrorToast } from './errorMessages';

export interface AsyncAction<Args extends unknown[] = []> {
  run: (...args: Args) => void;
  isPending: boolean;
}

/** Runs `action` for a control: ignores calls while it is pending, and reports a failure, by default in a toast. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  onError: (error: unknown) => void = showErrorToast,
): AsyncAction<Args> {
  const [isPending, setIsPending] = useState(false);
  // Catches a second tap that arrives before `isPending` has rendered.
  const isPendingRef = useRef(false);

  function setPending(value: boolean): void {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function runAction(...args: Args): void {
    if (!isPendingRef.current) {
      setPending(true);
      void action(...args)
        .catch(onError)
        .finally(() => setPending(false));
    }
  }

  return { run: runAction, isPending };
}
