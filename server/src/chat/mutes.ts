import { memberCollection } from '../classes/collections.ts';
import type { Queryable } from '../database/database.ts';
import type { UserContext } from '../dependencies.ts';
import { ApiError, NotFoundError } from '../http/errors.ts';
import { requireRole, type ClassAccess } from '../sync/access.ts';
import { selectRowsById } from '../sync/collection.ts';
import { writeRecord } from '../sync/runWrite.ts';
import { chatMuteCollection } from './collections.ts';
import type { ChatMute } from './schemas.ts';

/** A mute has no effect on a member who has since become an admin. */
export async function requireNotMuted(db: Queryable, { classId, userId, role }: ClassAccess): Promise<void> {
  const [mute] = await selectRowsById(db, chatMuteCollection, classId, [userId]);
  if (mute && !mute.deleted && role === 'member') {
    throw new ApiError(403, 'chat_muted', `The caller is muted in classId ${classId}`);
  }
}

export function setMemberMuted(
  context: UserContext,
  classId: string,
  userId: string,
  isMuted: boolean,
): Promise<ChatMute> {
  return writeRecord(context, chatMuteCollection, [classId], async (write, access) => {
    requireRole(access, classId, ['admin']);
    const [member] = await selectRowsById(write.tx, memberCollection, classId, [userId]);
    if (!member || member.deleted) {
      throw new NotFoundError('Member');
    }
    if (isMuted && member.role !== 'member') {
      throw new ApiError(409, 'chat_mute_invalid_role', `role of userId ${userId} is ${member.role}, expected member`);
    }
    return write.upsert(chatMuteCollection, { id: userId, scopeId: classId, deleted: !isMuted });
  });
}
