import type { UserContext } from '../dependencies.ts';
import { getRow } from '../sync/collection.ts';
import { applyEdit, buildAuthorship, type Deletion } from '../sync/editable.ts';
import { writeRecord } from '../sync/runWrite.ts';
import { noteCollection } from './collections.ts';
import type { NewNote, Note, NotePatch } from './schemas.ts';

export function createNote(context: UserContext, input: NewNote): Promise<Note> {
  const { userId } = context;
  return writeRecord(context, noteCollection, [userId], (write) =>
    write.insert(noteCollection, { ...input, scopeId: userId, ...buildAuthorship(userId, write.now) }),
  );
}

export function editNote(context: UserContext, noteId: string, edit: NotePatch | Deletion): Promise<Note> {
  return writeRecord(context, noteCollection, [context.userId], async (write, access) =>
    applyEdit(write, access, noteCollection, await getRow(write.tx, noteCollection, noteId), edit),
  );
}
