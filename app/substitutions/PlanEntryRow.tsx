import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/common/Badge';
import { Icon } from '@/components/common/Icon';
import { RowFrame } from '@/components/common/Row';
import { HStack, VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useSurfaceStyles } from '@/components/common/useSurfaceStyles';
import { useSubjectStyle } from '@/components/ui/subjectStyle';
import type { MergedPlanEntry } from '@/domain/substitutions';
import { joinPhrases } from '@/locales/joinPhrases';
import { useSubjectsById } from '@/stores/subjects';
import { formatPeriods } from '../timetable/lessonText';

/** An entry of a feed or file that has not been saved yet. */
export function PlanEntryRow({ entry }: { entry: MergedPlanEntry }): ReactElement {
  const { t } = useTranslation();
  const { dashed } = useSurfaceStyles();
  const subjectsById = useSubjectsById();
  const scheduledSubject = subjectsById[entry.subjectId ?? ''];
  const isReplaced = entry.replacementSubjectId !== null || entry.originalSubject !== '';
  const subject = isReplaced ? subjectsById[entry.replacementSubjectId ?? ''] : scheduledSubject;
  const { color, fillColor, icon } = useSubjectStyle(subject);
  const isCancelled = entry.kind === 'cancelled';
  const contentColor = isCancelled ? undefined : color;
  const frameStyle = isCancelled ? [dashed, styles.cancelled] : { borderColor: color, backgroundColor: fillColor };
  const details = joinPhrases(
    formatPeriods(t, { firstPeriod: entry.period, lastPeriod: entry.lastPeriod }),
    isReplaced && t('substitutions.insteadOf', { subject: scheduledSubject?.name ?? entry.originalSubject }),
    entry.room,
    entry.teacher,
  );
  return (
    <RowFrame label={null} style={frameStyle}>
      <Icon icon={icon} tone="textMuted" color={contentColor} size={24} />
      <VStack gap="none" fills>
        <HStack>
          <VStack fills>
            <Text weight="medium" tone="textMuted" color={contentColor} isStruck={isCancelled}>
              {subject?.name ?? (entry.subject || t('substitutions.unnamedLesson'))}
            </Text>
          </VStack>
          <Badge label={t(`timetable.changes.${entry.kind}`)} tone={isCancelled ? 'danger' : 'warning'} />
        </HStack>
        <Text variant="secondary">{details}</Text>
        {entry.note !== '' && (
          <Text variant="secondary" tone="textMuted">
            {entry.note}
          </Text>
        )}
      </VStack>
    </RowFrame>
  );
}

const styles = StyleSheet.create({ cancelled: { backgroundColor: 'transparent' } });
