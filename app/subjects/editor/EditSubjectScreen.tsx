import type { StaticScreenProps } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/common/SwitchRow';
import { BackBar } from '@/components/ui/ActionBar';
import { useGoBack } from '@/components/ui/BackButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormScreen } from '@/components/ui/FormScreen';
import { Screen } from '@/components/ui/Screen';
import { pickChangedFields } from '@/domain/changedFields';
import { unwrapData } from '@/services/api/apiClient';
import { hasErrorCode } from '@/services/api/errors';
import type { Schemas } from '@/services/api/types';
import { useSession } from '@/stores/session';
import { useSubjectsById } from '@/stores/subjects';
import { useAsyncAction } from '../../shell/useAsyncAction';
import { useDiscardGuard } from '../../shell/useDiscardGuard';
import { useFormSubmission } from '../../shell/useFormSubmission';
import { ConflictSheet } from '../../sync/ConflictSheet';
import { SubjectFields } from './SubjectFields';
import { buildFormValues, parseFeedNames, type SubjectFormValues } from './subjectFormValues';
import { useSubjectDescriber } from './useSubjectDescriber';

function SubjectEditor({ subject }: { subject: Schemas['Subject'] }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { api, sync } = useSession();
  const describer = useSubjectDescriber();
  const [openedSubject] = useState(subject);
  const [conflictingChanges, setConflictingChanges] = useState<Partial<SubjectFormValues>>();
  const form = useForm({ defaultValues: buildFormValues(openedSubject) });
  const { field: archivedField } = useController({ control: form.control, name: 'archived' });
  const markSaved = useDiscardGuard(form.formState.isDirty);

  function closeEditor(): void {
    markSaved();
    goBack();
  }

  async function saveChanges(changes: Partial<SubjectFormValues>, version: number): Promise<void> {
    const feedNames = changes.feedNames === undefined ? undefined : parseFeedNames(changes.feedNames);
    const request = { params: { path: { id: subject.id } }, body: { ...changes, feedNames, version } };
    setConflictingChanges(undefined);
    try {
      if (Object.keys(changes).length > 0) {
        await sync.cacheResponse('subjects', unwrapData(api.PATCH('/subjects/{id}', request)));
      }
      closeEditor();
    } catch (error) {
      if (!hasErrorCode(error, 'version_conflict')) {
        throw error;
      }
      setConflictingChanges(changes);
    }
  }

  const reapplyAction = useAsyncAction(saveChanges);
  const submission = useFormSubmission(
    form,
    (values) => saveChanges(pickChangedFields(buildFormValues(openedSubject), values), openedSubject.version),
    { subject_name_taken: 'name' },
  );

  return (
    <FormScreen
      title={t('subjects.editTitle')}
      caption={t('subjects.editCaption')}
      submitLabel={t('common.save')}
      {...submission}
      isSubmitting={submission.isSubmitting || reapplyAction.isPending}
    >
      <SubjectFields form={form} />
      <SwitchRow
        label={t('subjects.fields.archived')}
        description={t('subjects.archiveHint')}
        isOn={archivedField.value}
        onChange={archivedField.onChange}
      />
      {conflictingChanges && (
        <ConflictSheet
          describer={describer}
          currentRecord={{ ...subject, ...buildFormValues(subject) }}
          changes={conflictingChanges}
          onApply={() => reapplyAction.run(conflictingChanges, subject.version)}
          onDiscard={closeEditor}
          onClose={() => setConflictingChanges(undefined)}
        />
      )}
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
