import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { STUDENT_ROLES } from '../classes/roles.ts';
import { getFirstRow } from '../database/database.ts';
import type { UserContext } from '../dependencies.ts';
import type { NextcloudFileReference } from '../nextcloud/fileReference.ts';
import { loadAccess, requireRole } from '../sync/access.ts';
import { runWrite } from '../sync/runWrite.ts';
import { setFileRetention } from './cleanup.ts';
import { createThumbnail } from './images.ts';
import { requireCloudQuota } from './limits.ts';
import type { SanitizedFile } from './sanitizeFile.ts';
import { attachmentSchema, type Attachment } from './schemas.ts';
import { getFileKey } from './storage/fileKeys.ts';
import { attachments, storedFiles } from './tables.ts';

const MAX_UPLOAD_HOURS = 1;

/** Stores `file` as an unattached upload. With `nextcloudFile`, the content stays there and only a thumbnail is kept. */
export async function createAttachment(
  context: UserContext,
  classId: string,
  { path, ...metadata }: SanitizedFile,
  nextcloudFile?: NextcloudFileReference,
): Promise<Attachment> {
  const { db, clock, fileStorage, userId } = context;
  const id = randomUUID();
  const storage = nextcloudFile ? 'nextcloud' : 'cloud';

  await db.insert(storedFiles).values({ id, retainedUntil: addHours(clock.now(), MAX_UPLOAD_HOURS) });
  if (storage === 'cloud') {
    await fileStorage.putFile(getFileKey(id, 'content'), path);
  }
  if (metadata.image) {
    const thumbnailPath = `${path}-thumbnail`;
    await createThumbnail(path, thumbnailPath);
    await fileStorage.putFile(getFileKey(id, 'thumbnail'), thumbnailPath);
  }

  // Role and quota are checked again under the locks, because both can change during a transfer.
  return runWrite(context, [classId, userId], async ({ tx, now }) => {
    requireRole(await loadAccess(tx, userId), classId, STUDENT_ROLES);
    if (storage === 'cloud') {
      await requireCloudQuota(tx, userId, metadata.sizeBytes);
    }
    const rows = await tx
      .insert(attachments)
      .values({ ...metadata, id, ownerId: userId, classId, scopeId: classId, storage, nextcloudFile, createdAt: now })
      .returning();
    await setFileRetention(tx, id, null);
    return attachmentSchema.parse(getFirstRow(rows));
  });
}
