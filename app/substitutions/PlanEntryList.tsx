import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/common/Badge';
import { Icon } from '@/components/common/Icon';
import { RowFrame } from '@/components/common/Row';
import { HStack, VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useSurfaceStyles } from '@/components/common/useSurfaceStyles';
import { Hint } from '@/components/ui/Hint';
import { Section } from '@/components/ui/Section';
import { useSubjectStyle } from '@/components/ui/subjectStyle';
import { groupItems } from '@/domain/grouping';
import type { MergedPlanEntry } from '@/domain/substitutions';
import { joinPhrases } from '@/locales/joinPhrases';
import { useDateFormat } from '@/locales/useDateFormat';
import { useSubjectsById } from '@/stores/subjects';
import { formatPeriods } from '../timetable/lessonText';

// The list is not virtualized, and an export can hold a whole school year.
const MAX_SHOWN_ENTRIES = 50;

function PlanEntryRow({ entry }: { entry: MergedPlanEntry }): ReactElement {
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

/** Lists `entries` under their dates. */
export function PlanEntryList({ entries }: { entries: MergedPlanEntry[] }): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const entriesByDate = groupItems(entries.slice(0, MAX_SHOWN_ENTRIES), ({ date }) => date);
  const omittedCount = entries.length - MAX_SHOWN_ENTRIES;
  return (
    <>
      {[...entriesByDate].map(([date, dayEntries]) => (
        <Section
          key={date}
          title={formatDate(date, 'day')}
          note={t('substitutions.changeCount', { count: dayEntries.length })}
        >
          {dayEntries.map((entry, index) => (
            <PlanEntryRow key={index} entry={entry} />
          ))}
        </Section>
      ))}
      {omittedCount > 0 && <Hint text={t('substitutions.moreChanges', { count: omittedCount })} />}
    </>
  );
}

const styles = StyleSheet.create({ cancelled: { backgroundColor: 'transparent' } });
