import { useState } from 'react';
import { getErrorMessage } from './errorMessages';
import { useAsyncAction, type AsyncAction } from './useAsyncAction';

/** For a control inside a sheet, which would cover a toast: the caller shows `errorMessage` beside the control. */
export function useSheetAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): AsyncAction<Args> & { errorMessage: string | undefined } {
  const [errorMessage, setErrorMessage] = useState<string>();

  function startAction(...args: Args): Promise<unknown> {
    setErrorMessage(undefined);
    return action(...args);
  }

  const asyncAction = useAsyncAction(startAction, (error) => setErrorMessage(getErrorMessage(error)));
  return { ...asyncAction, errorMessage };
}
