import { defineRoute, type Route } from '../http/route.ts';
import { idParamsSchema, versionQuerySchema } from '../http/schemas.ts';
import { eventPatchSchema, eventSchema, newEventSchema } from './schemas.ts';
import { createEvent, editEvent } from './service.ts';

export const eventRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/events',
    operationId: 'createEvent',
    summary: 'Create an event for a class, for its whole school or for the caller alone',
    body: newEventSchema,
    response: eventSchema,
    status: 201,
    handle: ({ context, body }) => createEvent(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/events/{id}',
    operationId: 'updateEvent',
    summary: 'Change or restore an event',
    params: idParamsSchema,
    body: eventPatchSchema,
    response: eventSchema,
    handle: ({ context, params, body }) => editEvent(context, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/events/{id}',
    operationId: 'deleteEvent',
    summary: 'Turn an event into a tombstone that can be restored for 30 days',
    params: idParamsSchema,
    query: versionQuerySchema,
    response: eventSchema,
    handle: ({ context, params, query }) => editEvent(context, params.id, { version: query.version, deleted: true }),
  }),
];
