import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '@/stores/dialog';
import { useUnloadWarning } from './browserPage';

/** Asks before the screen closes with unsaved changes. Call the returned function after saving, before leaving. */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  async function handleRemoval(action: NavigationAction): Promise<void> {
    const mayLeave =
      isSavedRef.current ||
      (await requestConfirmation({
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      }));
    if (mayLeave) {
      navigation.dispatch(action);
    }
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => void handleRemoval(data.action));
  useUnloadWarning(hasUnsavedChanges);

  return function markSaved() {
    isSavedRef.current = true;
  };
}
