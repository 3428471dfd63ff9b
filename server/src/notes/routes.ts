import { defineRoute, type Route } from '../http/route.ts';
import { idParamsSchema, versionQuerySchema } from '../http/schemas.ts';
import { newNoteSchema, notePatchSchema, noteSchema } from './schemas.ts';
import { createNote, editNote } from './service.ts';

export const noteRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/notes',
    operationId: 'createNote',
    summary: 'Create a personal note',
    body: newNoteSchema,
    response: noteSchema,
    status: 201,
    handle: ({ context, body }) => createNote(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/notes/{id}',
    operationId: 'updateNote',
    summary: 'Change or restore a note',
    params: idParamsSchema,
    body: notePatchSchema,
    response: noteSchema,
    handle: ({ context, params, body }) => editNote(context, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/notes/{id}',
    operationId: 'deleteNote',
    summary: 'Turn a note into a tombstone that can be restored for 30 days',
    params: idParamsSchema,
    query: versionQuerySchema,
    response: noteSchema,
    handle: ({ context, params, query }) => editNote(context, params.id, { version: query.version, deleted: true }),
  }),
];
