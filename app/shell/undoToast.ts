import { i18n } from '@/locales/i18n';
import { showToast } from '@/stores/toast';
import { showErrorToast } from './errorMessages';

export function showUndoToast(message: string, undoChange: () => Promise<unknown>): void {
  showToast({
    message,
    action: { label: i18n.t('common.undo'), onPress: () => void undoChange().catch(showErrorToast) },
  });
}
