import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Spinner } from '@/components/common/Spinner';
import { Touchable } from '@/components/common/Touchable';
import { useSurfaceStyles } from '@/components/common/useSurfaceStyles';
import { ROW_HEIGHT, SPACING } from '@/constants/layout';
import type { Schemas } from '@/services/api/types';
import { useFileTransfers } from '@/stores/files';
import { useIsOnline } from '@/stores/records';
import { useServices } from '@/stores/services';
import { useAsyncAction } from '../shell/useAsyncAction';
import { AttachmentLabel } from './AttachmentLabel';
import { getAttachmentPath, showDownloadError } from './downloads';
import { ImageButton } from './ImageButton';

const MAX_IMAGE_EDGE = 232;
const MIN_IMAGE_EDGE = 112;

interface AttachmentViewProps {
  attachment: Schemas['AttachmentSummary'];
  onLongPress?: () => void;
}

function FileButton({ attachment, onLongPress }: AttachmentViewProps): ReactElement {
  const { t } = useTranslation();
  const { surface } = useSurfaceStyles();
  const { files } = useServices();
  const { downloadFile } = useFileTransfers();
  const isOnline = useIsOnline();
  const { id, name } = attachment;
  const openAction = useAsyncAction(
    async () => files.openFile(await downloadFile(getAttachmentPath(id, 'content'), name)),
    showDownloadError,
  );
  return (
    <Touchable
      label={null}
      accessibilityHint={t('attachments.open', { name })}
      onPress={() => openAction.run()}
      onLongPress={onLongPress}
      aria-busy={openAction.isPending}
      style={[surface, styles.file]}
    >
      <AttachmentLabel attachment={attachment} status={isOnline ? undefined : t('attachments.offline')} />
      {openAction.isPending ? <Spinner /> : <Icon icon={isOnline ? Download : CloudOff} size={20} />}
    </Touchable>
  );
}

/** An inline picture that opens the viewer, or a row that opens the file in the system's viewer. */
export function AttachmentView(props: AttachmentViewProps): ReactElement {
  const { id, image } = props.attachment;
  if (!image) {
    return <FileButton key={id} {...props} />;
  }
  const scale = MAX_IMAGE_EDGE / Math.max(image.width, image.height);
  const scaleEdge = (edge: number): number => Math.max(MIN_IMAGE_EDGE, Math.round(edge * scale));
  const size = { width: scaleEdge(image.width), height: scaleEdge(image.height) };
  return <ImageButton {...props} style={[styles.image, size]} />;
}

const styles = StyleSheet.create({
  image: { maxWidth: '100%', alignSelf: 'flex-start' },
  file: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
});
