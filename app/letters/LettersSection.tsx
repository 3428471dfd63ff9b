import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Section } from '@/components/ui/Section';
import { useActiveClass } from '@/stores/classes';
import { useReceivedLetters, useSentLetters } from '@/stores/letters';
import { ChildNamesPrompt } from './children/ChildNamesRow';
import { ReceivedLetterRow } from './list/ReceivedLetterRow';
import { SentLetterRow } from './list/SentLetterRow';
import { useOpenLetter } from './useOpenLetter';

// A parent who joins late has every earlier letter open, and one who never confirms keeps every letter waiting.
const MAX_ROW_COUNT = 3;

/** For the Overview: the open letters of every class in which the user is a parent, and the question for the child. */
export function OpenLettersSection(): ReactElement {
  const { t } = useTranslation();
  const openLetter = useOpenLetter();
  const { classId } = useActiveClass();
  const letters = useReceivedLetters().filter(({ isOpen }) => isOpen);
  const [showsAll, setShowsAll] = useState(false);
  const shownLetters = showsAll ? letters : letters.slice(0, MAX_ROW_COUNT);
  const needsConfirm = letters.every((letter) => letter.needsConfirm);
  return (
    <>
      {letters.length > 0 && (
        <Section
          title={t(needsConfirm ? 'letters.pleaseConfirm' : 'letters.pleaseRead')}
          note={t('letters.letterCount', { count: letters.length })}
        >
          {shownLetters.map((letter) => (
            <ReceivedLetterRow
              key={letter.id}
              letter={letter}
              showsClass
              hidesStatus={needsConfirm}
              onOpen={openLetter}
            />
          ))}
          {shownLetters.length < letters.length && (
            <Button variant="surface" label={t('letters.showAll')} onPress={() => setShowsAll(true)} isCompact />
          )}
        </Section>
      )}
      <ChildNamesPrompt classId={classId} />
    </>
  );
}

/** For an admin's Overview: the latest letters that still lack a confirmation. */
export function WaitingLettersSection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openLetter = useOpenLetter();
  const { classId, role } = useActiveClass();
  const letters = useSentLetters(classId).filter(({ needsConfirm, waitingCount }) => needsConfirm && waitingCount > 0);
  if (role !== 'admin' || letters.length === 0) {
    return null;
  }
  return (
    <Section title={t('letters.waiting')} note={t('letters.letterCount', { count: letters.length })}>
      {letters.slice(0, MAX_ROW_COUNT).map((letter) => (
        <SentLetterRow key={letter.id} letter={letter} onOpen={openLetter} />
      ))}
      {letters.length > MAX_ROW_COUNT && (
        <Button
          variant="surface"
          label={t('letters.showAll')}
          onPress={() => navigation.navigate('Letters')}
          isCompact
        />
      )}
    </Section>
  );
}
