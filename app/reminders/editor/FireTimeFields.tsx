import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceButton } from '@/components/common/ChoiceButton';
import { HStack, VStack } from '@/components/common/Stack';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { Section } from '@/components/ui/Section';
import { formatPlainDate } from '@/domain/plainDate';
import { combineDateAndTime, compareFireTimes, type FireTimeSuggestion } from '@/domain/reminderTimes';
import { useFireTimeFormat } from '../useFireTimeFormat';

interface FireTimeFieldsProps {
  suggestions: FireTimeSuggestion[];
  value: string;
  errorMessage: string | undefined;
  onChange: (fireAt: string) => void;
}

export function FireTimeFields({ suggestions, value, errorMessage, onChange }: FireTimeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatFireTime } = useFireTimeFormat();
  const date = formatPlainDate(new Date(value));
  const time = lightFormat(value, 'HH:mm');
  const choices = [...suggestions]
    .sort(compareFireTimes)
    .map(({ name, fireAt }) => (
      <ChoiceButton
        key={name}
        title={t(`reminders.suggestions.${name}`)}
        caption={formatFireTime(fireAt)}
        isSelected={fireAt === value}
        onPress={() => onChange(fireAt)}
      />
    ));
  return (
    <Section title={t('reminders.when')}>
      <VStack role="radiogroup" aria-label={t('reminders.when')}>
        <HStack gap="row">{choices.slice(0, 2)}</HStack>
        <HStack gap="row">{choices.slice(2)}</HStack>
      </VStack>
      <DateTimeField
        mode="date"
        label={t('reminders.date')}
        value={date}
        onChange={(newDate) => onChange(combineDateAndTime(newDate, time))}
      />
      <DateTimeField
        mode="time"
        label={t('reminders.time')}
        value={time}
        errorMessage={errorMessage}
        onChange={(newTime) => onChange(combineDateAndTime(date, newTime))}
      />
    </Section>
  );
}
