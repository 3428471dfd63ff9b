import { defineCollection } from '../sync/collection.ts';
import { letterReceiptSchema, letterSchema, parentProfileSchema, type LetterReceipt } from './schemas.ts';
import { letterReceipts, letters, parentProfiles, type ReceiptTimes } from './tables.ts';

export const letterCollection = defineCollection({
  name: 'letters',
  eventType: 'letter.changed',
  scopeTypes: ['class'],
  table: letters,
  schema: letterSchema,
  toRecord(row, viewer) {
    if (viewer.role === 'member') {
      return null;
    }
    // A reminder would tell a parent who has confirmed that another one has not.
    const remindedAt = viewer.role === 'parent' ? null : row.remindedAt;
    return {
      ...row,
      classId: row.scopeId,
      attachmentId: row.attachment?.id ?? null,
      sentAt: row.sentAt.toISOString(),
      remindedAt: remindedAt?.toISOString() ?? null,
    };
  },
});

export function formatReceiptTimes({ readAt, confirmedAt }: ReceiptTimes): Pick<LetterReceipt, keyof ReceiptTimes> {
  return { readAt: readAt?.toISOString() ?? null, confirmedAt: confirmedAt?.toISOString() ?? null };
}

export const letterReceiptCollection = defineCollection({
  name: 'letterReceipts',
  eventType: 'letterReceipt.changed',
  scopeTypes: ['class'],
  table: letterReceipts,
  schema: letterReceiptSchema,
  toRecord: (row, viewer) =>
    viewer.role === 'admin' || viewer.userId === row.parentUserId ? { ...row, ...formatReceiptTimes(row) } : null,
});

export const parentProfileCollection = defineCollection({
  name: 'parentProfiles',
  eventType: 'parentProfile.changed',
  scopeTypes: ['class'],
  table: parentProfiles,
  schema: parentProfileSchema,
  toRecord: (row, viewer) => (viewer.role === 'admin' || viewer.userId === row.id ? row : null),
});
