import { useTranslation } from 'react-i18next';
import type { SentLetter } from '@/stores/letters';

/** Returns a function that gives a letter's progress, such as "18 of 24 confirmed". */
export function useProgressLabel(): (letter: SentLetter) => string {
  const { t } = useTranslation();
  return ({ needsConfirm, recipients, waitingCount }) => {
    if (recipients.length === 0) {
      return t('letters.noParents');
    }
    const counts = { doneCount: recipients.length - waitingCount, totalCount: recipients.length };
    return t(needsConfirm ? 'letters.confirmedProgress' : 'letters.readProgress', counts);
  };
}
