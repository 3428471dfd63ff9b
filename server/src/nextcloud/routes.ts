import { z } from 'zod';
import { defineRoute, type Route } from '../http/route.ts';
import { openDavClient } from './davClient.ts';
import { listDirectory } from './files.ts';
import { linkWithPassword, unlinkAccount, updateLink } from './links.ts';
import { pollLoginFlow, startLoginFlow } from './loginFlow.ts';
import {
  nextcloudCredentialsSchema,
  nextcloudEntrySchema,
  nextcloudLinkSchema,
  nextcloudPathSchema,
  serverUrlSchema,
} from './schemas.ts';

export const nextcloudRoutes: Route[] = [
  defineRoute({
    method: 'put',
    path: '/nextcloud/link',
    operationId: 'linkNextcloud',
    summary: "Link the caller's Nextcloud with an app password",
    body: nextcloudCredentialsSchema,
    response: nextcloudLinkSchema,
    handle: ({ context, body }) => linkWithPassword(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/nextcloud/link',
    operationId: 'updateNextcloudLink',
    summary: 'Choose whether the app saves new attachments to Nextcloud',
    body: z.strictObject({ storesUploads: z.boolean() }),
    response: nextcloudLinkSchema,
    handle: ({ context, body }) => updateLink(context, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/nextcloud/link',
    operationId: 'unlinkNextcloud',
    summary: 'Remove the link and revoke its app password',
    response: nextcloudLinkSchema,
    handle: ({ context }) => unlinkAccount(context),
  }),
  defineRoute({
    method: 'post',
    path: '/nextcloud/login-flow',
    operationId: 'startNextcloudLoginFlow',
    summary: 'Start Login Flow v2',
    body: z.strictObject({ serverUrl: serverUrlSchema }),
    response: z.object({ loginUrl: z.string() }),
    handle: async ({ context, body }) => ({ loginUrl: await startLoginFlow(context, body.serverUrl) }),
  }),
  defineRoute({
    method: 'post',
    path: '/nextcloud/login-flow/poll',
    operationId: 'pollNextcloudLoginFlow',
    summary: 'Complete Login Flow v2; link is null until the user has granted access',
    response: z.object({ link: nextcloudLinkSchema.nullable() }),
    handle: async ({ context }) => ({ link: await pollLoginFlow(context) }),
  }),
  defineRoute({
    method: 'get',
    path: '/nextcloud/entries',
    operationId: 'listNextcloudEntries',
    summary: "List a directory of the caller's Nextcloud",
    query: z.strictObject({ path: nextcloudPathSchema.default('/') }),
    response: z.object({ entries: z.array(nextcloudEntrySchema) }),
    handle: async ({ context, query }) => ({ entries: await listDirectory(await openDavClient(context), query.path) }),
  }),
];
