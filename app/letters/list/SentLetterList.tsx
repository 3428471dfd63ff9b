import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/common/Row';
import { VStack } from '@/components/common/Stack';
import { EmptyState, NoSearchResults } from '@/components/ui/EmptyState';
import { SectionHeader } from '@/components/ui/Section';
import { SectionedList } from '@/components/ui/SectionedList';
import { searchItems } from '@/domain/search';
import { useActiveClass } from '@/stores/classes';
import { useSentLetters, type SentLetter } from '@/stores/letters';
import { useSession } from '@/stores/session';
import { SentLetterRow } from './SentLetterRow';
import type { LetterListProps } from './types';

function isComplete({ recipients, waitingCount }: SentLetter): boolean {
  return recipients.length > 0 && waitingCount === 0;
}

export function SentLetterList({ query, selectedId, onOpen }: LetterListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync } = useSession();
  const letters = searchItems(useSentLetters(useActiveClass().classId), query, (letter) => letter);
  const sections = [
    {
      key: 'waiting',
      header: <SectionHeader title={t('letters.waiting')} />,
      items: letters.filter((letter) => !isComplete(letter)),
    },
    { key: 'complete', header: <SectionHeader title={t('letters.complete')} />, items: letters.filter(isComplete) },
  ];
  const emptyState = (
    <EmptyState
      icon={Mail}
      title={t('letters.emptyTitle')}
      message={t('letters.emptyAdminMessage')}
      action={{ label: t('letters.writeFirst'), onPress: () => navigation.navigate('NewLetter') }}
    />
  );
  return (
    <VStack fills>
      {query === '' && (
        <Row
          icon={UserPlus}
          title={t('letters.inviteParents')}
          subtitle={t('letters.inviteSubtitle')}
          onPress={() => navigation.navigate('InviteParents')}
        />
      )}
      <SectionedList
        sections={sections}
        renderItem={(letter) => <SentLetterRow letter={letter} isSelected={letter.id === selectedId} onOpen={onOpen} />}
        scrollResetKey={query}
        emptyState={query === '' ? emptyState : <NoSearchResults query={query} />}
        onRefresh={sync.synchronizeScopes}
      />
    </VStack>
  );
}
