import { copyText } from './copyText';
import type { TextSharing } from './types';

function ignoreCancellation(error: unknown): void {
  if (!(error instanceof DOMException && error.name === 'AbortError')) {
    throw error;
  }
}

export const textSharing: TextSharing = {
  copyText,
  async shareText(text) {
    if (!('share' in navigator)) {
      await copyText(text);
      return 'copied';
    }
    await navigator.share({ text }).catch(ignoreCancellation);
    return 'presented';
  },
};
