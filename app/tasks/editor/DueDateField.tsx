import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChoiceButton } from '@/components/common/ChoiceButton';
import { DateTimeInput } from '@/components/common/dateTimeInput/DateTimeInput';
import { HStack } from '@/components/common/Stack';
import { Section } from '@/components/ui/Section';
import { useDateFormat } from '@/locales/useDateFormat';
import type { DueDateSuggestion } from './useDueDateSuggestions';

interface DueDateFieldProps {
  label: string;
  suggestions: DueDateSuggestion[];
  value: string;
  onChange: (date: string) => void;
}

export function DueDateField({ label, suggestions, value, onChange }: DueDateFieldProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const isSuggested = suggestions.some(({ date }) => date === value);
  const choices = isSuggested
    ? suggestions
    : [...suggestions.slice(0, 1), { label: t('tasks.suggestions.custom'), date: value }];
  return (
    <Section title={label}>
      <HStack style={styles.choices}>
        {choices.map((choice) => (
          <ChoiceButton
            key={choice.label}
            title={choice.label}
            caption={formatDate(choice.date, 'shortDay')}
            isSelected={choice.date === value}
            onPress={() => onChange(choice.date)}
          />
        ))}
        <DateTimeInput mode="date" label={t('tasks.pickDate')} value={value} onChange={onChange} isIconOnly />
      </HStack>
    </Section>
  );
}

const styles = StyleSheet.create({ choices: { alignItems: 'stretch' } });
