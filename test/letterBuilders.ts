import type { Schemas } from '@/services/api/types';
import { buildSyncedFields, CLASS_ID, CLASSMATE_ID, USER_ID } from './builders';

export const LETTER_ID = 'letter-museum';

export function buildLetter(overrides: Partial<Schemas['Letter']> = {}): Schemas['Letter'] {
  const { classId = CLASS_ID } = overrides;
  return {
    ...buildSyncedFields(classId, LETTER_ID),
    classId,
    authorId: CLASSMATE_ID,
    title: 'Museum trip',
    body: 'We meet at 8:00.',
    attachmentId: null,
    attachment: null,
    needsConfirm: true,
    sentAt: new Date('2027-01-06T15:00').toISOString(),
    remindedAt: null,
    ...overrides,
  };
}

export function buildReceipt(overrides: Partial<Schemas['LetterReceipt']> = {}): Schemas['LetterReceipt'] {
  return {
    ...buildSyncedFields(CLASS_ID),
    letterId: LETTER_ID,
    parentUserId: USER_ID,
    readAt: new Date('2027-01-07T20:14').toISOString(),
    confirmedAt: null,
    ...overrides,
  };
}
