import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { HStack } from '@/components/common/Stack';
import { DeferredRows } from '@/components/ui/DeferredContent';
import { EmptyRow } from '@/components/ui/EmptyRow';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/constants/layout';
import { sortRecipients } from '@/domain/letters';
import type { SentLetter } from '@/stores/letters';
import { ReceiptProgress } from '../ReceiptProgress';
import { RecipientRow } from './RecipientRow';

const FILTERS = ['all', 'waiting', 'done'] as const;

export function RecipientList({ letter }: { letter: SentLetter }): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const totalCount = letter.recipients.length;
  const doneCount = totalCount - letter.waitingCount;
  const title = t(letter.needsConfirm ? 'letters.confirmed' : 'letters.read');
  if (totalCount === 0) {
    return (
      <Section title={title}>
        <EmptyRow icon={Users} message={t('letters.recipientCount_zero')} />
      </Section>
    );
  }

  const filterLabels = {
    all: t('letters.filterAll'),
    waiting: `${t('letters.filterWaiting')} ${letter.waitingCount}`,
    done: `${title} ${doneCount}`,
  };
  const recipients = letter.recipients.filter(
    ({ isWaiting }) => filter === 'all' || isWaiting === (filter === 'waiting'),
  );
  return (
    <Section title={title} note={t('letters.progress', { doneCount, totalCount })}>
      <ReceiptProgress letter={letter} />
      <HStack role="radiogroup" aria-label={t('letters.filter')} gap="row" wraps style={styles.filters}>
        {FILTERS.map((value) => (
          <Chip
            key={value}
            label={filterLabels[value]}
            isSelected={value === filter}
            onPress={() => setFilter(value)}
          />
        ))}
      </HStack>
      <DeferredRows>
        {sortRecipients(recipients).map((recipient) => (
          <RecipientRow key={recipient.id} {...recipient} />
        ))}
      </DeferredRows>
      {recipients.length === 0 && <EmptyRow icon={Users} message={t('letters.nobody')} />}
    </Section>
  );
}

const styles = StyleSheet.create({ filters: { paddingTop: SPACING.xs, paddingBottom: 2 } });
