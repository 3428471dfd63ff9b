import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/ui/FormScreen';
import { Hint } from '@/components/ui/Hint';
import { useActiveClass, useSchool } from '@/stores/classes';
import { useClassRequests } from '@/stores/classRequests';
import { ClassFields, type ClassFormValues } from '../classes/ClassFields';
import { useVersionedEditor } from '../shell/useVersionedEditor';
import { ConflictSheet } from '../sync/ConflictSheet';
import { PendingSchoolScreen } from './school/PendingSchoolScreen';
import { useOtherLinkedClasses } from './school/useOtherLinkedClasses';
import { useClassDescriber } from './useClassDescriber';

function ClassEditor({ values, version }: { values: ClassFormValues; version: number }): ReactElement {
  const { t } = useTranslation();
  const describer = useClassDescriber();
  const { updateClass } = useClassRequests();
  const isLinked = useOtherLinkedClasses().length > 0;
  const form = useForm({ defaultValues: values });
  const { submission, conflict } = useVersionedEditor(form, {
    values,
    version,
    saveChanges: (changes, baseVersion) => updateClass({ ...changes, version: baseVersion }),
  });

  return (
    <FormScreen
      title={t('classSettings.edit')}
      caption={t('classes.className', { name: values.name })}
      submitLabel={t('common.save')}
      {...submission}
    >
      <ClassFields form={form} />
      {isLinked && <Hint text={t('classSettings.school.sharedFieldsHint')} />}
      {conflict && <ConflictSheet {...conflict} describer={describer} currentRecord={{ ...values }} />}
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
