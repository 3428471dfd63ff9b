import { Image, type ImageProps } from 'expo-image';
import { useMemo, type ReactElement } from 'react';
import { useServices } from '@/stores/services';
import { useSession } from '@/stores/session';
import { getAttachmentPath, type AttachmentVariant } from './downloads';

interface AttachmentImageProps extends Pick<ImageProps, 'style' | 'contentFit' | 'alt' | 'onLoad' | 'onError'> {
  attachmentId: string;
  variant: AttachmentVariant;
}

export function AttachmentImage({
  attachmentId,
  variant,
  alt = '',
  ...imageProps
}: AttachmentImageProps): ReactElement {
  const { token } = useSession();
  const uri = useServices().apiUrl + getAttachmentPath(attachmentId, variant);
  // On the web, expo-image fetches again whenever the identity of `source` changes.
  const source = useMemo(() => ({ uri, headers: { Authorization: `Bearer ${token}` } }), [token, uri]);
  // The key keeps a recycled list row from showing its previous image.
  return <Image key={uri} source={source} accessibilityLabel={alt} cachePolicy="memory-disk" {...imageProps} />;
}
