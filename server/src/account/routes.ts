import { z } from 'zod';
import { userSchema } from '../auth/schemas.ts';
import { endSession } from '../auth/sessions.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { idParamsSchema } from '../http/schemas.ts';
import { changeEmail, changePassword } from './credentials.ts';
import { buildDataExport } from './dataExport.ts';
import { deleteAccount } from './deletion.ts';
import { listDeviceSessions } from './deviceSessions.ts';
import { updateProfile } from './profile.ts';
import {
  deviceSessionSchema,
  emailChangeSchema,
  identityProofSchema,
  passwordChangeSchema,
  profilePatchSchema,
} from './schemas.ts';

export const accountRoutes: Route[] = [
  defineRoute({
    method: 'patch',
    path: '/me',
    operationId: 'updateProfile',
    summary: "Change the caller's name or language",
    body: profilePatchSchema,
    response: userSchema,
    handle: ({ context, body }) => updateProfile(context, body),
  }),
  defineRoute({
    method: 'put',
    path: '/me/email',
    operationId: 'changeEmail',
    summary: 'Change the e-mail address, and send a verification mail to the new one',
    body: emailChangeSchema,
    response: userSchema,
    handle: ({ context, body }) => changeEmail(context, body),
  }),
  defineRoute({
    method: 'put',
    path: '/me/password',
    operationId: 'changePassword',
    summary: 'Change the password, and end all other sessions',
    body: passwordChangeSchema,
    handle: ({ context, body }) => changePassword(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/me/sessions',
    operationId: 'listDeviceSessions',
    summary: 'List the devices on which the caller is signed in',
    response: z.object({ sessions: z.array(deviceSessionSchema) }),
    handle: async ({ context }) => ({
      sessions: await listDeviceSessions(context.db, context.userId, context.sessionId),
    }),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/sessions/{id}',
    operationId: 'endSession',
    summary: "End one of the caller's sessions",
    params: idParamsSchema,
    handle: ({ context, params }) => endSession(context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/me/export',
    operationId: 'exportUserData',
    summary: "Download all of the caller's records as one JSON file",
    responseMediaType: 'application/json',
    handle: async ({ context, response }) => {
      const dataExport = await buildDataExport(context);
      response.attachment('ranzen-export.json').send(JSON.stringify(dataExport, null, 2));
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/me',
    operationId: 'deleteAccount',
    summary: "Delete the caller's account and anonymize their shared records",
    body: identityProofSchema,
    handle: ({ context, body }) => deleteAccount(context, body),
  }),
];
