import type { Schemas } from '@/services/api/types';
import { buildSyncedFields, CLASS_ID, CLASSMATE_ID } from './builders';

export function buildChatMessage(overrides: Partial<Schemas['ChatMessage']> = {}): Schemas['ChatMessage'] {
  const { sequence = 1 } = overrides;
  return {
    ...buildSyncedFields(CLASS_ID, `message-${sequence}`),
    classId: CLASS_ID,
    sequence,
    authorId: CLASSMATE_ID,
    text: `Message ${sequence}`,
    attachmentId: null,
    attachment: null,
    sentAt: new Date('2027-01-08T09:00').toISOString(),
    ...overrides,
  };
}
