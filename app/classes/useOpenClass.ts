import { useEffect, useEffectEvent, useState } from 'react';
import { useResetToStart } from '@/components/ui/BackButton';
import { setPreferences } from '@/stores/preferences';

/** Returns a function that makes a class the active one and shows its Overview, or the picker if it is not cached. */
export function useOpenClass(): (classId: string) => void {
  const [openedClassId, setOpenedClassId] = useState<string>();
  const resetToStart = useEffectEvent(useResetToStart());

  // The tabs exist only after the navigator has rendered with the active class, so the reset waits for that render.
  useEffect(() => {
    if (openedClassId !== undefined) {
      resetToStart();
    }
  }, [openedClassId]);

  return (classId) => {
    setPreferences({ activeClassId: classId });
    setOpenedClassId(classId);
  };
}
