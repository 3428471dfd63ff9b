import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';
import type { UserContext } from '../dependencies.ts';
import { getReadableAttachment } from './access.ts';
import { openStoredFile, withContent, type FileMetadata } from './content.ts';
import { THUMBNAIL_MIME } from './images.ts';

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

export async function sendContent(context: UserContext, id: string, response: Response): Promise<void> {
  const attachment = await getReadableAttachment(context, id);
  return withContent(context, attachment, (body, metadata) => sendFile(response, metadata, body));
}

export async function sendThumbnail(context: UserContext, id: string, response: Response): Promise<void> {
  await getReadableAttachment(context, id);
  const body = await openStoredFile(context, id, 'thumbnail');
  return sendFile(response, { name: 'thumbnail.webp', mime: THUMBNAIL_MIME }, body);
}
