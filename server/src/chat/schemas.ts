import { z } from 'zod';
import { attachmentSummarySchema } from '../attachments/schemas.ts';
import { idSchema, textSchema } from '../http/schemas.ts';
import { syncedRecordSchema } from '../sync/collection.ts';
import { REPORT_REASONS } from './tables.ts';

const MAX_MESSAGE_LENGTH = 2000;
const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 100;

export const chatMessageSchema = syncedRecordSchema
  .extend({
    classId: z.uuid(),
    sequence: z.int().describe("Counts the class's messages from 1 without gaps, tombstones included"),
    authorId: z.uuid().nullable().describe("Null after the message or its author's account was deleted"),
    text: z.string(),
    attachmentId: z.uuid().nullable(),
    attachment: attachmentSummarySchema.nullable(),
    sentAt: z.iso.datetime(),
  })
  .meta({ id: 'ChatMessage' });

export const newChatMessageSchema = z
  .strictObject({
    id: idSchema,
    classId: idSchema,
    text: textSchema.trim().max(MAX_MESSAGE_LENGTH),
    attachmentId: idSchema.optional(),
  })
  .refine(({ text, attachmentId }) => text !== '' || attachmentId !== undefined, {
    path: ['text'],
    error: 'must not be empty without attachmentId',
  })
  .meta({ id: 'NewChatMessage' });

export const chatPageQuerySchema = z.strictObject({
  classId: idSchema,
  before: z
    .union([idSchema, z.literal('')])
    .optional()
    .describe('A message id. Absent or empty for the latest page'),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export const chatPageSchema = z
  .object({
    messages: z.array(chatMessageSchema).describe('Oldest first'),
    tombstones: z.array(chatMessageSchema).describe('The deleted messages that fill the gaps in `sequence`'),
    hasMore: z.boolean(),
  })
  .meta({ id: 'ChatPage' });

export const chatReadStateSchema = syncedRecordSchema
  .extend({ lastReadSequence: z.int() })
  .meta({ id: 'ChatReadState' });

export const chatHiddenUserSchema = syncedRecordSchema.meta({ id: 'ChatHiddenUser' });
export const chatMuteSchema = syncedRecordSchema.meta({ id: 'ChatMute' });
export const reportReasonSchema = z.enum(REPORT_REASONS).meta({ id: 'ChatReportReason' });

export type ChatMessage = z.infer<typeof chatMessageSchema>;
export type NewChatMessage = z.infer<typeof newChatMessageSchema>;
export type ChatPageQuery = z.infer<typeof chatPageQuerySchema>;
export type ChatPage = z.infer<typeof chatPageSchema>;
export type ChatReadState = z.infer<typeof chatReadStateSchema>;
export type ChatHiddenUser = z.infer<typeof chatHiddenUserSchema>;
export type ChatMute = z.infer<typeof chatMuteSchema>;
export type ReportReason = z.infer<typeof reportReasonSchema>;
