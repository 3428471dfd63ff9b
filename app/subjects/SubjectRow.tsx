import type { ReactElement } from 'react';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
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
      subtitle={joinPhrases(subject.room, subject.teacher)}
      trailing={
        <Text weight="semibold" color={color}>
          {subject.shortName}
        </Text>
      }
      onPress={onPress}
      style={{ borderColor: color, backgroundColor: fillColor }}
    />
  );
}
