import { defineCollection, pickSyncedFields } from '../sync/collection.ts';
import { nextcloudLinkSchema } from './schemas.ts';
import { nextcloudLinks } from './tables.ts';

export const nextcloudLinkCollection = defineCollection({
  name: 'nextcloudLinks',
  eventType: 'nextcloudLink.changed',
  scopeTypes: ['user'],
  table: nextcloudLinks,
  schema: nextcloudLinkSchema,
  toRecord: (row) => ({
    ...pickSyncedFields(row),
    serverUrl: row.serverUrl,
    username: row.username,
    needsRelink: row.encryptedAppPassword === null,
    storesUploads: row.storesUploads,
  }),
});
