import { z } from 'zod';
import { attachmentSummarySchema } from '../attachments/schemas.ts';
import { idSchema, textSchema } from '../http/schemas.ts';
import { syncedRecordSchema } from '../sync/collection.ts';

export const letterSchema = syncedRecordSchema
  .extend({
    classId: z.uuid(),
    authorId: z.uuid().nullable(),
    title: z.string(),
    body: z.string(),
    attachmentId: z.uuid().nullable(),
    attachment: attachmentSummarySchema.nullable(),
    needsConfirm: z.boolean(),
    sentAt: z.iso.datetime(),
    remindedAt: z.iso.datetime().nullable().describe('Null for parents'),
  })
  .meta({ id: 'Letter' });

export const newLetterSchema = z
  .strictObject({
    id: idSchema,
    classId: idSchema,
    title: textSchema.trim().min(1).max(120),
    body: textSchema.trim().min(1).max(10_000),
    needsConfirm: z.boolean(),
    attachmentId: idSchema.optional(),
  })
  .meta({ id: 'NewLetter' });

const receiptContentSchema = z.object({
  letterId: z.uuid(),
  parentUserId: z.uuid().nullable(),
  readAt: z.iso.datetime().nullable(),
  confirmedAt: z.iso.datetime().nullable(),
});

export const letterReceiptSchema = syncedRecordSchema.extend(receiptContentSchema.shape).meta({ id: 'LetterReceipt' });

export const receiptListSchema = z
  .object({ receipts: z.array(receiptContentSchema) })
  .meta({ id: 'LetterReceiptList' });

export const childNamesSchema = z.array(textSchema.trim().min(1).max(40)).min(1).max(4);

export const parentProfileSchema = syncedRecordSchema
  .extend({ childNames: z.array(z.string()) })
  .meta({ id: 'ParentProfile' });

export type Letter = z.infer<typeof letterSchema>;
export type NewLetter = z.infer<typeof newLetterSchema>;
export type LetterReceipt = z.infer<typeof letterReceiptSchema>;
export type ReceiptList = z.infer<typeof receiptListSchema>;
export type ParentProfile = z.infer<typeof parentProfileSchema>;
