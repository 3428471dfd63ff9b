import { defineRoute, type Route } from '../http/route.ts';
import { idParamsSchema, versionQuerySchema } from '../http/schemas.ts';
import { newReminderSchema, reminderPatchSchema, reminderSchema } from './schemas.ts';
import { createReminder, editReminder } from './service.ts';

export const reminderRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/reminders',
    operationId: 'createReminder',
    summary: 'Create a reminder; one whose fireAt has passed, as after an offline period, fires at once',
    body: newReminderSchema,
    response: reminderSchema,
    status: 201,
    handle: ({ context, body }) => createReminder(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/reminders/{id}',
    operationId: 'updateReminder',
    summary: 'Change or restore a reminder; a new fireAt schedules it again',
    params: idParamsSchema,
    body: reminderPatchSchema,
    response: reminderSchema,
    handle: ({ context, params, body }) => editReminder(context, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/reminders/{id}',
    operationId: 'deleteReminder',
    summary: 'Turn a reminder into a tombstone',
    params: idParamsSchema,
    query: versionQuerySchema,
    response: reminderSchema,
    handle: ({ context, params, query }) => editReminder(context, params.id, { version: query.version, deleted: true }),
  }),
];
