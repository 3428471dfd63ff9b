import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has VoiceOver and TalkBack read `message` when it changes. Browsers read the `alert` and `status` roles instead. */
export function useAnnouncement(message: string | undefined): void {
  // Undefined outside a screen, as for a toast.
  const navigation = use(NavigationContext);
  useEffect(() => {
    const isVisible = navigation?.isFocused() ?? true;
    if (message && isVisible) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, navigation]);
}
