import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { setPreferences, usePreferences } from '@/stores/preferences';

/**
 * A link can open another class on top of an editor. Returning to a screen restores the class that it showed,
 * so that an editor saves to its own class. The tabs follow the active class instead.
 */
export function usePinnedClass(): void {
  const navigation = useNavigation();
  const followsActiveClass = useRoute().name === 'Tabs';

  useEffect(() => {
    if (followsActiveClass) {
      return;
    }
    let pinnedClassId = usePreferences.getState().activeClassId;
    const unsubscribe = usePreferences.subscribe(({ activeClassId }) => {
      if (navigation.isFocused()) {
        pinnedClassId = activeClassId;
      }
    });
    const removeFocusListener = navigation.addListener('focus', () => {
      if (pinnedClassId !== null && pinnedClassId !== usePreferences.getState().activeClassId) {
        setPreferences({ activeClassId: pinnedClassId });
      }
    });
    return () => {
      unsubscribe();
      removeFocusListener();
    };
  }, [followsActiveClass, navigation]);
}
