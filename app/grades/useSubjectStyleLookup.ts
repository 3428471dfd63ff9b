import { getSubjectStyle, type SubjectStyle } from '@/components/ui/subjectStyle';
import { findSubjectByName } from '@/domain/grades/report';
import { useSubjectsById } from '@/stores/subjects';
import { useTheme } from '@/stores/theme';

/** A grade stores its subject's name, and takes the style of the active class's subject with that name. */
export function useSubjectStyleLookup(): (name: string) => SubjectStyle {
  const theme = useTheme();
  const subjects = Object.values(useSubjectsById());
  return (name) => getSubjectStyle(theme, findSubjectByName(subjects, name));
}
