import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { HStack } from '@/components/common/Stack';
import { useGoBack } from '@/components/ui/BackButton';
import { NoSearchResults } from '@/components/ui/EmptyState';
import { FormScreen } from '@/components/ui/FormScreen';
import { Hint } from '@/components/ui/Hint';
import { SearchField } from '@/components/ui/SearchField';
import { useDateFormat } from '@/locales/useDateFormat';
import { requestConfirmation } from '@/stores/dialog';
import { useSaveHiddenSubjects, useSubjectSelection } from '@/stores/subjects';
import { useDiscardGuard } from '../shell/useDiscardGuard';
import { useFormSubmission } from '../shell/useFormSubmission';
import { formatWeekday } from '../timetable/lessonText';
import { searchSubjects } from './searchSubjects';
import { SubjectChoiceSection } from './SubjectChoiceSection';
import { useChoiceAudience } from './useChoiceAudience';
import { useSubjectChoice } from './useSubjectChoice';

const MIN_SEARCHABLE_SUBJECT_COUNT = 20;

export function MySubjectsScreen(): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const goBack = useGoBack();
  const audience = useChoiceAudience();
  const saveHiddenSubjects = useSaveHiddenSubjects();
  const [query, setQuery] = useState('');
  const { subjects, groups, parallelSubjectIds, formatChosenCount } = useSubjectChoice();
  const matchingSubjects = searchSubjects(subjects, query);

  // The first choice starts with no parallel subject, because selecting 10 courses is faster than deselecting 30.
  const initialIds = useSubjectSelection()?.hiddenSubjectIds ?? parallelSubjectIds;
  const form = useForm({ defaultValues: { hiddenSubjectIds: [...initialIds].sort() } });
  const {
    field: { value: hiddenSubjectIds, onChange },
  } = useController({ control: form.control, name: 'hiddenSubjectIds' });
  const isHidden = (subjectId: string): boolean => hiddenSubjectIds.includes(subjectId);

  function handleToggle(subjectId: string): void {
    const otherIds = hiddenSubjectIds.filter((id) => id !== subjectId);
    onChange(isHidden(subjectId) ? otherIds : [...otherIds, subjectId].sort());
  }

  function confirmEmptyChoice(): Promise<boolean> {
    return requestConfirmation({
      title: t('subjects.choice.noneTitle'),
      message: t('subjects.choice.noneMessage'),
      confirmLabel: t('subjects.choice.hideAll'),
    });
  }

  const markSaved = useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmission(form, async (values) => {
    if (groups.length > 0 && parallelSubjectIds.every(isHidden) && !(await confirmEmptyChoice())) {
      return;
    }
    await saveHiddenSubjects(values.hiddenSubjectIds);
    markSaved();
    goBack();
  });

  return (
    <FormScreen
      title={t(`subjects.choice.${audience}.title`)}
      caption={formatChosenCount(hiddenSubjectIds)}
      submitLabel={t('common.save')}
      {...submission}
    >
      <Hint text={t(`subjects.choice.${audience}.hint`)} />
      {subjects.length >= MIN_SEARCHABLE_SUBJECT_COUNT && (
        <HStack>
          <SearchField label={t('subjects.search')} value={query} onChangeText={setQuery} />
        </HStack>
      )}
      {groups.map(({ weekday, period, subjectIds }) => (
        <SubjectChoiceSection
          key={subjectIds.join()}
          title={t('subjects.choice.group', { weekday: formatWeekday(formatDate, weekday, 'weekday'), period })}
          note={subjectIds.every(isHidden) ? t('subjects.choice.noneChosen') : undefined}
          noteUrgency="warning"
          subjects={matchingSubjects.filter(({ id }) => subjectIds.includes(id))}
          hiddenSubjectIds={hiddenSubjectIds}
          showsTeachers
          onToggle={handleToggle}
        />
      ))}
      <SubjectChoiceSection
        title={t(groups.length > 0 ? 'subjects.choice.others' : 'subjects.title')}
        subjects={matchingSubjects.filter(({ id }) => !parallelSubjectIds.includes(id))}
        hiddenSubjectIds={hiddenSubjectIds}
        onToggle={handleToggle}
      />
      {matchingSubjects.length === 0 && query !== '' && <NoSearchResults query={query} />}
    </FormScreen>
  );
}
