import { useState, type ReactElement } from 'react';
import type { EventContent } from '@/domain/events';
import { hasErrorCode } from '@/services/api/errors';
import type { Schemas } from '@/services/api/types';
import { useEvent } from '@/stores/events';
import { showErrorToast } from '../shell/errorMessages';
import { useAsyncAction } from '../shell/useAsyncAction';
import { ConflictSheet } from '../sync/ConflictSheet';
import { useEventDescriber } from './useEventDescriber';

interface EventEdit {
  changes: Partial<EventContent>;
  isDeletion?: boolean;
  /** Sends the edit on top of `base` and leaves the screen. It runs again if the user reapplies the edit. */
  apply: (base: Schemas['Event']) => Promise<void>;
  /** Called when the user keeps the other version. */
  onDiscard?: () => void;
}

interface EventConflict {
  /** Applies `edit`, and opens the conflict sheet if someone else has changed the event since `base`. */
  submitEdit: (base: Schemas['Event'], edit: EventEdit) => Promise<void>;
  conflictSheet: ReactElement | undefined;
}

export function useEventConflict(eventId: string): EventConflict {
  const describer = useEventDescriber();
  const currentEvent = useEvent(eventId);
  const [rejectedEdit, setRejectedEdit] = useState<EventEdit>();
  const closeSheet = (): void => setRejectedEdit(undefined);

  async function submitEdit(base: Schemas['Event'], edit: EventEdit): Promise<void> {
    try {
      await edit.apply(base);
      closeSheet();
    } catch (error) {
      if (!hasErrorCode(error, 'version_conflict')) {
        throw error;
      }
      setRejectedEdit(edit);
    }
  }

  const reapplyAction = useAsyncAction(submitEdit, (error) => {
    closeSheet();
    showErrorToast(error);
  });

  function handleDiscard(): void {
    closeSheet();
    rejectedEdit?.onDiscard?.();
  }

  const conflictSheet = rejectedEdit && currentEvent && (
    <ConflictSheet
      describer={describer}
      currentRecord={currentEvent}
      changes={rejectedEdit.changes}
      isDeletion={rejectedEdit.isDeletion}
      isApplying={reapplyAction.isPending}
      onApply={() => reapplyAction.run(currentEvent, rejectedEdit)}
      onDiscard={handleDiscard}
      onClose={closeSheet}
    />
  );
  return { submitEdit, conflictSheet };
}
