import { useNavigation } from '@react-navigation/native';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewProps } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useSurfaceStyles } from '@/components/common/useSurfaceStyles';
import { SPACING } from '@/constants/layout';
import type { Schemas } from '@/services/api/types';
import { useIsOnline } from '@/stores/records';
import { Thumbnail } from './Thumbnail';

interface ImageButtonProps {
  attachment: Schemas['AttachmentSummary'];
  onLongPress?: () => void;
  /** Gives the size. */
  style: ViewProps['style'];
}

function ThumbnailFailure({ name, reason }: { name: string; reason: string }): ReactElement {
  const { surface } = useSurfaceStyles();
  return (
    <VStack gap="xs" isCentered style={[surface, StyleSheet.absoluteFill, styles.failure]}>
      <Icon icon={ImageOff} tone="textMuted" />
      <Text variant="secondary" weight="medium" align="center" numberOfLines={2}>
        {name}
      </Text>
      <Text variant="caption" tone="textMuted" align="center">
        {reason}
      </Text>
    </VStack>
  );
}

/** A thumbnail that opens the viewer. A failed load is repeated when the connection changes. */
export function ImageButton({ attachment: { id, name }, onLongPress, style }: ImageButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [failedLoad, setFailedLoad] = useState<{ id: string; isOnline: boolean }>();
  if (failedLoad && (failedLoad.id !== id || failedLoad.isOnline !== isOnline)) {
    setFailedLoad(undefined);
  }
  return (
    <Touchable
      label={failedLoad ? null : t('attachments.open', { name })}
      onPress={() => navigation.navigate('ImageViewer', { attachmentId: id })}
      onLongPress={onLongPress}
      style={style}
    >
      {failedLoad ? (
        <ThumbnailFailure name={name} reason={t(isOnline ? 'attachments.noPreview' : 'attachments.offline')} />
      ) : (
        <Thumbnail attachmentId={id} onError={() => setFailedLoad({ id, isOnline })} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({ failure: { padding: SPACING.xs, overflow: 'hidden' } });
