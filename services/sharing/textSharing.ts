import { Share } from 'react-native';
import { copyText } from './copyText';
import type { TextSharing } from './types';

export const textSharing: TextSharing = {
  copyText,
  async shareText(text) {
    await Share.share({ message: text });
    return 'presented';
  },
};
