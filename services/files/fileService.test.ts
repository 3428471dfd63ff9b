import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fileService } from './fileService';

// expo-file-system runs on the in-memory file system that it ships for Jest.
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-image', () => ({ Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PDF = { name: 'Blatt 1.pdf', mime: 'application/pdf', bytes: new Uint8Array([1, 2, 3]) };

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

beforeEach(() => shareAsync.mockClear());

it('shares a file that holds the downloaded bytes', async () => {
  await fileService.shareFile(PDF);

  expect([...(await getSharedFile().bytes())]).toEqual([1, 2, 3]);
});

it.each(['Übung 1.pdf', 'Nr. #3.pdf', '100% richtig.pdf', 'a%20b.pdf'])(
  'shares %s under its own name',
  async (name) => {
    await fileService.shareFile({ ...PDF, name });

    expect(getSharedFile().name).toBe(name);
  },
);

it('opens a file of a known type in the system viewer', async () => {
  const previewFile = jest.spyOn(File.prototype, 'preview');

  await fileService.openFile(PDF);

  expect(previewFile).toHaveBeenCalledWith({ mimeType: 'application/pdf', title: 'Blatt 1.pdf' });
});

it('hands a file of an unknown type to the share sheet instead of a viewer', async () => {
  await fileService.openFile({ ...PDF, name: 'page.html', mime: 'application/octet-stream' });

  expect(getSharedFile().name).toBe('page.html');
});

it.each(['Downloads', 'DocumentPicker', 'ImagePicker'])('clears the cache directory %s', async (directoryName) => {
  const file = new File(Paths.cache, directoryName, 'photo.jpg');
  file.create({ intermediates: true });

  await fileService.clearCache();

  expect(file.exists).toBe(false);
});

// iOS keeps the server's spelling of a header name, and HTTP/2 sends it in lower case.
it.each(['Content-Type', 'content-type'])('reads the header %s of an upload response', async (headerName) => {
  jest
    .spyOn(File.prototype, 'upload')
    .mockResolvedValue({ status: 413, headers: { [headerName]: 'application/json' }, body: '{}' });

  const response = await fileService.uploadFile({ url: 'https://api.example.org', file: { uri: 'file:///a.pdf' } });

  expect(response).toEqual({ status: 413, contentType: 'application/json', body: '{}' });
});
