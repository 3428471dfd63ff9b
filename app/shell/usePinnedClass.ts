import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { setPreferences, usePreferences } from '@/stores/preferences';

/** A notification can open another class on top of an editor. Returning restores the class that the editor saves to. */
export function usePinnedClass(): void {
  const [activeClassId] = useState(usePreferences.getState().activeClassId);
  useFocusEffect(
    useCallback(() => {
      if (usePreferences.getState().activeClassId !== activeClassId) {
        setPreferences({ activeClassId });
      }
    }, [activeClassId]),
  );
}
