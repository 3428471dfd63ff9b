import type { DavClient } from '../nextcloud/davClient.ts';
import { downloadFile, type NextcloudFile } from '../nextcloud/files.ts';
import { requireAllowedSize } from './limits.ts';
import { sanitizeFile, type SanitizedFile } from './sanitizeFile.ts';
import { MAX_ATTACHMENT_BYTES } from './schemas.ts';
import { withTemporaryPath } from './temporaryPath.ts';

/** Runs `work` with a temporary copy. The owner can change the file at any time, so every copy is sanitized. */
export function withNextcloudCopy<Result>(
  davClient: DavClient,
  { reference, sizeBytes }: NextcloudFile,
  name: string,
  work: (file: SanitizedFile) => Promise<Result>,
): Promise<Result> {
  requireAllowedSize(sizeBytes);
  return withTemporaryPath(async (path) => {
    await downloadFile(davClient, reference.path, path, MAX_ATTACHMENT_BYTES);
    return work(await sanitizeFile(path, name));
  });
}
