import { open } from 'node:fs/promises';
import { posix } from 'node:path';
import type { DavClient } from './davClient.ts';
import { NextcloudError, requireDavStatus } from './errors.ts';
import type { NextcloudFileReference } from './fileReference.ts';
import { findResources } from './properties.ts';
import type { NextcloudEntry } from './schemas.ts';

// Below the 60 s that a phone waits for the response to an upload.
export const TRANSFER_TIMEOUT_MS = 50_000;

const nameCollator = new Intl.Collator('de', { numeric: true });

export interface NextcloudFile {
  reference: NextcloudFileReference;
  sizeBytes: number;
}

function compareEntries(first: NextcloudEntry, second: NextcloudEntry): number {
  return Number(second.isDirectory) - Number(first.isDirectory) || nameCollator.compare(first.name, second.name);
}

/** Lists directories first, and leaves out hidden entries as Nextcloud's own apps do. */
export async function listDirectory(client: DavClient, path: string): Promise<NextcloudEntry[]> {
  const resources = await findResources(client, posix.join(path, '/'), 1);
  if (resources.length === 0) {
    throw new NextcloudError('nextcloud_file_gone');
  }
  // The response includes the directory itself, which has the shortest path.
  const ownPathLength = Math.min(...resources.map(({ urlPath }) => urlPath.length));
  return resources
    .filter(({ urlPath }) => urlPath.length > ownPathLength)
    .map(({ urlPath, isDirectory, sizeBytes }) => {
      const name = posix.basename(urlPath);
      return { name, path: posix.join(path, name), isDirectory, sizeBytes };
    })
    .filter(({ name }) => !name.startsWith('.'))
    .sort(compareEntries);
}

export async function getFile(client: DavClient, path: string): Promise<NextcloudFile> {
  const [resource] = await findResources(client, path, 0);
  if (!resource || resource.isDirectory) {
    throw new NextcloudError('nextcloud_file_gone');
  }
  return { reference: { rootUrl: client.rootUrl, path, fileId: resource.fileId }, sizeBytes: resource.sizeBytes };
}

/** Rejects unless `reference` still names the file that was attached: another one at its path was never shared. */
export async function getReferencedFile(client: DavClient, reference: NextcloudFileReference): Promise<NextcloudFile> {
  if (reference.rootUrl !== client.rootUrl) {
    throw new NextcloudError('nextcloud_owner_not_linked');
  }
  const file = await getFile(client, reference.path);
  if (file.reference.fileId !== reference.fileId) {
    throw new NextcloudError('nextcloud_file_gone');
  }
  return file;
}

export async function downloadFile(
  client: DavClient,
  path: string,
  destinationPath: string,
  maxBytes: number,
): Promise<void> {
  const destination = await open(destinationPath, 'w');
  const { status } = await client
    .sendRequest(path, { maxBytes, timeoutMs: TRANSFER_TIMEOUT_MS, onChunk: (chunk) => destination.appendFile(chunk) })
    .finally(() => destination.close());
  requireDavStatus(status, [200]);
}
