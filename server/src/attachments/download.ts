import { createReadStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';
import type { UserContext } from '../dependencies.ts';
import { NotFoundError } from '../http/errors.ts';
import { openDavClient } from '../nextcloud/davClient.ts';
import { getReferencedFile } from '../nextcloud/files.ts';
import { getReadableAttachment } from './access.ts';
import { THUMBNAIL_MIME } from './images.ts';
import { withNextcloudCopy } from './nextcloudCopy.ts';
import { getFileKey, type FileVariant } from './storage/fileKeys.ts';

interface FileMetadata {
  name: string;
  mime: string;
  sizeBytes?: number;
}

/** Encodes an RFC 8187 value, which also forbids four characters that `encodeURIComponent` keeps. */
function encodeHeaderParameter(value: string): string {
  return encodeURIComponent(value).replace(/['()*]/g, (character) => `%${character.charCodeAt(0).toString(16)}`);
}

/** Always a download in a sandbox, so that no upload runs as a page of the API's origin. */
async function sendFile(response: Response, { name, mime, sizeBytes }: FileMetadata, body: Readable): Promise<void> {
  response.writeHead(200, {
    'Content-Type': mime,
    'Content-Disposition': `attachment; filename*=UTF-8''${encodeHeaderParameter(name)}`,
    'Content-Security-Policy': "sandbox; default-src 'none'",
    ...(sizeBytes !== undefined && { 'Content-Length': sizeBytes }),
  });
  try {
    await pipeline(body, response);
  } catch (error) {
    const hasClientLeft = error instanceof Error && 'code' in error && String(error.code).startsWith('ERR_STREAM_');
    if (!hasClientLeft) {
      throw error;
    }
  } finally {
    body.destroy();
  }
}

async function openStoredFile({ fileStorage }: UserContext, id: string, variant: FileVariant): Promise<Readable> {
  const body = await fileStorage.openFile(getFileKey(id, variant));
  if (!body) {
    throw new NotFoundError(`Attachment ${variant}`);
  }
  return body;
}

export async function sendContent(context: UserContext, id: string, response: Response): Promise<void> {
  const attachment = await getReadableAttachment(context, id);
  if (!attachment.nextcloudFile) {
    return sendFile(response, attachment, await openStoredFile(context, id, 'content'));
  }
  const davClient = await openDavClient(context, attachment.ownerId);
  const nextcloudFile = await getReferencedFile(davClient, attachment.nextcloudFile);
  return withNextcloudCopy(davClient, nextcloudFile, attachment.name, (file) =>
    sendFile(response, file, createReadStream(file.path)),
  );
}

export async function sendThumbnail(context: UserContext, id: string, response: Response): Promise<void> {
  await getReadableAttachment(context, id);
  const body = await openStoredFile(context, id, 'thumbnail');
  return sendFile(response, { name: 'thumbnail.webp', mime: THUMBNAIL_MIME }, body);
}
