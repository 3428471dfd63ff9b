import type { TextInputProps } from 'react-native';

/** On a phone, Return starts a new line and only the button sends. */
export function getPlatformInputProps(_onSend: () => void): TextInputProps {
  return { submitBehavior: 'newline' };
}
