import { defineCollection } from '../sync/collection.ts';
import { chatHiddenUserSchema, chatMessageSchema, chatMuteSchema, chatReadStateSchema } from './schemas.ts';
import { chatHiddenUsers, chatMessages, chatMutes, chatReadStates } from './tables.ts';

export const chatMessageCollection = defineCollection({
  name: 'chatMessages',
  eventType: 'chat.message',
  scopeTypes: ['class'],
  table: chatMessages,
  schema: chatMessageSchema,
  omitsHistory: true,
  toRecord(row, viewer) {
    if (viewer.role === 'parent') {
      return null;
    }
    return { ...row, classId: row.scopeId, attachmentId: row.attachment?.id ?? null, sentAt: row.sentAt.toISOString() };
  },
});

export const chatReadStateCollection = defineCollection({
  name: 'chatReadStates',
  eventType: 'chatReadState.changed',
  scopeTypes: ['user'],
  table: chatReadStates,
  schema: chatReadStateSchema,
  toRecord: (row) => row,
});

export const chatHiddenUserCollection = defineCollection({
  name: 'chatHiddenUsers',
  eventType: 'chatHiddenUser.changed',
  scopeTypes: ['user'],
  table: chatHiddenUsers,
  schema: chatHiddenUserSchema,
  toRecord: (row) => row,
});

export const chatMuteCollection = defineCollection({
  name: 'chatMutes',
  eventType: 'chatMute.changed',
  scopeTypes: ['class'],
  table: chatMutes,
  schema: chatMuteSchema,
  toRecord: (row, viewer) => (viewer.role === 'admin' || viewer.userId === row.id ? row : null),
});
