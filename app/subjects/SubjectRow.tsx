import type { ReactElement } from 'react';
import { Row } from '@/components/common/Row';
import { useSubjectStyle } from '@/components/ui/subjectStyle';
import { joinPhrases } from '@/locales/joinPhrases';
import type { Schemas } from '@/services/api/types';

interface SubjectRowProps {
  subject: Pick<Schemas['Subject'], 'name' | 'shortName' | 'colorIndex' | 'icon' | 'teacher' | 'room'>;
  onPress?: () => void;
}

export function SubjectRow({ subject, onPress }: SubjectRowProps): ReactElement {
  const { color, fillColor, icon } = useSubjectStyle(subject);
  return (
    <Row
      icon={icon}
      iconColor={color}
      title={subject.name}
      subtitle={joinPhrases(subject.shortName, subject.room, subject.teacher)}
      onPress={onPress}
      style={{ borderColor: color, backgroundColor: fillColor }}
    />
  );
}
