import Bell from 'lucide-react-native/icons/bell';
import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ActionBar } from '@/components/ui/ActionBar';
import { Hint } from '@/components/ui/Hint';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { useDateFormat } from '@/locales/useDateFormat';
import { unwrapData } from '@/services/api/apiClient';
import { requestConfirmation } from '@/stores/dialog';
import type { SentLetter } from '@/stores/letters';
import { useSession } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { useAsyncAction } from '../../shell/useAsyncAction';
import { LetterContent } from './LetterContent';
import { RecipientList } from './RecipientList';

interface SentLetterDetailProps {
  letter: SentLetter;
  backButton?: ReactElement;
  onWithdrawn: () => void;
}

export function SentLetterDetail({ letter, backButton, onWithdrawn }: SentLetterDetailProps): ReactElement {
  const { id, waitingCount, remindedAt } = letter;
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const { api, sync } = useSession();
  const options = { params: { path: { id } } };
  const remindLabel = t('letters.remind', { count: waitingCount });

  const remindAction = useAsyncAction(async () => {
    const request = {
      title: remindLabel,
      message: t('letters.remindMessage'),
      confirmLabel: t('letters.sendReminder'),
    };
    if (await requestConfirmation(request)) {
      await sync.cacheResponse('letters', unwrapData(api.POST('/letters/{id}/reminders', options)));
      showToast({ message: t('letters.reminderSent') });
    }
  });
  const withdrawAction = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('letters.withdrawTitle'),
      message: t('letters.withdrawMessage'),
      confirmLabel: t('letters.withdrawNow'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await sync.cacheResponse('letters', unwrapData(api.DELETE('/letters/{id}', options)));
      showToast({ message: t('letters.withdrawnTitle') });
      onWithdrawn();
    }
  });

  return (
    <>
      <ScrollContent onRefresh={sync.synchronizeScopes}>
        <LetterContent letter={letter} />
        <RecipientList letter={letter} />
        <Section title={t('letters.withdrawHint')}>
          <Button
            variant="danger"
            icon={MailX}
            label={t('letters.withdraw')}
            onPress={withdrawAction.run}
            isLoading={withdrawAction.isPending}
          />
        </Section>
      </ScrollContent>
      {remindedAt !== null && waitingCount > 0 && (
        <Hint text={t('letters.remindedAt', { time: formatDate(remindedAt, 'dateAndTime') })} />
      )}
      {(backButton || waitingCount > 0) && (
        <ActionBar>
          {backButton}
          {waitingCount > 0 && (
            <Button
              icon={Bell}
              label={remindLabel}
              onPress={remindAction.run}
              isLoading={remindAction.isPending}
              fills
            />
          )}
        </ActionBar>
      )}
    </>
  );
}
