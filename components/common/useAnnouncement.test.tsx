import { NavigationContext } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useAnnouncement } from './useAnnouncement';

it('announces nothing from a screen that is not focused', async () => {
  function UnfocusedScreen({ children }) {
    return <NavigationContext value={{ isFocused: () => false }}>{children}</NavigationContext>;
  }

  await renderHook(() => useAnnouncement('That did not work'), { wrapper: UnfocusedScreen });

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
