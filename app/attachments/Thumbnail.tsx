import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/stores/theme';
import { AttachmentImage } from './AttachmentImage';

interface ThumbnailProps {
  attachmentId: string;
  /** Gives the size. */
  style: ViewProps['style'];
  onError?: () => void;
}

/** Shows an icon until the image covers it. */
export function Thumbnail({ attachmentId, style, onError }: ThumbnailProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Icon icon={ImageIcon} tone="textMuted" />
      <AttachmentImage
        attachmentId={attachmentId}
        variant="thumbnail"
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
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
}));
