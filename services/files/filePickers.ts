import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { CameraPermissionError, type FilePickers, type PickedFile } from './types';

const DEFAULT_PHOTO_NAME = 'IMG.jpg';

const PHOTO_OPTIONS: ImagePickerOptions = {
  mediaTypes: 'images',
  // The server cannot decode HEIC. A `quality` below 1 makes Android deliver JPEG, and the mode does so on iOS.
  quality: 0.8,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

/** The pickers' own size is optional and can predate compression, so `getSizeBytes` measures each file. */
export function createFilePickers(getSizeBytes: (uri: string) => Promise<number>): FilePickers {
  async function buildPickedFile(uri: string, name: string): Promise<PickedFile> {
    return { uri, name, sizeBytes: await getSizeBytes(uri) };
  }

  function convertPhotos({ assets }: ImagePickerResult): Promise<PickedFile[]> {
    return Promise.all((assets ?? []).map(({ uri, fileName }) => buildPickedFile(uri, fileName ?? DEFAULT_PHOTO_NAME)));
  }

  return {
    async pickDocuments({ mimeTypes, allowsMultiple } = {}) {
      const { assets } = await getDocumentAsync({ type: mimeTypes, multiple: allowsMultiple, base64: false });
      return Promise.all((assets ?? []).map(({ uri, name }) => buildPickedFile(uri, name)));
    },
    async pickPhotos(maxCount) {
      const selection = { allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount };
      return convertPhotos(await launchImageLibraryAsync({ ...PHOTO_OPTIONS, ...selection }));
    },
    async takePhoto() {
      const { granted } = await requestCameraPermissionsAsync();
      if (!granted) {
        throw new CameraPermissionError();
      }
      return convertPhotos(await launchCameraAsync(PHOTO_OPTIONS));
    },
  };
}
