import Camera from 'lucide-react-native/icons/camera';
import Cloud from 'lucide-react-native/icons/cloud';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/common/Icon';
import { HStack, VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { BORDER_WIDTH, RADIUS, ROW_GAP, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { createThemedStyles } from '@/stores/theme';
import { AttachmentDraftList } from './AttachmentDraftList';
import { SourceSheet, type SourceMenu } from './draft/SourceSheet';
import { useSourceActions } from './draft/useSourceActions';
import type { AttachmentDraft } from './useAttachmentDraft';

/** The chosen files of a form, above one button for each source. */
export function AttachmentField({ draft }: { draft: AttachmentDraft }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { runIfAttachable, pickDocuments } = useSourceActions(draft);
  const [menu, setMenu] = useState<SourceMenu>('closed');
  const sources = [
    { icon: Camera, label: t('attachments.photo'), action: () => setMenu('photo') },
    { icon: Paperclip, label: t('attachments.file'), action: pickDocuments },
    { icon: Cloud, label: t('nextcloud.title'), action: () => setMenu('nextcloud') },
  ];
  return (
    <>
      <VStack role="group" aria-label={t('attachments.title')}>
        <AttachmentDraftList draft={draft} />
        <HStack gap="row" wraps>
          {sources.map(({ icon, label, action }) => (
            <Touchable key={label} label={label} onPress={() => runIfAttachable(action)} style={styles.source}>
              <Icon icon={icon} size={18} />
              <Text variant="secondary">{label}</Text>
            </Touchable>
          ))}
        </HStack>
      </VStack>
      <SourceSheet draft={draft} menu={menu} onMenuChange={setMenu} />
    </>
  );
}

const useStyles = createThemedStyles((theme) => ({
  source: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: ROW_GAP,
    paddingHorizontal: SPACING.sm,
    borderWidth: BORDER_WIDTH,
    borderColor: theme.divider,
    borderRadius: RADIUS.control,
  },
}));
