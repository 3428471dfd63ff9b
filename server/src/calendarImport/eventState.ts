import { createHash } from 'node:crypto';
import type { EventState } from './tables.ts';

/** Returns the fields that an import compares and an undo restores, always in the same order. */
export function pickEventState({ title, description, location, allDay, start, end, deleted }: EventState): EventState {
  return { title, description, location, allDay, start, end, deleted };
}

export function hashEventState(event: EventState): string {
  return createHash('sha256')
    .update(JSON.stringify(pickEventState(event)))
    .digest('base64url');
}
