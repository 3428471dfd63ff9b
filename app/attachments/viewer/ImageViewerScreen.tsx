import type { StaticScreenProps } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { Button, IconButton } from '@/components/common/Button';
import { Spinner } from '@/components/common/Spinner';
import { ActionBar, BackBar } from '@/components/ui/ActionBar';
import { BackButton } from '@/components/ui/BackButton';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { RADIUS, SPACING } from '@/constants/layout';
import { unwrapData } from '@/services/api/apiClient';
import { useFileTransfers } from '@/stores/files';
import { useSession } from '@/stores/session';
import { useAsyncAction } from '../../shell/useAsyncAction';
import { useRequest } from '../../shell/useRequest';
import { AttachmentImage } from '../AttachmentImage';
import { getAttachmentPath, showDownloadError } from '../downloads';
import { ImageFailure } from './ImageFailure';
import { useZoom } from './useZoom';

function ImageViewer({ attachmentId, onError }: { attachmentId: string; onError: () => void }): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const { shareDownload } = useFileTransfers();
  const [aspectRatio, setAspectRatio] = useState<number>();
  const { gesture, contentStyle, onFrameLayout, isZoomed, toggleZoom } = useZoom(aspectRatio ?? 1);
  const isLoading = aspectRatio === undefined;

  async function fetchName(): Promise<string> {
    return (await unwrapData(api.GET('/attachments/{id}', { params: { path: { id: attachmentId } } }))).name;
  }
  const { data: name } = useRequest(attachmentId, fetchName);
  const shareAction = useAsyncAction(
    async () => shareDownload(getAttachmentPath(attachmentId, 'content'), name ?? (await fetchName())),
    showDownloadError,
  );

  const footer = (
    <ActionBar>
      <BackButton />
      <IconButton
        icon={isZoomed ? ZoomOut : ZoomIn}
        label={t(isZoomed ? 'attachments.zoomOut' : 'attachments.zoomIn')}
        onPress={toggleZoom}
      />
      <Button
        icon={Download}
        label={t('attachments.share')}
        onPress={shareAction.run}
        isLoading={shareAction.isPending}
        fills
      />
    </ActionBar>
  );
  const imageProps = { attachmentId, contentFit: 'contain', style: StyleSheet.absoluteFill } as const;
  return (
    <Screen
      title={t('attachments.picture')}
      caption={name ?? t('attachments.title')}
      headerAccessory={isLoading && <Spinner />}
      footer={footer}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} onLayout={onFrameLayout} style={styles.frame}>
          <Animated.View style={[styles.content, contentStyle]}>
            {isLoading && <AttachmentImage {...imageProps} variant="thumbnail" />}
            <AttachmentImage
              {...imageProps}
              variant="content"
              alt={name ?? t('attachments.picture')}
              onLoad={({ source }) => setAspectRatio(source.width / source.height)}
              onError={onError}
            />
          </Animated.View>
        </View>
      </GestureDetector>
    </Screen>
  );
}

export function ImageViewerScreen({ route }: StaticScreenProps<{ attachmentId: string }>): ReactElement {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  const { attachmentId } = route.params;
  if (!hasFailed) {
    return <ImageViewer key={attachmentId} attachmentId={attachmentId} onError={() => setHasFailed(true)} />;
  }
  return (
    <Screen title={t('attachments.picture')} footer={<BackBar />}>
      <ScrollContent>
        <ImageFailure attachmentId={attachmentId} onRetry={() => setHasFailed(false)} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginBottom: SPACING.sm, borderRadius: RADIUS.control, overflow: 'hidden' },
  // Without pointer events, a browser cannot start dragging the image instead of panning it.
  content: { flex: 1, pointerEvents: 'none' },
});
