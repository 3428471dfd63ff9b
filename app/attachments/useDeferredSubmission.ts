import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FormSubmission } from '../shell/useFormSubmission';
import type { AttachmentDraft } from './useAttachmentDraft';

/** Makes Save wait for running uploads, and rejects it while one has failed, so that no file is dropped silently. */
export function useDeferredSubmission(draft: AttachmentDraft, submission: FormSubmission): FormSubmission {
  const { t } = useTranslation();
  const [phase, setPhase] = useState<'idle' | 'waiting' | 'released' | 'blocked'>('idle');
  const hasFailedUpload = draft.items.some(({ status }) => status === 'failed');

  if (phase === 'waiting' && (draft.isSettled || hasFailedUpload)) {
    setPhase(draft.isSettled ? 'released' : 'blocked');
  }

  // Submits the form as it is when the wait ends, so that text typed in the meantime is saved too.
  const submitForm = useEffectEvent(submission.onSubmit);
  useEffect(() => {
    if (phase === 'released') {
      submitForm();
    }
  }, [phase]);

  return {
    onSubmit: () => (draft.isSettled ? submission.onSubmit() : setPhase('waiting')),
    isSubmitting: phase === 'waiting' || submission.isSubmitting,
    errorMessage:
      phase === 'blocked' && hasFailedUpload ? t('attachments.failedUploadBlocks') : submission.errorMessage,
  };
}
