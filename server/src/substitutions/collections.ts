import { defineCollection, pickSyncedFields } from '../sync/collection.ts';
import { feedSchema, planSettingsSchema, substitutionSchema } from './schemas.ts';
import { planSettings, substitutionFeeds, substitutions } from './tables.ts';

export const substitutionCollection = defineCollection({
  name: 'substitutions',
  eventType: 'substitution.updated',
  scopeTypes: ['class'],
  table: substitutions,
  schema: substitutionSchema,
  toRecord: ({ version, purged, createdBy, createdAt, updatedBy, updatedAt, ...fields }) => ({
    ...fields,
    fetchedAt: updatedAt.toISOString(),
  }),
});

export const feedCollection = defineCollection({
  name: 'substitutionFeeds',
  eventType: 'substitutionFeed.changed',
  scopeTypes: ['school'],
  table: substitutionFeeds,
  schema: feedSchema,
  toRecord: (row, viewer) => ({
    ...pickSyncedFields(row),
    url: viewer.role === 'admin' ? row.url : null,
    username: viewer.role === 'admin' ? row.username : null,
    format: row.format,
    fetchedAt: row.fetchedAt.toISOString(),
    failure: row.failure,
  }),
});

export const planSettingsCollection = defineCollection({
  name: 'planSettings',
  eventType: 'planSettings.changed',
  scopeTypes: ['class'],
  table: planSettings,
  schema: planSettingsSchema,
  toRecord: (row) => ({ ...row, uploadedAt: row.uploadedAt?.toISOString() ?? null }),
});
