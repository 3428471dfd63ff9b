import { useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useGoBack } from '@/components/ui/BackButton';
import { pickChangedFields } from '@/domain/changedFields';
import { hasErrorCode } from '@/services/api/errors';
import { useAsyncAction } from './useAsyncAction';
import { useDiscardGuard } from './useDiscardGuard';
import { useFormSubmission, type FormSubmission } from './useFormSubmission';

interface VersionedEditorOptions<Values extends FieldValues> {
  /** The record's current form values, which follow other users' edits. */
  values: Values;
  version: number;
  saveChanges: (changes: Partial<Values>, baseVersion: number) => Promise<unknown>;
  fieldsByErrorCode?: Record<string, FieldPath<Values>>;
}

interface VersionedEditor<Values> {
  submission: FormSubmission;
  /** Spreads into ConflictSheet. */
  conflict: { changes: Partial<Values>; onApply: () => void; onDiscard: () => void; onClose: () => void } | undefined;
}

/** The submission of an editor that needs a connection: it sends the changed fields, and reports a version conflict. */
export function useVersionedEditor<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  { values, version, saveChanges, fieldsByErrorCode }: VersionedEditorOptions<Values>,
): VersionedEditor<Values> {
  const goBack = useGoBack();
  const [opened] = useState({ values, version });
  const [conflictingChanges, setConflictingChanges] = useState<Partial<Values>>();
  const markSaved = useDiscardGuard(Object.keys(form.formState.dirtyFields).length > 0);

  function closeEditor(): void {
    markSaved();
    goBack();
  }

  async function saveAndClose(baseVersion: number): Promise<void> {
    const changes = pickChangedFields(opened.values, form.getValues());
    setConflictingChanges(undefined);
    try {
      if (Object.keys(changes).length > 0) {
        await saveChanges(changes, baseVersion);
      }
      closeEditor();
    } catch (error) {
      if (!hasErrorCode(error, 'version_conflict')) {
        throw error;
      }
      setConflictingChanges(changes);
    }
  }
  const submission = useFormSubmission(form, () => saveAndClose(opened.version), fieldsByErrorCode);
  const reapplyAction = useAsyncAction(() => saveAndClose(version));

  return {
    submission: { ...submission, isSubmitting: submission.isSubmitting || reapplyAction.isPending },
    conflict: conflictingChanges && {
      changes: conflictingChanges,
      onApply: reapplyAction.run,
      onDiscard: closeEditor,
      onClose: () => setConflictingChanges(undefined),
    },
  };
}
