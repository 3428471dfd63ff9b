import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { HStack, VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { ActionBar } from '@/components/ui/ActionBar';
import { Hint } from '@/components/ui/Hint';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { CONTROL_HEIGHT } from '@/constants/layout';
import { useDateFormat } from '@/locales/useDateFormat';
import { unwrapData } from '@/services/api/apiClient';
import { useIsSocketConnected } from '@/stores/connection';
import type { ReceivedLetter } from '@/stores/letters';
import { useIsOnline } from '@/stores/records';
import { useSession } from '@/stores/session';
import { useAsyncAction } from '../../shell/useAsyncAction';
import { useRequest } from '../../shell/useRequest';
import { ChildNamesPrompt } from '../children/ChildNamesRow';
import { LetterContent } from './LetterContent';

/** Reports that the parent has opened `letter`. A failed report is repeated on the next reconnect. */
function useReadReceipt({ id, classId, receipt }: ReceivedLetter): void {
  const { api, sync } = useSession();
  const isConnected = useIsSocketConnected(classId);
  useRequest(`${id}/${isConnected}`, async () => {
    if (!receipt) {
      const response = api.POST('/letters/{id}/read', { params: { path: { id } } });
      await sync.cacheResponse('letterReceipts', unwrapData(response));
    }
  });
}

export function ReceivedLetterDetail({
  letter,
  backButton,
}: {
  letter: ReceivedLetter;
  backButton?: ReactElement;
}): ReactElement {
  const { id, classId, needsConfirm, receipt } = letter;
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const { api, sync } = useSession();
  const isOnline = useIsOnline();
  useReadReceipt(letter);
  const confirmAction = useAsyncAction(async () => {
    const response = api.POST('/letters/{id}/confirmation', { params: { path: { id } } });
    await sync.cacheResponse('letterReceipts', unwrapData(response));
    void notificationAsync(NotificationFeedbackType.Success);
  });

  const confirmation = receipt?.confirmedAt ? (
    <HStack role="status" fills isCentered style={styles.status}>
      <Icon icon={CheckCheck} tone="success" />
      <Text weight="medium" tone="success">
        {t('letters.confirmedAt', { time: formatDate(receipt.confirmedAt, 'dateAndTime') })}
      </Text>
    </HStack>
  ) : (
    <Button
      icon={Check}
      label={t('letters.confirm')}
      onPress={confirmAction.run}
      isLoading={confirmAction.isPending}
      disabled={!isOnline}
      fills
    />
  );
  return (
    <>
      <ScrollContent>
        <VStack gap="xl">
          <LetterContent letter={letter} />
          <ChildNamesPrompt classId={classId} />
        </VStack>
      </ScrollContent>
      {needsConfirm && letter.isOpen && <Hint text={t(isOnline ? 'letters.confirmHint' : 'letters.confirmOffline')} />}
      {(backButton || needsConfirm) && (
        <ActionBar>
          {backButton}
          {needsConfirm && confirmation}
        </ActionBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({ status: { minHeight: CONTROL_HEIGHT } });
