import { z } from 'zod';
import { defineRoute, type Route } from '../http/route.ts';
import { idParamsSchema, versionQuerySchema } from '../http/schemas.ts';
import { newTaskSchema, taskPatchSchema, taskSchema, taskStatusSchema } from './schemas.ts';
import { createTask, editTask, setTaskDone } from './service.ts';

export const taskRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/tasks',
    operationId: 'createTask',
    summary: 'Create homework or an exam',
    body: newTaskSchema,
    response: taskSchema,
    status: 201,
    handle: ({ context, body }) => createTask(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/tasks/{id}',
    operationId: 'updateTask',
    summary: 'Change or restore a task',
    params: idParamsSchema,
    body: taskPatchSchema,
    response: taskSchema,
    handle: ({ context, params, body }) => editTask(context, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/tasks/{id}',
    operationId: 'deleteTask',
    summary: 'Turn a task into a tombstone that can be restored for 30 days',
    params: idParamsSchema,
    query: versionQuerySchema,
    response: taskSchema,
    handle: ({ context, params, query }) => editTask(context, params.id, { version: query.version, deleted: true }),
  }),
  defineRoute({
    method: 'put',
    path: '/tasks/{id}/status',
    operationId: 'setTaskDone',
    summary: "Set the caller's done status of a task",
    params: idParamsSchema,
    body: z.strictObject({ done: z.boolean() }),
    response: taskStatusSchema,
    handle: ({ context, params, body }) => setTaskDone(context, params.id, body.done),
  }),
];
