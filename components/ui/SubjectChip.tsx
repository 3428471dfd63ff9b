import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import type { Schemas } from '@/services/api/types';
import { Chip } from '../common/Chip';
import { useSubjectStyle } from './subjectStyle';

interface SubjectChipProps {
  subject: Pick<Schemas['Subject'], 'name' | 'colorIndex' | 'icon'>;
  isSelected: boolean;
  selectionRole?: 'radio' | 'checkbox';
  onPress: () => void;
}

export function SubjectChip({ subject, ...chipProps }: SubjectChipProps): ReactElement {
  const { color, fillColor, icon } = useSubjectStyle(subject);
  return (
    <Chip
      {...chipProps}
      label={subject.name}
      icon={chipProps.isSelected ? Check : icon}
      color={color}
      fillColor={fillColor}
    />
  );
}
