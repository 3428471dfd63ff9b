import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { CameraPermissionError, type PickedFile } from '@/services/files/types';
import { useNextcloudLink } from '@/stores/nextcloud';
import { useIsOnline } from '@/stores/records';
import { useServices } from '@/stores/services';
import { getErrorMessage, translateErrorCode } from '../../shell/errorMessages';
import type { AttachmentDraft } from '../useAttachmentDraft';

interface SourceActions {
  /** Runs `action` if a file can be added now, and otherwise says why not. */
  runIfAttachable: (action: () => void) => void;
  takePhoto: () => void;
  pickPhotos: () => void;
  pickDocuments: () => void;
}

export function useSourceActions(draft: AttachmentDraft): SourceActions {
  const { t } = useTranslation();
  const { files } = useServices();
  const isOnline = useIsOnline();
  const storage = useNextcloudLink()?.storesUploads ? 'nextcloud' : 'cloud';

  function handlePickerError(error: unknown): void {
    if (error instanceof CameraPermissionError) {
      const action = { label: t('attachments.openSettings'), onPress: () => void Linking.openSettings() };
      draft.setNotice({ message: t('attachments.cameraDenied'), action });
    } else {
      draft.setNotice({ message: getErrorMessage(error) });
    }
  }

  function addFiles(selection: Promise<PickedFile[]>): void {
    selection.then(
      (pickedFiles) => draft.addSources(pickedFiles.map((file) => ({ type: 'device', file, storage }))),
      handlePickerError,
    );
  }

  /** Cameras name their files with a random id. */
  async function takeNamedPhoto(): Promise<PickedFile[]> {
    return (await files.takePhoto()).map((file) => ({ ...file, name: `${t('attachments.photo')}.jpg` }));
  }

  function runIfAttachable(action: () => void): void {
    if (!isOnline) {
      draft.setNotice({ message: translateErrorCode('network') });
    } else if (draft.remainingCount === 0) {
      draft.reportCountLimit();
    } else {
      action();
    }
  }

  return {
    runIfAttachable,
    takePhoto: () => addFiles(takeNamedPhoto()),
    pickPhotos: () => addFiles(files.pickPhotos(draft.remainingCount)),
    pickDocuments: () => addFiles(files.pickDocuments({ allowsMultiple: draft.remainingCount > 1 })),
  };
}
