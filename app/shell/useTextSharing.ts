import { useTranslation } from 'react-i18next';
import { useServices } from '@/stores/services';
import { showToast } from '@/stores/toast';
import { showErrorToast } from './errorMessages';

interface TextSharingActions {
  copyText: (text: string) => void;
  shareText: (text: string) => void;
}

/** Copies or shares text, and confirms a copy in a toast. */
export function useTextSharing(): TextSharingActions {
  const { t } = useTranslation();
  const { textSharing } = useServices();
  const confirmCopy = (): void => showToast({ message: t('common.copied') });
  return {
    copyText: (text) => void textSharing.copyText(text).then(confirmCopy, showErrorToast),
    shareText: (text) =>
      void textSharing.shareText(text).then((outcome) => outcome === 'copied' && confirmCopy(), showErrorToast),
  };
}
