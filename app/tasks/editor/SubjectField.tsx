import Plus from 'lucide-react-native/icons/plus';
import { memo, useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/common/Chip';
import { ErrorText } from '@/components/common/ErrorText';
import { HStack } from '@/components/common/Stack';
import { Section } from '@/components/ui/Section';
import { SubjectChip } from '@/components/ui/SubjectChip';
import { getLessonPhase } from '@/domain/timetable/daySummary';
import { useOwnSubjects, useSubjectsById } from '@/stores/subjects';
import { useNow } from '@/stores/time';
import { useCurrentOrLastLesson } from '@/stores/timetable';
import { NewSubjectSheet } from './NewSubjectSheet';
import type { TaskFormValues } from './taskFormValues';

/** Explains why a subject is preselected. */
function useRecentLessonNote(subjectId: string): string | undefined {
  const { t } = useTranslation();
  const now = useNow();
  const lesson = useCurrentOrLastLesson();
  if (lesson?.subjectId !== subjectId) {
    return undefined;
  }
  return t(getLessonPhase(lesson, now) === 'running' ? 'timetable.runningLesson' : 'timetable.lastLesson');
}

export const SubjectField = memo(function SubjectField({
  control,
}: {
  control: Control<TaskFormValues>;
}): ReactElement {
  const { t } = useTranslation();
  const [isAddingSubject, setIsAddingSubject] = useState(false);
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'subjectId', rules: { required: t('tasks.subjectRequired') } });
  const note = useRecentLessonNote(value);
  const ownSubjects = useOwnSubjects();
  const selectedSubject = useSubjectsById()[value];
  // A task keeps its subject after that was archived or hidden.
  const subjects =
    selectedSubject && !ownSubjects.includes(selectedSubject) ? [...ownSubjects, selectedSubject] : ownSubjects;
  return (
    <Section title={t('tasks.subject')} note={note}>
      <ErrorText message={fieldState.error?.message} />
      <HStack gap="row" wraps>
        {subjects.map((subject) => (
          <SubjectChip
            key={subject.id}
            subject={subject}
            isSelected={subject.id === value}
            onPress={() => onChange(subject.id)}
          />
        ))}
        <Chip icon={Plus} label={t('tasks.addSubject')} onPress={() => setIsAddingSubject(true)} />
      </HStack>
      {isAddingSubject && <NewSubjectSheet onCreated={onChange} onClose={() => setIsAddingSubject(false)} />}
    </Section>
  );
});
