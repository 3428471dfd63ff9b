import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { useDialogStore } from '@/stores/dialog';

export function DialogHost(): ReactElement | null {
  const { t } = useTranslation();
  const dialog = useDialogStore((state) => state.dialog);
  if (!dialog) {
    return null;
  }
  const handleCancel = (): void => dialog.onAnswer(false);
  const actions = (
    <>
      <Button
        label={dialog.confirmLabel}
        variant={dialog.isDestructive ? 'danger' : 'primary'}
        onPress={() => dialog.onAnswer(true)}
      />
      <Button
        label={dialog.cancelLabel ?? t('common.cancel')}
        variant={dialog.isDestructive ? 'primary' : 'outline'}
        onPress={handleCancel}
      />
    </>
  );
  return (
    <Sheet title={dialog.title} onClose={handleCancel} actions={actions}>
      <Text tone="textMuted">{dialog.message}</Text>
    </Sheet>
  );
}
