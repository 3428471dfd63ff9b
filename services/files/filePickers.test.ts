import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { createFilePickers } from './filePickers';
import { CameraPermissionError } from './types';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const pickers = createFilePickers(async () => 2048);

it("measures a document instead of trusting the picker's size", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///a.pdf', name: 'a.pdf', size: 1 }] });

  expect(await pickers.pickDocuments()).toEqual([{ uri: 'file:///a.pdf', name: 'a.pdf', sizeBytes: 2048 }]);
});

it('returns no file when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickers.pickDocuments()).toEqual([]);
});

it('names a photo that the camera left unnamed', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///1.jpg', fileName: null }] });

  expect(await pickers.takePhoto()).toMatchObject([{ name: 'IMG.jpg' }]);
});

it('rejects when the camera permission is denied', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(pickers.takePhoto()).rejects.toThrow(CameraPermissionError);
});
