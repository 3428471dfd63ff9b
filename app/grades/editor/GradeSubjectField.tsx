import { memo, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ErrorText } from '@/components/common/ErrorText';
import { Section } from '@/components/ui/Section';
import { useOwnSubjects } from '@/stores/subjects';
import { SubjectNameChips } from '../SubjectNameChips';
import type { GradeFormValues } from './gradeFormValues';

interface GradeSubjectFieldProps {
  control: Control<GradeFormValues>;
  initialSubject: string;
}

export const GradeSubjectField = memo(function GradeSubjectField({
  control,
  initialSubject,
}: GradeSubjectFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'subject',
    rules: { required: t('grades.subjectRequired') },
  });
  // A grade keeps its subject after that was renamed, archived or hidden.
  const names = [...new Set([...useOwnSubjects().map(({ name }) => name), initialSubject])].filter(Boolean);
  return (
    <Section title={t('grades.subject')}>
      <ErrorText message={fieldState.error?.message} />
      <SubjectNameChips names={names} value={field.value} onChange={field.onChange} />
    </Section>
  );
});
