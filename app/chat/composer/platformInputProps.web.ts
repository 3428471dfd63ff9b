import type { TextInputProps } from 'react-native';

function isSendShortcut(event: unknown): boolean {
  const isPlainEnter = event instanceof KeyboardEvent && event.key === 'Enter' && !event.shiftKey && !event.isComposing;
  // An on-screen keyboard has no Shift+Enter, so there Enter must start a new line.
  return isPlainEnter && !window.matchMedia('(pointer: coarse)').matches;
}

/** Enter sends and Shift+Enter starts a new line. A textarea would otherwise start two rows high. */
export function getPlatformInputProps(onSend: () => void): TextInputProps {
  return {
    rows: 1,
    onKeyPress(event) {
      if (isSendShortcut(event.nativeEvent)) {
        event.preventDefault();
        onSend();
      }
    },
  };
}
