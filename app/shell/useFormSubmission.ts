import { useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { ApiError } from '@/services/api/errors';
import { getErrorMessage } from './errorMessages';
import { useAsyncAction } from './useAsyncAction';

/** Spreads into FormScreen. */
export interface FormSubmission {
  onSubmit: () => void;
  isSubmitting: boolean;
  errorMessage: string | undefined;
}

/** Validates and submits `form`. An API error whose code is in `fieldsByErrorCode` shows beside that field. */
export function useFormSubmission<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  submitValues: (values: Values) => Promise<void>,
  fieldsByErrorCode: Record<string, FieldPath<Values>> = {},
): FormSubmission {
  const [errorMessage, setErrorMessage] = useState<string>();

  function handleError(error: unknown): void {
    const field = error instanceof ApiError && error.code ? fieldsByErrorCode[error.code] : undefined;
    if (field) {
      form.setError(field, { message: getErrorMessage(error) }, { shouldFocus: true });
    } else {
      setErrorMessage(getErrorMessage(error));
    }
  }

  const { run, isPending } = useAsyncAction(() => {
    setErrorMessage(undefined);
    return form.handleSubmit((values) => submitValues(values))();
  }, handleError);

  return { onSubmit: run, isSubmitting: isPending, errorMessage };
}
