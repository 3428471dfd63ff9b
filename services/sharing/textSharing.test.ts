import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import { textSharing } from './textSharing';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

it('shares a link as `message`, because Android ignores `url`', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await textSharing.shareText('https://app.example.org/join/K7MP4XRD');

  expect(share).toHaveBeenCalledWith({ message: 'https://app.example.org/join/K7MP4XRD' });
});

it('rejects when the clipboard does not accept the text', async () => {
  setStringAsync.mockResolvedValue(false);

  await expect(textSharing.copyText('K7MP4XRD')).rejects.toThrow('The clipboard rejected the write');
});
