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

/**
 * Asks before the screen closes with unsaved changes. Call the returned function after saving, before leaving.
 * While `onBack` is set, going back calls it instead of closing the screen.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean, onBack?: () => void): () => void {
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  async function handleRemoval(action: NavigationAction): Promise<void> {
    const isBackAction = action.type === 'GO_BACK' || action.type === 'POP';
    if (onBack && isBackAction && !isSavedRef.current) {
      onBack();
    } else if (!hasUnsavedChanges || isSavedRef.current || (await confirmDiscard())) {
      navigation.dispatch(action);
    }
  }

  usePreventRemove(hasUnsavedChanges || onBack !== undefined, ({ data }) => void handleRemoval(data.action));
  useUnloadWarning(hasUnsavedChanges);

  return function markSaved() {
    isSavedRef.current = true;
  };
}

/** For a later step of a screen: the Back button and the system's and browser's back actions call `onBack`. */
export function useStepBack(onBack: () => void): void {
  useDiscardGuard(false, onBack);
}
