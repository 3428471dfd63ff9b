import { subDays } from 'date-fns/subDays';
import { and, eq, isNull, lt, or } from 'drizzle-orm';
import type { Queryable } from '../database/database.ts';
import type { Dependencies, UserContext } from '../dependencies.ts';
import { defineCronJob } from '../jobs/job.ts';
import { FILE_VARIANTS, getFileKey } from './storage/fileKeys.ts';
import { attachments, storedFiles } from './tables.ts';

// An upload can wait in a draft, or in the offline queue of a phone that stays off over a weekend.
const UNATTACHED_RETENTION_DAYS = 7;

export async function setFileRetention(db: Queryable, attachmentId: string, retainedUntil: Date | null): Promise<void> {
  await db.update(storedFiles).set({ retainedUntil }).where(eq(storedFiles.id, attachmentId));
}

async function deleteExpiredUploads({ db, clock }: Dependencies): Promise<void> {
  const isExpired = lt(attachments.createdAt, subDays(clock.now(), UNATTACHED_RETENTION_DAYS));
  await db.delete(attachments).where(and(isNull(attachments.targetId), isExpired));
}

async function deleteOrphanedFiles({ db, clock, fileStorage }: Dependencies): Promise<void> {
  const hasRetentionEnded = or(isNull(storedFiles.retainedUntil), lt(storedFiles.retainedUntil, clock.now()));
  const orphanedFiles = await db
    .select({ id: storedFiles.id })
    .from(storedFiles)
    .leftJoin(attachments, eq(attachments.id, storedFiles.id))
    .where(and(isNull(attachments.id), hasRetentionEnded));
  for (const { id } of orphanedFiles) {
    await Promise.all(FILE_VARIANTS.map((variant) => fileStorage.deleteFile(getFileKey(id, variant))));
    await db.delete(storedFiles).where(eq(storedFiles.id, id));
  }
}

/** Removes the bytes of every attachment whose row is gone. It never deletes anything in a user's Nextcloud. */
export const purgeAttachmentsJob = defineCronJob('purge-attachments', '*/15 * * * *', async (dependencies) => {
  await deleteExpiredUploads(dependencies);
  await deleteOrphanedFiles(dependencies);
});

/** Frees the quota of an upload that the caller no longer intends to attach. Any other id is left alone. */
export async function discardUpload({ db, userId }: UserContext, id: string): Promise<void> {
  await db
    .delete(attachments)
    .where(and(eq(attachments.id, id), eq(attachments.ownerId, userId), isNull(attachments.targetId)));
}
