import { z } from 'zod';
import { defineRoute, type Route } from '../http/route.ts';
import { classParamsSchema, idParamsSchema, memberParamsSchema } from '../http/schemas.ts';
import { setUserHidden } from './hiddenUsers.ts';
import { getChatPage } from './history.ts';
import { deleteChatMessage, sendChatMessage } from './messages.ts';
import { setMemberMuted } from './mutes.ts';
import { markChatRead } from './readStates.ts';
import { reportChatMessage } from './reports.ts';
import {
  chatHiddenUserSchema,
  chatMessageSchema,
  chatMuteSchema,
  chatPageQuerySchema,
  chatPageSchema,
  chatReadStateSchema,
  newChatMessageSchema,
  reportReasonSchema,
} from './schemas.ts';

export const chatRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/chat',
    operationId: 'getChatPage',
    summary: "Page back through a class's chat",
    query: chatPageQuerySchema,
    response: chatPageSchema,
    handle: ({ context, query }) => getChatPage(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/chat',
    operationId: 'sendChatMessage',
    summary: 'Send a chat message',
    body: newChatMessageSchema,
    response: chatMessageSchema,
    status: 201,
    handle: ({ context, body }) => sendChatMessage(context, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/chat/{id}',
    operationId: 'deleteChatMessage',
    summary: 'Erase a chat message and its attachment',
    params: idParamsSchema,
    response: chatMessageSchema,
    handle: ({ context, params }) => deleteChatMessage(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/chat/{id}/reports',
    operationId: 'reportChatMessage',
    summary: 'Report a chat message to the operator',
    params: idParamsSchema,
    body: z.strictObject({ reason: reportReasonSchema }),
    handle: ({ context, params, body }) => reportChatMessage(context, params.id, body.reason),
  }),
  defineRoute({
    method: 'put',
    path: '/classes/{classId}/chat/read-state',
    operationId: 'markChatRead',
    summary: "Advance the caller's read marker",
    params: classParamsSchema,
    body: z.strictObject({ lastReadSequence: z.int32().min(0) }),
    response: chatReadStateSchema,
    handle: ({ context, params, body }) => markChatRead(context, params.classId, body.lastReadSequence),
  }),
  defineRoute({
    method: 'put',
    path: '/classes/{classId}/chat/mutes/{userId}',
    operationId: 'setMemberMuted',
    summary: 'Stop a member from sending chat messages, or allow it again',
    params: memberParamsSchema,
    body: z.strictObject({ muted: z.boolean() }),
    response: chatMuteSchema,
    handle: ({ context, params, body }) => setMemberMuted(context, params.classId, params.userId, body.muted),
  }),
  defineRoute({
    method: 'put',
    path: '/classes/{classId}/chat/hidden-users/{userId}',
    operationId: 'setUserHidden',
    summary: "Hide or show another member's chat messages for the caller",
    params: memberParamsSchema,
    body: z.strictObject({ hidden: z.boolean() }),
    response: chatHiddenUserSchema,
    handle: ({ context, params, body }) => setUserHidden(context, params.classId, params.userId, body.hidden),
  }),
];
