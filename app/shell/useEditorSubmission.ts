import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useGoBack } from '@/components/ui/BackButton';
import { useDiscardGuard } from './useDiscardGuard';
import { useFormSubmission, type FormSubmission } from './useFormSubmission';

/** The submission of an editor screen: it asks before discarding changes, and goes back after saving. */
export function useEditorSubmission<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  saveValues: (values: Values) => Promise<unknown>,
  fieldsByErrorCode?: Record<string, FieldPath<Values>>,
): FormSubmission {
  const goBack = useGoBack();
  const markSaved = useDiscardGuard(form.formState.isDirty);

  async function saveAndLeave(values: Values): Promise<void> {
    await saveValues(values);
    markSaved();
    goBack();
  }

  return useFormSubmission(form, saveAndLeave, fieldsByErrorCode);
}
