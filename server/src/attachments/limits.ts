import { and, eq, sum } from 'drizzle-orm';
import { getFirstRow, type Queryable } from '../database/database.ts';
import { ApiError } from '../http/errors.ts';
import { MAX_ATTACHMENT_BYTES } from './schemas.ts';
import { attachments } from './tables.ts';

export const MAX_ATTACHMENTS_PER_TASK = 10;
const CLOUD_QUOTA_BYTES = 1024 * 1024 * 1024;

export function requireAllowedSize(sizeBytes: number): void {
  if (sizeBytes > MAX_ATTACHMENT_BYTES) {
    const message = `sizeBytes ${sizeBytes} exceeds the limit of 20 MB (${MAX_ATTACHMENT_BYTES} bytes)`;
    throw new ApiError(413, 'attachment_too_large', message);
  }
}

export async function requireCloudQuota(db: Queryable, userId: string, sizeBytes: number): Promise<void> {
  const rows = await db
    .select({ usedBytes: sum(attachments.sizeBytes) })
    .from(attachments)
    .where(and(eq(attachments.ownerId, userId), eq(attachments.storage, 'cloud')));
  if (Number(getFirstRow(rows).usedBytes) + sizeBytes > CLOUD_QUOTA_BYTES) {
    const message = `sizeBytes ${sizeBytes} exceeds what is left of the quota of 1 GB (${CLOUD_QUOTA_BYTES} bytes)`;
    throw new ApiError(413, 'cloud_quota_exceeded', message);
  }
}
