import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { RADIUS, SPACING } from '@/constants/layout';
import { useIsOnline } from '@/stores/records';
import { createThemedStyles } from '@/stores/theme';
import { AttachmentImage } from './AttachmentImage';

interface ThumbnailProps {
  attachmentId: string;
  /** Shown when the image cannot be loaded. Omit it where the name is beside the thumbnail. */
  name?: string;
  /** Gives the size. */
  style: ViewProps['style'];
}

/** Shows an icon until the image covers it. A failed load is repeated when the connection returns. */
export function Thumbnail({ attachmentId, name, style }: ThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [failedLoad, setFailedLoad] = useState<{ attachmentId: string; isOnline: boolean }>();
  if (failedLoad && (failedLoad.attachmentId !== attachmentId || failedLoad.isOnline !== isOnline)) {
    setFailedLoad(undefined);
  }
  return (
    <View aria-hidden style={[styles.frame, failedLoad && styles.failedFrame, style]}>
      <Icon icon={failedLoad ? ImageOff : ImageIcon} tone="textMuted" />
      {!failedLoad && (
        <AttachmentImage
          attachmentId={attachmentId}
          variant="thumbnail"
          onError={() => setFailedLoad({ attachmentId, isOnline })}
          style={StyleSheet.absoluteFill}
        />
      )}
      {failedLoad && name !== undefined && (
        <>
          <Text variant="secondary" weight="medium" align="center" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" tone="textMuted" align="center">
            {t(isOnline ? 'attachments.noPreview' : 'attachments.offline')}
          </Text>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.divider,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  failedFrame: { gap: 2, padding: SPACING.sm, backgroundColor: theme.surface },
}));
