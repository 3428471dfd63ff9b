import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef } from 'react';
import { i18n } from '@/locales/i18n';
import { requestConfirmation } from '@/stores/dialog';
import { useUnloadWarning } from './browserPage';

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('common.discardTitle'),
    message: i18n.t('common.discardMessage'),
    confirmLabel: i18n.t('common.discard'),
    cancelLabel: i18n.t('common.keepEditing'),
    isDestructive: true,
  });
}

/** Asks before the screen closes with unsaved changes. Call the returned function after saving, before leaving. */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  async function handleRemoval(action: NavigationAction): Promise<void> {
    if (isSavedRef.current || (await confirmDiscard())) {
      navigation.dispatch(action);
    }
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => void handleRemoval(data.action));
  useUnloadWarning(hasUnsavedChanges);

  return function markSaved() {
    isSavedRef.current = true;
  };
}
