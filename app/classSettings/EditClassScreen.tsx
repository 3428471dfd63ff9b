import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '@/components/ui/BackButton';
import { FormScreen } from '@/components/ui/FormScreen';
import { Hint } from '@/components/ui/Hint';
import { pickChangedFields } from '@/domain/changedFields';
import { hasErrorCode } from '@/services/api/errors';
import { useActiveClass, useSchool } from '@/stores/classes';
import { useClassRequests } from '@/stores/classRequests';
import { ClassFields, type ClassFormValues } from '../classes/ClassFields';
import { useAsyncAction } from '../shell/useAsyncAction';
import { useDiscardGuard } from '../shell/useDiscardGuard';
import { useFormSubmission } from '../shell/useFormSubmission';
import { ConflictSheet } from '../sync/ConflictSheet';
import { PendingSchoolScreen } from './school/PendingSchoolScreen';
import { useOtherLinkedClasses } from './school/useOtherLinkedClasses';
import { useClassDescriber } from './useClassDescriber';

function ClassEditor({ values, version }: { values: ClassFormValues; version: number }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const describer = useClassDescriber();
  const { updateClass } = useClassRequests();
  const isLinked = useOtherLinkedClasses().length > 0;
  const [opened] = useState({ values, version });
  const [conflictingChanges, setConflictingChanges] = useState<Partial<ClassFormValues>>();
  const form = useForm<ClassFormValues>({ defaultValues: opened.values });
  const markSaved = useDiscardGuard(Object.keys(form.formState.dirtyFields).length > 0);

  function closeEditor(): void {
    markSaved();
    goBack();
  }

  async function saveChanges(baseVersion: number): Promise<void> {
    const changes = pickChangedFields(opened.values, form.getValues());
    setConflictingChanges(undefined);
    try {
      if (Object.keys(changes).length > 0) {
        await updateClass({ ...changes, version: baseVersion });
      }
      closeEditor();
    } catch (error) {
      if (!hasErrorCode(error, 'version_conflict')) {
        throw error;
      }
      setConflictingChanges(changes);
    }
  }

  const submission = useFormSubmission(form, () => saveChanges(opened.version));
  const reapplyAction = useAsyncAction(() => saveChanges(version));
  return (
    <FormScreen
      title={t('classSettings.edit')}
      caption={t('classes.className', { name: values.name })}
      submitLabel={t('common.save')}
      {...submission}
      isSubmitting={submission.isSubmitting || reapplyAction.isPending}
    >
      <ClassFields form={form} />
      {isLinked && <Hint text={t('classSettings.school.sharedFieldsHint')} />}
      {conflictingChanges && (
        <ConflictSheet
          describer={describer}
          currentRecord={{ ...values }}
          changes={conflictingChanges}
          onApply={reapplyAction.run}
          onDiscard={closeEditor}
          onClose={() => setConflictingChanges(undefined)}
        />
      )}
    </FormScreen>
  );
}

export function EditClassScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, name, schoolYear, schoolId, version } = useActiveClass().schoolClass;
  const school = useSchool(schoolId);
  if (!school) {
    return <PendingSchoolScreen title={t('classSettings.edit')} />;
  }
  const values = {
    name,
    schoolYear,
    schoolName: school.name,
    federalState: school.federalState,
    town: school.town ?? undefined,
    lat: school.lat ?? undefined,
    lon: school.lon ?? undefined,
  };
  return <ClassEditor key={id} values={values} version={version} />;
}
