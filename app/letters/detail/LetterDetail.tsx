import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '@/components/ui/ActionBar';
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useUserClass } from '@/stores/classes';
import { useLetter, useReceivedLetters, useSentLetters } from '@/stores/letters';
import { useIsOnline } from '@/stores/records';
import { useSession } from '@/stores/session';
import { useRequest } from '../../shell/useRequest';
import { ReceivedLetterDetail } from './ReceivedLetterDetail';
import { SentLetterDetail } from './SentLetterDetail';

interface LetterDetailProps {
  letterId: string;
  /** Absent in the pane beside the list. */
  backButton?: ReactElement;
  onWithdrawn: () => void;
}

/** A link from a mail or notification can open a letter before the pull has delivered it. */
function UncachedLetterState({ letterId }: { letterId: string }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isLoading, retry } = useRequest(letterId, useSession().sync.synchronizeScopes);
  if (isLoading) {
    return <LoadingState />;
  }
  if (!isOnline) {
    return <ErrorState message={t('letters.notLoaded')} onRetry={retry} />;
  }
  return (
    <EmptyState
      icon={MailX}
      showsSubjects={false}
      title={t('letters.missingTitle')}
      message={t('letters.missingMessage')}
    />
  );
}

/** A letter with its action bar, as the user's role in the letter's class shows it. */
export function LetterDetail({ letterId, backButton, onWithdrawn }: LetterDetailProps): ReactElement {
  const { t } = useTranslation();
  const letter = useLetter(letterId);
  const classId = letter?.classId ?? '';
  const isAdmin = useUserClass(classId)?.role === 'admin';
  const sentLetter = useSentLetters(classId).find(({ id }) => id === letterId);
  const receivedLetter = useReceivedLetters().find(({ id }) => id === letterId);
  if (receivedLetter) {
    return <ReceivedLetterDetail letter={receivedLetter} backButton={backButton} />;
  }
  if (sentLetter && isAdmin) {
    return <SentLetterDetail letter={sentLetter} backButton={backButton} onWithdrawn={onWithdrawn} />;
  }
  return (
    <>
      <ScrollContent>
        {letter?.deleted ? (
          <EmptyState
            icon={MailX}
            showsSubjects={false}
            title={t('letters.withdrawnTitle')}
            message={t('letters.withdrawnMessage')}
          />
        ) : (
          <UncachedLetterState letterId={letterId} />
        )}
      </ScrollContent>
      {backButton && <ActionBar>{backButton}</ActionBar>}
    </>
  );
}
