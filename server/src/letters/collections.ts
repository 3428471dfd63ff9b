import { defineCollection } from '../sync/collection.ts';
import { letterReceiptSchema, letterSchema, parentProfileSchema } from './schemas.ts';
import { letterReceipts, letters, parentProfiles } from './tables.ts';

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
      sentAt: row.sentAt.toISOString(),
      remindedAt: remindedAt?.toISOString() ?? null,
    };
  },
});

export const letterReceiptCollection = defineCollection({
  name: 'letterReceipts',
  eventType: 'letterReceipt.changed',
  scopeTypes: ['class'],
  table: letterReceipts,
  schema: letterReceiptSchema,
  toRecord(row, viewer) {
    if (viewer.role !== 'admin' && viewer.userId !== row.parentUserId) {
      return null;
    }
    return { ...row, readAt: row.readAt?.toISOString() ?? null, confirmedAt: row.confirmedAt?.toISOString() ?? null };
  },
});

export const parentProfileCollection = defineCollection({
  name: 'parentProfiles',
  eventType: 'parentProfile.changed',
  scopeTypes: ['class'],
  table: parentProfiles,
  schema: parentProfileSchema,
  toRecord: (row, viewer) => (viewer.role === 'admin' || viewer.userId === row.id ? row : null),
});
