import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ErrorText } from '@/components/common/ErrorText';
import { Sheet } from '@/components/common/Sheet';
import { TextField } from '@/components/common/TextField';
import { MAX_SUBJECT_NAME_LENGTH } from '@/constants/limits';
import { unwrapData } from '@/services/api/apiClient';
import { useActiveClass } from '@/stores/classes';
import { useIsOnline } from '@/stores/records';
import { useServices } from '@/stores/services';
import { useSession } from '@/stores/session';
import { useFormSubmission } from '../../shell/useFormSubmission';

export function NewSubjectSheet({
  onCreated,
  onClose,
}: {
  onCreated: (subjectId: string) => void;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { api, sync } = useSession();
  const { createId } = useServices();
  const { classId } = useActiveClass();
  const isOnline = useIsOnline();
  const form = useForm({ defaultValues: { name: '' } });
  const { onSubmit, isSubmitting, errorMessage } = useFormSubmission(form, async ({ name }) => {
    const subject = await sync.cacheResponse(
      'subjects',
      unwrapData(api.POST('/subjects', { body: { id: createId(), classId, name } })),
    );
    onCreated(subject.id);
    onClose();
  });
  return (
    <Sheet
      title={t('tasks.newSubject')}
      description={t(isOnline ? 'tasks.newSubjectHint' : 'tasks.newSubjectOffline')}
      onClose={onClose}
      actions={<Button label={t('tasks.createSubject')} onPress={onSubmit} isLoading={isSubmitting} />}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('tasks.subjectName')}
        requiredMessage={t('tasks.subjectNameRequired')}
        maxLength={MAX_SUBJECT_NAME_LENGTH}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
      <ErrorText message={errorMessage} />
    </Sheet>
  );
}
