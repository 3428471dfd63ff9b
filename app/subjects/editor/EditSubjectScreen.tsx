import type { StaticScreenProps } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/common/SwitchRow';
import { BackBar } from '@/components/ui/ActionBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormScreen } from '@/components/ui/FormScreen';
import { Screen } from '@/components/ui/Screen';
import type { Schemas } from '@/services/api/types';
import { useSubjectsById, useUpdateSubject } from '@/stores/subjects';
import { useVersionedEditor } from '../../shell/useVersionedEditor';
import { ConflictSheet } from '../../sync/ConflictSheet';
import { SubjectFields } from './SubjectFields';
import { buildFormValues, parseFeedNames, type SubjectFormValues } from './subjectFormValues';
import { useSubjectDescriber } from './useSubjectDescriber';

function SubjectEditor({ subject }: { subject: Schemas['Subject'] }): ReactElement {
  const { t } = useTranslation();
  const updateSubject = useUpdateSubject();
  const describer = useSubjectDescriber();
  const values = buildFormValues(subject);
  const form = useForm({ defaultValues: values });
  const { field: archivedField } = useController({ control: form.control, name: 'archived' });

  function saveChanges(changes: Partial<SubjectFormValues>, version: number): Promise<Schemas['Subject']> {
    const feedNames = changes.feedNames === undefined ? undefined : parseFeedNames(changes.feedNames);
    return updateSubject(subject.id, { ...changes, feedNames, version });
  }
  const { submission, conflict } = useVersionedEditor(form, {
    values,
    version: subject.version,
    saveChanges,
    fieldsByErrorCode: { subject_name_taken: 'name' },
  });

  return (
    <FormScreen
      title={t('subjects.editTitle')}
      caption={t('subjects.editCaption')}
      submitLabel={t('common.save')}
      {...submission}
    >
      <SubjectFields form={form} />
      <SwitchRow
        label={t('subjects.fields.archived')}
        description={t('subjects.archiveHint')}
        isOn={archivedField.value}
        onChange={archivedField.onChange}
      />
      {conflict && <ConflictSheet {...conflict} describer={describer} currentRecord={{ ...subject, ...values }} />}
    </FormScreen>
  );
}

export function EditSubjectScreen({ route }: StaticScreenProps<{ subjectId: string }>): ReactElement {
  const { t } = useTranslation();
  const subject = Object.values(useSubjectsById()).find(({ id }) => id === route.params.subjectId);
  if (!subject) {
    return (
      <Screen footer={<BackBar />} isNarrow>
        <EmptyState
          icon={SearchX}
          showsSubjects={false}
          title={t('subjects.missingTitle')}
          message={t('subjects.missingMessage')}
        />
      </Screen>
    );
  }
  return <SubjectEditor key={subject.id} subject={subject} />;
}
