import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '@/components/ui/BackButton';
import { FormScreen } from '@/components/ui/FormScreen';
import { unwrapData } from '@/services/api/apiClient';
import { useActiveClass } from '@/stores/classes';
import { useServices } from '@/stores/services';
import { useSession } from '@/stores/session';
import { useClassSubjects } from '@/stores/subjects';
import { useTheme } from '@/stores/theme';
import { useDiscardGuard } from '../../shell/useDiscardGuard';
import { useFormSubmission } from '../../shell/useFormSubmission';
import { SubjectFields } from './SubjectFields';
import { parseFeedNames, type SubjectFormValues } from './subjectFormValues';

const EMPTY_TEXT_FIELDS = { name: '', shortName: '', teacher: '', room: '', feedNames: '' };

export function NewSubjectScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { api, sync } = useSession();
  const { classId, schoolClass } = useActiveClass();
  const [id] = useState(useServices().createId);
  const colorIndex = useClassSubjects().length % useTheme().subjectColors.length;
  const form = useForm<SubjectFormValues>({
    defaultValues: { ...EMPTY_TEXT_FIELDS, colorIndex, icon: 'notebook', archived: false },
  });

  const markSaved = useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmission(form, async ({ archived, shortName, feedNames, ...fields }) => {
    const details = { shortName: shortName.trim() || undefined, feedNames: parseFeedNames(feedNames) };
    const body = { ...fields, ...details, id, classId };
    const subject = await sync.cacheResponse('subjects', unwrapData(api.POST('/subjects', { body })));
    // For a name that is taken, the server returns the existing subject without applying the other fields.
    if (subject.id !== id) {
      form.setError('name', { message: t('subjects.errors.subject_name_taken') }, { shouldFocus: true });
      return;
    }
    markSaved();
    goBack();
  });

  return (
    <FormScreen
      title={t('tasks.newSubject')}
      caption={t('classes.className', { name: schoolClass.name })}
      submitLabel={t('common.save')}
      {...submission}
    >
      <SubjectFields form={form} isNew />
    </FormScreen>
  );
}
