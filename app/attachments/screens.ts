import { useHasActiveClass } from '../navigation/conditions';
import { ImageViewerScreen } from './viewer/ImageViewerScreen';

export const attachmentsScreens = {
  ImageViewer: { screen: ImageViewerScreen, if: useHasActiveClass, linking: 'pictures/:attachmentId' },
};
