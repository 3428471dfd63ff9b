import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/Button';
import { useIsWideLayout } from '@/components/common/useLayout';
import { ActionBar } from '@/components/ui/ActionBar';
import { BackButton } from '@/components/ui/BackButton';
import { ListDetailLayout } from '@/components/ui/Columns';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useActiveClass } from '@/stores/classes';
import { useOpenLetterCount, useParents, useReceivedLetters } from '@/stores/letters';
import { useRecords } from '@/stores/records';
import { ClassSwitcher } from '../classes/ClassSwitcher';
import { LetterDetail } from './detail/LetterDetail';
import { ReceivedLetterList } from './list/ReceivedLetterList';
import { SentLetterList } from './list/SentLetterList';
import { useOpenLetter } from './useOpenLetter';

/** `selected` is the id of the letter beside the list in the wide layout. */
export function LettersScreen({ route }: StaticScreenProps<{ selected?: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const openLetter = useOpenLetter();
  const { classId, role } = useActiveClass();
  const parentCount = useParents(classId).length;
  const openLetterCount = useOpenLetterCount();
  const classLetters = useRecords('letters', classId);
  const receivedLetters = useReceivedLetters();
  const [query, setQuery] = useState('');
  const isAdmin = role === 'admin';
  const letters = isAdmin ? classLetters : receivedLetters;
  // Switching the class leaves the parameter behind, so it counts only for a listed letter.
  const selectedLetter = letters.find(({ id }) => id === route.params?.selected);
  const selectedId = isWide ? selectedLetter?.id : undefined;
  const selectLetter = (selected?: string): void => navigation.dispatch(CommonActions.setParams({ selected }));

  const LetterList = isAdmin ? SentLetterList : ReceivedLetterList;
  const detail = selectedId ? (
    <LetterDetail key={selectedId} letterId={selectedId} onWithdrawn={() => selectLetter(undefined)} />
  ) : (
    letters.length > 0 && (
      <EmptyState
        icon={Mail}
        showsSubjects={false}
        title={t('letters.noSelectionTitle')}
        message={t('letters.noSelectionMessage')}
      />
    )
  );
  return (
    <Screen
      title={t('letters.title')}
      caption={
        isAdmin ? t('letters.parentCount', { count: parentCount }) : t('letters.openCount', { count: openLetterCount })
      }
      headerAccessory={<ClassSwitcher />}
    >
      <ListDetailLayout detail={detail}>
        <LetterList query={query.trim()} selectedId={selectedId} onOpen={isWide ? selectLetter : openLetter} />
        <ActionBar>
          {!isWide && <BackButton />}
          <SearchField value={query} onChangeText={setQuery} />
          {isAdmin && (
            <IconButton
              variant="primary"
              icon={Plus}
              label={t('letters.write')}
              onPress={() => navigation.navigate('NewLetter')}
            />
          )}
        </ActionBar>
      </ListDetailLayout>
    </Screen>
  );
}
