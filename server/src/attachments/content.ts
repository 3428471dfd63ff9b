import { createReadStream } from 'node:fs';
import type { Readable } from 'node:stream';
import type { Dependencies, UserContext } from '../dependencies.ts';
import { NotFoundError } from '../http/errors.ts';
import { openDavClient } from '../nextcloud/davClient.ts';
import { getReferencedFile } from '../nextcloud/files.ts';
import { withNextcloudCopy } from './nextcloudCopy.ts';
import { getFileKey, type FileVariant } from './storage/fileKeys.ts';
import type { AttachmentRow } from './tables.ts';

export interface FileMetadata {
  name: string;
  mime: string;
  sizeBytes?: number;
}

export async function openStoredFile(
  { fileStorage }: Dependencies,
  id: string,
  variant: FileVariant,
): Promise<Readable> {
  const body = await fileStorage.openFile(getFileKey(id, variant));
  if (!body) {
    throw new NotFoundError(`Attachment ${variant}`);
  }
  return body;
}

/** Runs `work` with the bytes from the file storage or from the owner's Nextcloud. The caller checks access. */
export async function withContent(
  context: UserContext,
  attachment: AttachmentRow,
  work: (body: Readable, metadata: FileMetadata) => Promise<void>,
): Promise<void> {
  if (!attachment.nextcloudFile) {
    return work(await openStoredFile(context, attachment.id, 'content'), attachment);
  }
  const davClient = await openDavClient(context, attachment.ownerId);
  const nextcloudFile = await getReferencedFile(davClient, attachment.nextcloudFile);
  return withNextcloudCopy(davClient, nextcloudFile, attachment.name, (file) =>
    work(createReadStream(file.path), file),
  );
}
