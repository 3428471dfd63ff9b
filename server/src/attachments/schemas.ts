import { z } from 'zod';
import { idSchema, textSchema } from '../http/schemas.ts';
import { syncedRecordSchema } from '../sync/collection.ts';

export const MAX_ATTACHMENT_BYTES = 20 * 1024 * 1024;
const MAX_FILE_NAME_LENGTH = 255;
export const ATTACHMENT_STORAGES = ['cloud', 'nextcloud'] as const;

const storageSchema = z.enum(ATTACHMENT_STORAGES);

/** What an item carries about its attachment, so that lists draw it without a request. It never changes. */
export const attachmentSummarySchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    mime: z.string(),
    sizeBytes: z.int(),
    storage: storageSchema,
    image: z.object({ width: z.int(), height: z.int() }).nullable(),
  })
  .meta({ id: 'AttachmentSummary' });

export const attachmentSchema = attachmentSummarySchema.extend({ ownerId: z.uuid() }).meta({ id: 'Attachment' });

export const taskAttachmentSchema = syncedRecordSchema
  .extend({ taskId: z.uuid(), ownerId: z.uuid().nullable(), attachment: attachmentSummarySchema.nullable() })
  .meta({ id: 'TaskAttachment' });

export const uploadQuerySchema = z.strictObject({
  classId: idSchema,
  name: textSchema.trim().min(1).max(MAX_FILE_NAME_LENGTH),
  storage: storageSchema.default('cloud'),
});

export type AttachmentSummary = z.infer<typeof attachmentSummarySchema>;
export type Attachment = z.infer<typeof attachmentSchema>;
export type TaskAttachment = z.infer<typeof taskAttachmentSchema>;
export type UploadQuery = z.infer<typeof uploadQuerySchema>;
