import Camera from 'lucide-react-native/icons/camera';
import Cloud from 'lucide-react-native/icons/cloud';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { useNextcloudLink } from '@/stores/nextcloud';
import { NextcloudPickerSheet } from '../../nextcloud/NextcloudPickerSheet';
import { UploadStorageSwitch } from '../../nextcloud/UploadStorageSwitch';
import type { AttachmentDraft } from '../useAttachmentDraft';
import { useSourceActions } from './useSourceActions';

export type SourceMenu = 'all' | 'photo' | 'nextcloud' | 'closed';

interface SourceSheetProps {
  draft: AttachmentDraft;
  menu: SourceMenu;
  onMenuChange: (menu: SourceMenu) => void;
}

export function SourceSheet({ draft, menu, onMenuChange }: SourceSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const link = useNextcloudLink();
  const { takePhoto, pickPhotos, pickDocuments } = useSourceActions(draft);
  const handleClose = (): void => onMenuChange('closed');

  function closeAndRun(action: () => void): void {
    handleClose();
    action();
  }

  if (menu === 'closed') {
    return null;
  }
  if (menu === 'nextcloud') {
    return (
      <NextcloudPickerSheet
        onSelect={(file) => closeAndRun(() => draft.addSources([{ type: 'nextcloud', file }]))}
        onClose={handleClose}
      />
    );
  }
  return (
    <Sheet title={t('attachments.attach')} description={t('attachments.sourceHint')} onClose={handleClose}>
      <Row icon={Camera} title={t('attachments.takePhoto')} onPress={() => closeAndRun(takePhoto)} />
      <Row icon={Images} title={t('attachments.choosePhoto')} onPress={() => closeAndRun(pickPhotos)} />
      {menu === 'all' && (
        <>
          <Row icon={Paperclip} title={t('attachments.chooseFile')} onPress={() => closeAndRun(pickDocuments)} />
          <Row icon={Cloud} title={t('attachments.fromNextcloud')} onPress={() => onMenuChange('nextcloud')} />
        </>
      )}
      {link && <UploadStorageSwitch link={link} />}
    </Sheet>
  );
}
