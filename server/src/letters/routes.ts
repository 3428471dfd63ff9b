import { z } from 'zod';
import { defineRoute, type Route } from '../http/route.ts';
import { classParamsSchema, idParamsSchema } from '../http/schemas.ts';
import { remindWaitingParents, sendLetter, withdrawLetter } from './letters.ts';
import { setChildNames } from './parentProfiles.ts';
import { confirmLetter, listReceipts, markLetterRead } from './receipts.ts';
import {
  childNamesSchema,
  letterReceiptSchema,
  letterSchema,
  newLetterSchema,
  parentProfileSchema,
  receiptListSchema,
} from './schemas.ts';

export const letterRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/letters',
    operationId: 'sendLetter',
    summary: 'Send a letter to the parents of a class',
    body: newLetterSchema,
    response: letterSchema,
    status: 201,
    handle: ({ context, body }) => sendLetter(context, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/letters/{id}',
    operationId: 'withdrawLetter',
    summary: 'Erase a letter with its attachment and receipts',
    params: idParamsSchema,
    response: letterSchema,
    handle: ({ context, params }) => withdrawLetter(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/letters/{id}/read',
    operationId: 'markLetterRead',
    summary: 'Record that the calling parent has opened a letter',
    params: idParamsSchema,
    response: letterReceiptSchema,
    handle: ({ context, params }) => markLetterRead(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/letters/{id}/confirmation',
    operationId: 'confirmLetter',
    summary: 'Confirm a letter as the calling parent',
    params: idParamsSchema,
    response: letterReceiptSchema,
    handle: ({ context, params }) => confirmLetter(context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/letters/{id}/receipts',
    operationId: 'listLetterReceipts',
    summary: "List every parent's receipt for an admin, or the caller's own for a parent",
    params: idParamsSchema,
    response: receiptListSchema,
    handle: ({ context, params }) => listReceipts(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/letters/{id}/reminders',
    operationId: 'remindWaitingParents',
    summary: 'Notify the parents who have not confirmed a letter, at most every 12 hours',
    params: idParamsSchema,
    response: letterSchema,
    handle: ({ context, params }) => remindWaitingParents(context, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/classes/{classId}/parent-profile',
    operationId: 'setChildNames',
    summary: "Name the calling parent's children in a class",
    params: classParamsSchema,
    body: z.strictObject({ childNames: childNamesSchema }),
    response: parentProfileSchema,
    handle: ({ context, params, body }) => setChildNames(context, params.classId, body.childNames),
  }),
];
