import type { OptionListProps } from '@/components/ui/OptionList';
import { getSubjectStyle } from '@/components/ui/subjectStyle';
import { useClassSubjects } from '@/stores/subjects';
import { useTheme } from '@/stores/theme';

/** The class's subjects as options whose values are their ids. */
export function useSubjectOptions(): OptionListProps<string>['options'] {
  const theme = useTheme();
  return useClassSubjects().map((subject) => {
    const { icon, color } = getSubjectStyle(theme, subject);
    return { value: subject.id, label: subject.name, icon, iconColor: color };
  });
}
