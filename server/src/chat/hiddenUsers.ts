import { memberCollection } from '../classes/collections.ts';
import { STUDENT_ROLES } from '../classes/roles.ts';
import type { UserContext } from '../dependencies.ts';
import { NotFoundError, ValidationError } from '../http/errors.ts';
import { requireRole } from '../sync/access.ts';
import { selectRowsById } from '../sync/collection.ts';
import { writeRecord } from '../sync/runWrite.ts';
import { chatHiddenUserCollection } from './collections.ts';
import type { ChatHiddenUser } from './schemas.ts';

/** `userId` must be a current or former member of `classId`. The choice then holds in every class that the two share. */
export function setUserHidden(
  context: UserContext,
  classId: string,
  userId: string,
  isHidden: boolean,
): Promise<ChatHiddenUser> {
  return writeRecord(context, chatHiddenUserCollection, [classId, context.userId], async (write, access) => {
    requireRole(access, classId, STUDENT_ROLES);
    if (userId === context.userId) {
      throw new ValidationError('userId must not be the id of the caller');
    }
    const [member] = await selectRowsById(write.tx, memberCollection, classId, [userId]);
    if (!member) {
      throw new NotFoundError('Member');
    }
    return write.upsert(chatHiddenUserCollection, { id: userId, scopeId: context.userId, deleted: !isHidden });
  });
}
