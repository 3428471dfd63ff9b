import { createWriteStream } from 'node:fs';
import { posix } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { STUDENT_ROLES } from '../classes/roles.ts';
import type { UserContext } from '../dependencies.ts';
import { ValidationError } from '../http/errors.ts';
import { openDavClient } from '../nextcloud/davClient.ts';
import { getFile } from '../nextcloud/files.ts';
import { saveFile } from '../nextcloud/saveFile.ts';
import { consumeAttempt } from '../rateLimits/rateLimits.ts';
import { loadAccess, requireRole } from '../sync/access.ts';
import { createAttachment } from './createAttachment.ts';
import { requireAllowedSize, requireCloudQuota } from './limits.ts';
import { withNextcloudCopy } from './nextcloudCopy.ts';
import { sanitizeFile } from './sanitizeFile.ts';
import type { Attachment, UploadQuery } from './schemas.ts';
import { withTemporaryPath } from './temporaryPath.ts';

// Bounds what the quota does not: image conversions, and the thumbnails of files in Nextcloud.
const MAX_UPLOADS_PER_WINDOW = 300;

async function authorizeUpload({ db, userId }: UserContext, classId: string): Promise<void> {
  requireRole(await loadAccess(db, userId), classId, STUDENT_ROLES);
  await consumeAttempt(db, { key: `upload:${userId}`, maxAttempts: MAX_UPLOADS_PER_WINDOW });
}

async function* readLimitedBody(body: Readable): AsyncGenerator<Buffer> {
  // Destroying a request would close its socket before the client has received the error.
  const chunks: AsyncIterable<Buffer> = body.iterator({ destroyOnReturn: false });
  let sizeBytes = 0;
  try {
    for await (const chunk of chunks) {
      sizeBytes += chunk.length;
      requireAllowedSize(sizeBytes);
      yield chunk;
    }
  } catch (error) {
    throw body.readableAborted ? new ValidationError(`Request was aborted after ${sizeBytes} bytes`) : error;
  } finally {
    body.resume();
  }
}

/** Streams `body` to disk, so that memory use does not grow with the file size. */
export async function uploadAttachment(
  context: UserContext,
  { classId, name, storage }: UploadQuery,
  body: Readable,
): Promise<Attachment> {
  await authorizeUpload(context, classId);
  const davClient = storage === 'nextcloud' ? await openDavClient(context) : undefined;
  return withTemporaryPath(async (path) => {
    await pipeline(readLimitedBody(body), createWriteStream(path));
    const file = await sanitizeFile(path, name);
    if (davClient) {
      return createAttachment(context, classId, file, await saveFile(davClient, file));
    }
    await requireCloudQuota(context.db, context.userId, file.sizeBytes);
    return createAttachment(context, classId, file);
  });
}

/** Turns a file in the caller's Nextcloud into an unattached upload. */
export async function referenceNextcloudFile(context: UserContext, classId: string, path: string): Promise<Attachment> {
  await authorizeUpload(context, classId);
  const davClient = await openDavClient(context);
  const nextcloudFile = await getFile(davClient, path);
  return withNextcloudCopy(davClient, nextcloudFile, posix.basename(path), (file) =>
    createAttachment(context, classId, file, nextcloudFile.reference),
  );
}
