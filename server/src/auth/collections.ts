import { defineCollection, pickSyncedFields } from '../sync/collection.ts';
import { userSchema } from './schemas.ts';
import { users } from './tables.ts';

export const userCollection = defineCollection({
  name: 'users',
  eventType: 'user.changed',
  scopeTypes: ['user'],
  table: users,
  schema: userSchema,
  toRecord: (row) => ({
    ...pickSyncedFields(row),
    displayName: row.displayName,
    email: row.email,
    emailVerified: row.emailVerifiedAt !== null,
    authProvider: row.authProvider,
    locale: row.locale,
    createdAt: row.createdAt.toISOString(),
  }),
});
