import { z } from 'zod';
import { textSchema } from '../http/schemas.ts';
import { syncedRecordSchema } from '../sync/collection.ts';

const MAX_URL_LENGTH = 500;
const MAX_CREDENTIAL_LENGTH = 300;
const MAX_PATH_LENGTH = 1000;

export const credentialSchema = textSchema.trim().min(1).max(MAX_CREDENTIAL_LENGTH);
export const serverUrlSchema = textSchema.trim().min(1).max(MAX_URL_LENGTH);

export const nextcloudPathSchema = textSchema
  .max(MAX_PATH_LENGTH)
  .startsWith('/')
  .refine((path) => !/[/\\]\.\.?([/\\]|$)/.test(path), 'must not contain . or .. segments');

export const nextcloudLinkSchema = syncedRecordSchema
  .extend({ serverUrl: z.string(), username: z.string(), needsRelink: z.boolean(), storesUploads: z.boolean() })
  .meta({ id: 'NextcloudLink' });

export const nextcloudCredentialsSchema = z
  .strictObject({ serverUrl: serverUrlSchema, username: credentialSchema, appPassword: credentialSchema })
  .meta({ id: 'NextcloudCredentials' });

export const nextcloudEntrySchema = z
  .object({ name: z.string(), path: z.string(), isDirectory: z.boolean(), sizeBytes: z.int() })
  .meta({ id: 'NextcloudEntry' });

export type NextcloudLink = z.infer<typeof nextcloudLinkSchema>;
export type NextcloudCredentials = z.infer<typeof nextcloudCredentialsSchema>;
export type NextcloudEntry = z.infer<typeof nextcloudEntrySchema>;
