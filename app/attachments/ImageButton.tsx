import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewProps } from 'react-native';
import { Touchable } from '@/components/common/Touchable';
import type { Schemas } from '@/services/api/types';
import { Thumbnail } from './Thumbnail';

interface ImageButtonProps {
  attachment: Schemas['AttachmentSummary'];
  onLongPress?: () => void;
  /** Gives the size. */
  style: ViewProps['style'];
}

/** A thumbnail that opens the viewer. */
export function ImageButton({ attachment: { id, name }, onLongPress, style }: ImageButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      label={t('attachments.open', { name })}
      onPress={() => navigation.navigate('ImageViewer', { attachmentId: id })}
      onLongPress={onLongPress}
      style={style}
    >
      <Thumbnail attachmentId={id} name={name} style={StyleSheet.absoluteFill} />
    </Touchable>
  );
}
