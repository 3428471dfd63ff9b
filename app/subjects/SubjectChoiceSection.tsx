import type { ReactElement } from 'react';
import { HStack } from '@/components/common/Stack';
import { Section, type SectionHeaderProps } from '@/components/ui/Section';
import { SubjectChip } from '@/components/ui/SubjectChip';
import { joinPhrases } from '@/locales/joinPhrases';
import type { Schemas } from '@/services/api/types';

interface SubjectChoiceSectionProps extends SectionHeaderProps {
  subjects: Schemas['Subject'][];
  hiddenSubjectIds: string[];
  /** Students often know a course by its teacher rather than by its number. */
  showsTeachers?: boolean;
  onToggle: (subjectId: string) => void;
}

export function SubjectChoiceSection({
  subjects,
  hiddenSubjectIds,
  showsTeachers,
  onToggle,
  ...headerProps
}: SubjectChoiceSectionProps): ReactElement | null {
  if (subjects.length === 0) {
    return null;
  }
  return (
    <Section {...headerProps}>
      <HStack gap="row" wraps>
        {subjects.map((subject) => (
          <SubjectChip
            key={subject.id}
            subject={{ ...subject, name: joinPhrases(subject.name, showsTeachers && subject.teacher) }}
            selectionRole="checkbox"
            isSelected={!hiddenSubjectIds.includes(subject.id)}
            onPress={() => onToggle(subject.id)}
          />
        ))}
      </HStack>
    </Section>
  );
}
