import { useEffect } from 'react';
import { advanceReadMarker } from '@/stores/chat';
import { useActiveClass } from '@/stores/classes';
import { useIsScreenVisible } from '../useIsScreenVisible';

/** Marks the messages up to `sequence` as read. A component of its own, so that a focus change does not render the list. */
export function ReadMarkerEffect({ sequence }: { sequence: number | undefined }): null {
  const { classId } = useActiveClass();
  const isVisible = useIsScreenVisible();
  useEffect(() => {
    if (isVisible && sequence !== undefined) {
      advanceReadMarker(classId, sequence);
    }
  }, [classId, isVisible, sequence]);
  return null;
}
