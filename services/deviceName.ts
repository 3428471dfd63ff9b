import { Platform } from 'react-native';

/** Names the kind of device, never its owner's name for it, for the list of signed-in devices. */
export function getDeviceName(): string {
  switch (Platform.OS) {
    case 'ios':
      return Platform.isPad ? 'iPad' : 'iPhone';
    case 'android':
      return `Android (${Platform.constants.Model})`;
    default:
      return `Browser (${/iPhone|iPad|Android|Windows|Mac|CrOS|Linux(?!; Android)/.exec(navigator.userAgent)?.[0] ?? 'Web'})`;
  }
}
