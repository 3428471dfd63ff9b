import { STUDENT_ROLES } from '../classes/roles.ts';
import type { UserContext } from '../dependencies.ts';
import { ValidationError } from '../http/errors.ts';
import { requireRole } from '../sync/access.ts';
import { selectRowsById } from '../sync/collection.ts';
import { writeRecord } from '../sync/runWrite.ts';
import { chatReadStateCollection } from './collections.ts';
import { selectLastSequence } from './messages.ts';
import type { ChatReadState } from './schemas.ts';

/** Never moves the marker back, because a device that was offline can report an old position. */
export function markChatRead(context: UserContext, classId: string, lastReadSequence: number): Promise<ChatReadState> {
  const { userId } = context;
  // Every reader calls this for every message, so it leaves the class unlocked. A marker that races a removal is harmless.
  return writeRecord(context, chatReadStateCollection, [userId], async (write, access) => {
    requireRole(access, classId, STUDENT_ROLES);
    const lastSequence = await selectLastSequence(write.tx, classId);
    if (lastReadSequence > lastSequence) {
      throw new ValidationError(`lastReadSequence ${lastReadSequence} exceeds lastSequence ${lastSequence}`);
    }
    const [readState] = await selectRowsById(write.tx, chatReadStateCollection, userId, [classId]);
    if (readState && readState.lastReadSequence >= lastReadSequence) {
      return readState;
    }
    return write.upsert(chatReadStateCollection, { id: classId, scopeId: userId, lastReadSequence });
  });
}
