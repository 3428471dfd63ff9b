import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/ui/FormScreen';
import { getSchoolYear } from '@/domain/schoolCalendar';
import { unwrapData } from '@/services/api/apiClient';
import { useServices } from '@/stores/services';
import { useSession } from '@/stores/session';
import { useToday } from '@/stores/time';
import { useDiscardGuard } from '../shell/useDiscardGuard';
import { useFormSubmission } from '../shell/useFormSubmission';
import { ClassFields, type ClassFormValues } from './ClassFields';
import { useOpenClass } from './useOpenClass';

export function CreateClassScreen(): ReactElement {
  const { t } = useTranslation();
  const { api, sync } = useSession();
  const today = useToday();
  const openClass = useOpenClass();
  // One key per form, so that a retry after a lost response does not create a second class.
  const [idempotencyKey] = useState(useServices().createId);
  const form = useForm<ClassFormValues>({
    defaultValues: { name: '', schoolName: '', schoolYear: getSchoolYear(today) },
  });
  const markSaved = useDiscardGuard(Object.keys(form.formState.dirtyFields).length > 0);

  const submission = useFormSubmission(form, async (body) => {
    const { id } = await unwrapData(
      api.POST('/classes', { body, params: { header: { 'Idempotency-Key': idempotencyKey } } }),
    );
    await sync.synchronizeScopes();
    markSaved();
    openClass(id);
  });

  return (
    <FormScreen
      title={t('classes.create')}
      caption={t('classes.createCaption')}
      submitLabel={t('classes.create')}
      {...submission}
    >
      <ClassFields form={form} autoFocus />
    </FormScreen>
  );
}
