import type { OptionListProps } from '@/components/ui/OptionList';
import { getSubjectStyle } from '@/components/ui/subjectStyle';
import type { Schemas } from '@/services/api/types';
import { useClassSubjects } from '@/stores/subjects';
import { useTheme } from '@/stores/theme';

/** The class's subjects as options whose values are their ids. Includes `selectedSubject` even if it is archived. */
export function useSubjectOptions(selectedSubject?: Schemas['Subject']): OptionListProps<string>['options'] {
  const theme = useTheme();
  const classSubjects = useClassSubjects();
  const subjects = selectedSubject?.archived ? [...classSubjects, selectedSubject] : classSubjects;
  return subjects.map((subject) => {
    const { icon, color } = getSubjectStyle(theme, subject);
    return { value: subject.id, label: subject.name, icon, iconColor: color };
  });
}
