import { z } from 'zod';
import { defineRoute, type Route } from '../http/route.ts';
import { idParamsSchema, idSchema } from '../http/schemas.ts';
import { nextcloudPathSchema } from '../nextcloud/schemas.ts';
import { getReadableAttachment } from './access.ts';
import { discardUpload } from './cleanup.ts';
import { sendContent, sendThumbnail } from './download.ts';
import { THUMBNAIL_MIME } from './images.ts';
import { requireAllowedSize } from './limits.ts';
import { attachmentSchema, attachmentSummarySchema, taskAttachmentSchema, uploadQuerySchema } from './schemas.ts';
import { attachToTask, deleteTaskAttachment } from './taskAttachments.ts';
import { referenceNextcloudFile, uploadAttachment } from './upload.ts';

export const attachmentRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/attachments',
    operationId: 'uploadAttachment',
    summary: 'Upload a file of at most 20 MB, to be attached to a task, chat message or letter',
    query: uploadQuerySchema,
    acceptsBytes: true,
    response: attachmentSchema,
    status: 201,
    handle: ({ context, query, request }) => {
      requireAllowedSize(Number(request.get('Content-Length') ?? 0));
      return uploadAttachment(context, query, request);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/nextcloud/attachments',
    operationId: 'referenceNextcloudFile',
    summary: "Turn a file in the caller's Nextcloud into an upload",
    body: z.strictObject({ classId: idSchema, path: nextcloudPathSchema }),
    response: attachmentSchema,
    status: 201,
    handle: ({ context, body }) => referenceNextcloudFile(context, body.classId, body.path),
  }),
  defineRoute({
    method: 'get',
    path: '/attachments/{id}',
    operationId: 'getAttachment',
    summary: 'Get the name, type and size of an attachment',
    params: idParamsSchema,
    response: attachmentSummarySchema,
    handle: async ({ context, params }) =>
      attachmentSummarySchema.parse(await getReadableAttachment(context, params.id)),
  }),
  defineRoute({
    method: 'delete',
    path: '/attachments/{id}',
    operationId: 'discardUpload',
    summary: 'Discard an unattached upload of the caller',
    params: idParamsSchema,
    handle: ({ context, params }) => discardUpload(context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/attachments/{id}/content',
    operationId: 'getAttachmentContent',
    summary: 'Download an attachment',
    params: idParamsSchema,
    responseMediaType: 'application/octet-stream',
    handle: ({ context, params, response }) => sendContent(context, params.id, response),
  }),
  defineRoute({
    method: 'get',
    path: '/attachments/{id}/thumbnail',
    operationId: 'getAttachmentThumbnail',
    summary: 'Download the thumbnail of an image',
    params: idParamsSchema,
    responseMediaType: THUMBNAIL_MIME,
    handle: ({ context, params, response }) => sendThumbnail(context, params.id, response),
  }),
  defineRoute({
    method: 'put',
    path: '/task-attachments/{id}',
    operationId: 'attachToTask',
    summary: "Attach the caller's upload to a task, which has at most 10",
    params: idParamsSchema,
    body: z.strictObject({ taskId: idSchema }),
    response: taskAttachmentSchema,
    handle: ({ context, params, body }) => attachToTask(context, body.taskId, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/task-attachments/{id}',
    operationId: 'deleteTaskAttachment',
    summary: "Delete a task's attachment",
    params: idParamsSchema,
    response: taskAttachmentSchema,
    handle: ({ context, params }) => deleteTaskAttachment(context, params.id),
  }),
];
