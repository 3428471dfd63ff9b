import { randomBytes } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { posix } from 'node:path';
import type { DavClient } from './davClient.ts';
import { NextcloudError, requireDavStatus } from './errors.ts';
import type { NextcloudFileReference } from './fileReference.ts';
import { getFile, TRANSFER_TIMEOUT_MS } from './files.ts';
import { findResources } from './properties.ts';

const UPLOAD_DIRECTORY = '/Ranzen';
// Nextcloud allows 250 bytes; the rest is left for the extension and a suffix.
const MAX_STEM_BYTES = 200;

interface LocalFile {
  path: string;
  name: string;
  sizeBytes: number;
}

/** Avoids what Nextcloud forbids in names, including the Windows rules that administrators can enforce. */
function buildUploadPath(name: string, suffix = ''): string {
  const allowedName = name.replace(/[\p{Control}/\\:*?"<>|]|^\.|\.$/gu, '_').replace(/\.(?=(file)?part$)/i, '_');
  const extension = /\.\w{1,10}$/.exec(allowedName)?.[0] ?? '';
  const stem = posix.basename(allowedName, extension);
  const { read: stemLength } = new TextEncoder().encodeInto(stem, new Uint8Array(MAX_STEM_BYTES));
  return `${UPLOAD_DIRECTORY}/${stem.slice(0, stemLength)}${suffix}${extension}`;
}

/** Precedes every PUT: a server that misses the parent can close the connection before its status is read. */
async function ensureUploadDirectory(client: DavClient): Promise<void> {
  const { status } = await client.sendRequest(UPLOAD_DIRECTORY, { method: 'MKCOL' });
  // 405 means that the directory exists.
  requireDavStatus(status, [201, 405]);
}

async function findUnusedPath(client: DavClient, name: string): Promise<string> {
  const path = buildUploadPath(name);
  const isUsed = (await findResources(client, path, 0)).length > 0;
  return isUsed ? buildUploadPath(name, ` (${randomBytes(4).toString('hex')})`) : path;
}

async function putFile(client: DavClient, path: string, file: LocalFile): Promise<void> {
  const { status } = await client.sendRequest(path, {
    method: 'PUT',
    headers: { 'content-length': String(file.sizeBytes), 'if-none-match': '*' },
    openBody: () => createReadStream(file.path),
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
  requireDavStatus(status, [201, 204]);
}

/** Stores `file` in UPLOAD_DIRECTORY without overwriting another. */
export async function saveFile(client: DavClient, file: LocalFile): Promise<NextcloudFileReference> {
  await ensureUploadDirectory(client);
  const path = await findUnusedPath(client, file.name);
  await putFile(client, path, file);

  // Some web server set-ups report success and store 0 bytes.
  const { reference, sizeBytes } = await getFile(client, path);
  if (sizeBytes !== file.sizeBytes) {
    throw new NextcloudError('nextcloud_invalid_response');
  }
  return reference;
}
