import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/Button';
import { SourceSheet, type SourceMenu } from './draft/SourceSheet';
import { useSourceActions } from './draft/useSourceActions';
import type { AttachmentDraft } from './useAttachmentDraft';

export function AttachButton({ draft, isDisabled }: { draft: AttachmentDraft; isDisabled?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { runIfAttachable } = useSourceActions(draft);
  const [menu, setMenu] = useState<SourceMenu>('closed');
  return (
    <>
      <IconButton
        icon={Paperclip}
        label={t('attachments.attach')}
        onPress={() => runIfAttachable(() => setMenu('all'))}
        disabled={isDisabled}
      />
      <SourceSheet draft={draft} menu={menu} onMenuChange={setMenu} />
    </>
  );
}
