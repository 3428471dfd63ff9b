import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { HStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import type { Lesson, LessonChange } from '@/domain/timetable/lesson';
import { joinPhrases } from '@/locales/joinPhrases';
import { useDateFormat } from '@/locales/useDateFormat';
import { useSubjectsById } from '@/stores/subjects';
import { useTheme } from '@/stores/theme';
import { describeMove, getChangeTone } from '../lessonText';
import { useLessonSubject } from '../useLessonSubject';

export function ChangeCard({ lesson, change }: { lesson: Lesson; change: LessonChange }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const formatDate = useDateFormat();
  const { name } = useLessonSubject(lesson);
  const plannedSubject = useSubjectsById()[lesson.planned?.subjectId ?? ''];
  const isReplaced = plannedSubject !== undefined && plannedSubject.id !== lesson.subjectId;
  const tone = getChangeTone(change);
  const description = joinPhrases(
    isReplaced && t('timetable.insteadOf', { value: name, plannedValue: plannedSubject.name }),
    describeMove(t, formatDate, change),
  );
  return (
    <Card style={{ borderColor: theme[tone] }}>
      <HStack wraps>
        <Badge label={t(`timetable.changes.${change.kind}`)} tone={tone} />
        <Text variant="secondary" weight="medium" tone={tone}>
          {description || t(`timetable.changeDescriptions.${change.kind}`)}
        </Text>
      </HStack>
      {change.note !== '' && <Text selectable>{change.note}</Text>}
    </Card>
  );
}
