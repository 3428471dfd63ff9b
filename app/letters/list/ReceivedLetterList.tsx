import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { VStack } from '@/components/common/Stack';
import { EmptyState, NoSearchResults } from '@/components/ui/EmptyState';
import { SectionHeader } from '@/components/ui/Section';
import { SectionedList } from '@/components/ui/SectionedList';
import { searchItems } from '@/domain/search';
import { useActiveClass } from '@/stores/classes';
import { useReceivedLetters } from '@/stores/letters';
import { useSession } from '@/stores/session';
import { ChildNamesRow } from '../children/ChildNamesRow';
import { ReceivedLetterRow } from './ReceivedLetterRow';
import type { LetterListProps } from './types';

/** One list for all of the parent's classes. */
export function ReceivedLetterList({ query, selectedId, onOpen }: LetterListProps): ReactElement {
  const { t } = useTranslation();
  const { sync } = useSession();
  const { classId } = useActiveClass();
  const allLetters = useReceivedLetters();
  const showsClass = allLetters.some((letter) => letter.classId !== classId);
  const letters = searchItems(allLetters, query, (letter) => letter);
  const sections = [
    {
      key: 'open',
      header: <SectionHeader title={t('letters.open')} titleUrgency="warning" />,
      items: letters.filter(({ isOpen }) => isOpen),
    },
    {
      key: 'complete',
      header: <SectionHeader title={t('letters.complete')} />,
      items: letters.filter(({ isOpen }) => !isOpen),
    },
  ];
  const emptyState = (
    <EmptyState icon={Mail} title={t('letters.emptyTitle')} message={t('letters.emptyParentMessage')} />
  );
  return (
    <VStack fills>
      {query === '' && <ChildNamesRow classId={classId} />}
      <SectionedList
        sections={sections}
        renderItem={(letter) => (
          <ReceivedLetterRow
            letter={letter}
            isSelected={letter.id === selectedId}
            showsClass={showsClass}
            onOpen={onOpen}
          />
        )}
        scrollResetKey={query}
        emptyState={query === '' ? emptyState : <NoSearchResults query={query} />}
        onRefresh={sync.synchronizeScopes}
      />
    </VStack>
  );
}
