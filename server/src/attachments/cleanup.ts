import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { and, eq, isNull, lt, or } from 'drizzle-orm';
import type { Dependencies, UserContext } from '../dependencies.ts';
import { defineCronJob } from '../jobs/job.ts';
import { FILE_VARIANTS, getFileKey } from './storage/fileKeys.ts';
import { attachments, storedFiles } from './tables.ts';

// An upload can wait in a draft, or in the offline queue of a phone that stays off over a weekend.
const UNATTACHED_RETENTION_DAYS = 7;
const MAX_UPLOAD_HOURS = 1;

async function deleteExpiredUploads({ db, clock }: Dependencies): Promise<void> {
  const isExpired = lt(attachments.createdAt, subDays(clock.now(), UNATTACHED_RETENTION_DAYS));
  await db.delete(attachments).where(and(isNull(attachments.targetId), isExpired));
}

async function deleteOrphanedFiles({ db, clock, fileStorage }: Dependencies): Promise<void> {
  const { uploadStartedAt } = storedFiles;
  const hasUploadEnded = or(isNull(uploadStartedAt), lt(uploadStartedAt, subHours(clock.now(), MAX_UPLOAD_HOURS)));
  const orphanedFiles = await db
    .select({ id: storedFiles.id })
    .from(storedFiles)
    .leftJoin(attachments, eq(attachments.id, storedFiles.id))
    .where(and(isNull(attachments.id), hasUploadEnded));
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
